import type { SqlValue } from '@wortfarbe/dictionary';
import type { Database as Connection } from 'better-sqlite3';

export type RowWriter = (...values: SqlValue[]) => void;

/** Returns a function that inserts one row, given a value for each column of `table` in order. */
export function createRowWriter(connection: Connection, table: string): RowWriter {
  const columns = connection.prepare(`SELECT * FROM ${table}`).columns();
  const placeholders = columns.map(() => '?').join(',');
  const statement = connection.prepare(`INSERT INTO ${table} VALUES (${placeholders})`);
  return (...values) => {
    statement.run(values);
  };
}
