import type { Database, SqlStatement, SqlValue } from '@wortfarbe/dictionary';
import Sqlite from 'better-sqlite3';
import { LRUCache } from 'lru-cache';

/** The number of prepared statements that an Android connection keeps. */
const STATEMENT_CACHE_SIZE = 25;

/** Android binds every SELECT parameter as text, and null as an empty string. */
function bindAsText(value: SqlValue): string {
  return value === null ? '' : String(value);
}

/** better-sqlite3 binds every number as REAL, whereas the phones keep integers. */
function bindByType(value: SqlValue): SqlValue | bigint {
  return typeof value === 'number' && Number.isInteger(value) ? BigInt(value) : value;
}

type RowReader = (parameters: string[]) => unknown[];

/** Building the row objects here takes half the time that the native module needs. */
function prepareRowReader(connection: Sqlite.Database, sql: string): RowReader {
  const statement = connection.prepare<[string[]], unknown[]>(sql).raw();
  const columnNames = statement.columns().map(({ name }) => name);
  return (parameters) =>
    statement.all(parameters).map((values) => {
      const row: Record<string, unknown> = {};
      columnNames.forEach((name, index) => {
        row[name] = values[index];
      });
      return row;
    });
}

/** Opens `filePath`, or `:memory:`, with the parameter binding of the Android driver. */
export function openNodeDatabase(filePath: string, { readOnly = false } = {}): Database {
  const connection = new Sqlite(filePath, { readonly: readOnly, fileMustExist: readOnly });
  const rowReaders = new LRUCache<string, RowReader>({
    max: STATEMENT_CACHE_SIZE,
    memoMethod: (sql) => prepareRowReader(connection, sql),
  });
  const runStatements = connection.transaction((statements: readonly SqlStatement[]) => {
    const preparedStatements = new LRUCache<string, Sqlite.Statement>({
      max: STATEMENT_CACHE_SIZE,
      memoMethod: (sql) => connection.prepare(sql),
    });
    for (const { sql, parameters = [] } of statements) {
      preparedStatements.memo(sql).run(parameters.map(bindByType));
    }
  });
  return {
    async query<Row>(sql: string, parameters: readonly SqlValue[] = []) {
      return rowReaders.memo(sql)(parameters.map(bindAsText)) as Row[];
    },
    async executeBatch(statements) {
      // A schema change can alter the columns of a cached statement.
      rowReaders.clear();
      runStatements(statements);
    },
    async close() {
      connection.close();
    },
  };
}
