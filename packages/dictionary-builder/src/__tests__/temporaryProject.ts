import fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import type { BuildDirectories } from '../ensureDictionaryBuilt';

const FIXTURE_CONTENT = path.resolve(__dirname, '../../../dictionary/src/__tests__/fixtureContent');

export interface TemporaryProject extends BuildDirectories {
  replaceInContent(relativePath: string, oldText: string, newText: string): void;
  remove(): void;
}

/** Creates build directories with a copy of the fixture content. */
export function createTemporaryProject(): TemporaryProject {
  const rootDirectory = fs.mkdtempSync(path.join(tmpdir(), 'wortfarbe-build-'));
  const contentDirectory = path.join(rootDirectory, 'content');
  fs.cpSync(FIXTURE_CONTENT, contentDirectory, { recursive: true });
  return {
    contentDirectory,
    outputDirectory: path.join(rootDirectory, 'output'),
    workDirectory: path.join(rootDirectory, 'work'),
    replaceInContent(relativePath, oldText, newText) {
      const filePath = path.join(contentDirectory, relativePath);
      fs.writeFileSync(filePath, fs.readFileSync(filePath, 'utf8').replace(oldText, newText));
    },
    remove: () => fs.rmSync(rootDirectory, { recursive: true }),
  };
}
