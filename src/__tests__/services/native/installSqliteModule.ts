import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { NativeModules, Platform } from 'react-native';
import { FakeSqliteModule } from '../../../../test/FakeSqliteModule';

const rootDirectories: string[] = [];

afterEach(() => {
  jest.restoreAllMocks();
  rootDirectories.splice(0).forEach((directory) => rmSync(directory, { recursive: true }));
});

/** Simulates a fresh install on `platform`. */
export function installSqliteModule(platform: 'android' | 'ios') {
  const rootDirectory = mkdtempSync(path.join(tmpdir(), 'wortfarbe-'));
  rootDirectories.push(rootDirectory);
  const sqliteModule = new FakeSqliteModule(platform, rootDirectory);
  NativeModules.SQLite = sqliteModule;
  jest.replaceProperty(Platform, 'OS', platform);
  return { sqliteModule, rootDirectory };
}
