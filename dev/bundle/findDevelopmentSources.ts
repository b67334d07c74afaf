import path from 'node:path';

const DEVELOPMENT_PATH = /^(dev|test)\/|^(src|packages)\/(.*\/)?__tests__\//;

/** Returns the paths in `sources` that must not ship, relative to `projectRoot`. */
export function findDevelopmentSources(sources: string[], projectRoot: string): string[] {
  return sources
    .map((source) => path.relative(projectRoot, source).split(path.sep).join('/'))
    .filter((relativePath) => DEVELOPMENT_PATH.test(relativePath));
}
