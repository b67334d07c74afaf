import BetterSqlite from 'better-sqlite3';
import { copyFileSync, existsSync, mkdirSync, readdirSync, rmSync } from 'node:fs';
import path from 'node:path';

type Callback = (result: unknown) => void;
type Statement = { sql: string; params: unknown[] };
type OpenOptions = { name: string; assetFilename?: string; readOnly?: boolean };

/**
 * The native half of react-native-sqlite-storage on real SQLite files, following SQLitePlugin.java
 * and SQLite.m. Tests run the library's own JavaScript on top of it.
 */
export class FakeSqliteModule {
  private readonly connections = new Map<string, BetterSqlite.Database>();
  readonly databaseDirectory: string;

  /** `rootDirectory` stands for the app bundle; databases are created in a subdirectory. */
  constructor(
    private readonly platform: 'android' | 'ios',
    private readonly rootDirectory: string,
  ) {
    this.databaseDirectory = path.join(rootDirectory, 'databases');
    mkdirSync(this.databaseDirectory, { recursive: true });
  }

  listDatabaseFiles(): string[] {
    return readdirSync(this.databaseDirectory).sort();
  }

  open(options: OpenOptions, onSuccess: Callback, onError: Callback) {
    this.respond(onSuccess, onError, () => {
      const connection = new BetterSqlite(this.prepareFile(options));
      connection.prepare('SELECT count(*) FROM sqlite_master').get();
      this.connections.set(options.name, connection);
    });
  }

  close(options: { path: string }, onSuccess: Callback, onError: Callback) {
    this.respond(onSuccess, onError, () => this.connections.get(options.path)?.close());
  }

  delete(options: { path: string }, onSuccess: Callback, onError: Callback) {
    this.respond(onSuccess, onError, () => {
      this.connections.get(options.path)?.close();
      rmSync(path.join(this.databaseDirectory, options.path));
    });
  }

  backgroundExecuteSqlBatch(
    options: { dbargs: { dbname: string }; executes: Statement[] },
    onSuccess: Callback,
    onError: Callback,
  ) {
    this.respond(onSuccess, onError, () =>
      options.executes.map((statement) => this.executeStatement(options.dbargs.dbname, statement)),
    );
  }

  /** Returns the path to open, after copying the bundled file where the platform would. */
  private prepareFile({ name, assetFilename, readOnly }: OpenOptions): string {
    const databasePath = path.join(this.databaseDirectory, name);
    if (assetFilename === undefined) {
      return databasePath;
    }
    const assetPath = path.join(this.rootDirectory, assetFilename.replace('~', ''));
    if (this.platform === 'ios' && readOnly !== undefined) {
      return assetPath;
    }
    if (!existsSync(databasePath)) {
      copyFileSync(assetPath, databasePath);
    }
    return databasePath;
  }

  private executeStatement(name: string, { sql, params }: Statement) {
    try {
      const statement = this.connections.get(name)!.prepare(sql);
      if (!statement.reader) {
        return { type: 'success', result: { rowsAffected: statement.run(params).changes } };
      }
      const isAndroid = this.platform === 'android';
      const rows = statement.all(isAndroid ? params.map((value) => String(value ?? '')) : params);
      // Android omits `rows` from an empty result.
      return { type: 'success', result: isAndroid && rows.length === 0 ? {} : { rows } };
    } catch (error) {
      return { type: 'error', result: { message: (error as Error).message } };
    }
  }

  private respond(onSuccess: Callback, onError: Callback, operation: () => unknown) {
    void Promise.resolve()
      .then(operation)
      .then(onSuccess, (error: Error) => onError(error.message));
  }
}
