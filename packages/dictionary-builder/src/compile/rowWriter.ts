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

/** Returns a function from a text to its id in `table`, which inserts the text on first use. */
export function createLookupTable(connection: Connection, table: string): (text: string) => number {
  const writeRow = createRowWriter(connection, table);
  const idsByText = new Map<string, number>();
  return (text) => {
    const id = idsByText.get(text) ?? idsByText.size;
    if (!idsByText.has(text)) {
      idsByText.set(text, id);
      writeRow(id, text);
    }
    return id;
  };
}
