import type { Database, SqlStatement, SqlValue } from '@wortfarbe/dictionary';
import Sqlite from 'better-sqlite3';

/** Android binds every SELECT parameter as text, and null as an empty string. */
function bindAsText(value: SqlValue): string {
  return value === null ? '' : String(value);
}

/** better-sqlite3 binds every number as REAL, whereas the phones keep integers. */
function bindByType(value: SqlValue): SqlValue | bigint {
  return typeof value === 'number' && Number.isInteger(value) ? BigInt(value) : value;
}

/** Opens `filePath`, or `:memory:`, with the parameter binding of the Android driver. */
export function openNodeDatabase(filePath: string, { readOnly = false } = {}): Database {
  const connection = new Sqlite(filePath, { readonly: readOnly, fileMustExist: readOnly });
  const runStatements = connection.transaction((statements: readonly SqlStatement[]) => {
    for (const { sql, parameters = [] } of statements) {
      connection.prepare(sql).run(parameters.map(bindByType));
    }
  });
  return {
    async query<Row>(sql: string, parameters: readonly SqlValue[] = []) {
      return connection.prepare<[string[]], Row>(sql).all(parameters.map(bindAsText));
    },
    async executeBatch(statements) {
      runStatements(statements);
    },
    async close() {
      connection.close();
    },
  };
}
