import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';

import Sqlite from 'better-sqlite3';

import { compileDictionary } from './compile/compileDictionary';
import { CONTENT_DIRECTORY } from './content/tsv';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../../..');
const SOURCE_DIRECTORIES = ['dictionary-builder', 'dictionary', 'german-grammar'].map((name) =>
  path.join(PROJECT_DIRECTORY, 'packages', name, 'src'),
);
/** Subdirectories whose code has no effect on the built file. */
const UNRELATED_SOURCE = /^(?:__tests__|commands|importers|query|search)\b/;
export const MANIFEST_FILE_NAME = 'manifest.json';
const HASH_LENGTH = 16;
const LOCK_TIMEOUT_MS = 600_000;

export interface BuildDirectories {
  contentDirectory: string;
  /** Is bundled with the app, so it holds nothing but the dictionary and its manifest. */
  outputDirectory: string;
  /** For the lock and unfinished files; on the same file system as `outputDirectory`. */
  workDirectory: string;
}

interface BuiltDictionary {
  filePath: string;
  fileName: string;
  sizeBytes: number;
}

export const PROJECT_BUILD_DIRECTORIES: BuildDirectories = {
  contentDirectory: CONTENT_DIRECTORY,
  outputDirectory: path.join(PROJECT_DIRECTORY, 'assets/dictionary'),
  workDirectory: path.join(PROJECT_DIRECTORY, 'build/dictionary'),
};

function hashInputs(contentDirectory: string): string {
  const hash = createHash('sha256');
  for (const directory of [contentDirectory, ...SOURCE_DIRECTORIES]) {
    const relativePaths = fs
      .readdirSync(directory, { recursive: true, encoding: 'utf8' })
      .filter(
        (relativePath) => /\.tsv?$/.test(relativePath) && !UNRELATED_SOURCE.test(relativePath),
      );
    for (const relativePath of relativePaths.sort()) {
      hash.update(relativePath).update(fs.readFileSync(path.join(directory, relativePath)));
    }
  }
  return hash.digest('hex').slice(0, HASH_LENGTH);
}

function describeFile(filePath: string): BuiltDictionary {
  return { filePath, fileName: path.basename(filePath), sizeBytes: fs.statSync(filePath).size };
}

function formatManifest({ fileName, sizeBytes }: BuiltDictionary): string {
  return `${JSON.stringify({ fileName, sizeBytes }, null, 2)}\n`;
}

function isPublished(filePath: string): boolean {
  const manifestPath = path.join(path.dirname(filePath), MANIFEST_FILE_NAME);
  return (
    fs.existsSync(filePath) &&
    fs.existsSync(manifestPath) &&
    fs.readFileSync(manifestPath, 'utf8') === formatManifest(describeFile(filePath))
  );
}

/** Each file appears by a rename, so a reader never sees part of one. */
function publishDictionary(directories: BuildDirectories, filePath: string, version: string): void {
  const { contentDirectory, outputDirectory, workDirectory } = directories;
  const temporaryPath = path.join(workDirectory, 'unfinished');
  fs.rmSync(temporaryPath, { force: true });
  compileDictionary(contentDirectory, temporaryPath, version);
  fs.renameSync(temporaryPath, filePath);
  fs.writeFileSync(temporaryPath, formatManifest(describeFile(filePath)));
  fs.renameSync(temporaryPath, path.join(outputDirectory, MANIFEST_FILE_NAME));
  for (const fileName of fs.readdirSync(outputDirectory)) {
    if (fileName.endsWith('.sqlite') && fileName !== path.basename(filePath)) {
      fs.rmSync(path.join(outputDirectory, fileName));
    }
  }
}

/** SQLite's file lock is portable, and the operating system releases it if the process dies. */
function runExclusively<Result>(lockPath: string, action: () => Result): Result {
  const lock = new Sqlite(lockPath, { timeout: LOCK_TIMEOUT_MS });
  try {
    return lock.transaction(action).exclusive();
  } finally {
    lock.close();
  }
}

/** Builds the dictionary unless the published file has the hash of the content and the code. */
export function ensureDictionaryBuilt(directories = PROJECT_BUILD_DIRECTORIES): BuiltDictionary {
  const { contentDirectory, outputDirectory, workDirectory } = directories;
  fs.mkdirSync(outputDirectory, { recursive: true });
  fs.mkdirSync(workDirectory, { recursive: true });
  return runExclusively(path.join(workDirectory, 'lock'), () => {
    const version = hashInputs(contentDirectory);
    const filePath = path.join(outputDirectory, `dictionary-${version}.sqlite`);
    if (!isPublished(filePath)) {
      publishDictionary(directories, filePath, version);
    }
    return describeFile(filePath);
  });
}
