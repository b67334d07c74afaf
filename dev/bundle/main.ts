/** Builds the release bundle of each platform and compiles it to Hermes bytecode. */
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { findDevelopmentSources } from './findDevelopmentSources';

const projectRoot = path.resolve(__dirname, '../..');
const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function runCommand(executable: string, commandArguments: string[]) {
  execFileSync(executable, commandArguments, { cwd: projectRoot, stdio: 'inherit' });
}

function getHermescPath(): string {
  const relativePath = HERMESC_PATHS[process.platform];
  if (!relativePath) {
    throw new Error(`hermes-compiler has no binary for platform "${process.platform}"`);
  }
  return path.join(projectRoot, 'node_modules/hermes-compiler/hermesc', relativePath);
}

function buildBundle(platform: 'android' | 'ios') {
  const outputDirectory = path.join(projectRoot, 'build/bundles', platform);
  const bundlePath = path.join(outputDirectory, 'index.js');
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = path.join(outputDirectory, 'index.hbc');
  mkdirSync(outputDirectory, { recursive: true });

  runCommand(process.execPath, [
    path.join(projectRoot, 'node_modules/react-native/cli.js'),
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    '--sourcemap-use-absolute-path',
    `--assets-dest=${outputDirectory}`,
  ]);

  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  const developmentSources = findDevelopmentSources(sources, projectRoot);
  if (developmentSources.length > 0) {
    throw new Error(`The ${platform} release bundle contains ${developmentSources.join(', ')}`);
  }

  runCommand(getHermescPath(), ['-O', '-w', '-emit-binary', '-out', bytecodePath, bundlePath]);
  console.log(`${platform}: ${sources.length} modules, ${statSync(bytecodePath).size} bytes`);
}

buildBundle('android');
buildBundle('ios');
