import type { SqlValue } from '@wortfarbe/dictionary';
import type { Database as Connection } from 'better-sqlite3';

export type RowWriter = (...values: SqlValue[]) => void;

const ROWS_PER_BATCH = 100;

function prepareInsert(connection: Connection, table: string, rowCount: number) {
  const columns = connection.prepare(`SELECT * FROM ${table}`).columns();
  const placeholders = `(${columns.map(() => '?').join(',')})`;
  return connection.prepare(
    `INSERT INTO ${table} VALUES ${Array(rowCount).fill(placeholders).join(',')}`,
  );
}

/** Returns a function that inserts one row, given a value for each column of `table` in order. */
export function createRowWriter(connection: Connection, table: string): RowWriter {
  const statement = prepareInsert(connection, table, 1);
  return (...values) => {
    statement.run(values);
  };
}

/** Inserts the rows that `produceRows` writes, many to a statement, which suits a large table. */
export function writeInBatches(
  connection: Connection,
  table: string,
  produceRows: (writeRow: RowWriter) => void,
): void {
  const batchStatement = prepareInsert(connection, table, ROWS_PER_BATCH);
  let values: SqlValue[] = [];
  let rowCount = 0;
  produceRows((...row) => {
    values.push(...row);
    if (++rowCount === ROWS_PER_BATCH) {
      batchStatement.run(...values);
      values = [];
      rowCount = 0;
    }
  });
  if (rowCount > 0) {
    prepareInsert(connection, table, rowCount).run(...values);
  }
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
