import { existsSync, mkdirSync, readFileSync, readdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { parse } from 'csv-parse/sync';
import type { z } from 'zod';

export const CONTENT_DIRECTORY = path.resolve(__dirname, '../../content');

const IDS_PER_SHARD = 1000;

/** Cell text by column name. */
export type TsvRecord = Record<string, string>;

export interface Located<Row> {
  row: Row;
  /** `directory/file.tsv:line` */
  location: string;
}

export class ContentError extends Error {
  constructor(location: string, problem: string, value: unknown) {
    super(`${location}: ${problem}; received ${JSON.stringify(value)}`);
    this.name = 'ContentError';
  }
}

function formatLocation(filePath: string, lineNumber: number): string {
  return `${path.basename(path.dirname(filePath))}/${path.basename(filePath)}:${lineNumber}`;
}

function createRecord(columns: string[], cells: string[], location: string): TsvRecord {
  if (cells.length !== columns.length) {
    throw new ContentError(location, `row must have ${columns.length} cells`, cells.join('\t'));
  }
  const record: TsvRecord = {};
  columns.forEach((column, index) => {
    const cell = cells[index] ?? '';
    if (cell !== cell.trim().normalize('NFC')) {
      throw new ContentError(location, `${column} must be trimmed NFC text`, cell);
    }
    record[column] = cell;
  });
  return record;
}

/** Reads the rows of one file without a schema. */
export function readTsvRecords(filePath: string): Located<TsvRecord>[] {
  const [columns = [], ...lines] = parse(readFileSync(filePath), {
    delimiter: '\t',
    quote: false,
    relax_column_count: true,
  });
  return lines.map((cells, index) => {
    const location = formatLocation(filePath, index + 2);
    return { row: createRecord(columns, cells, location), location };
  });
}

function parseRecord<Row>(
  { row: record, location }: Located<TsvRecord>,
  schema: z.ZodType<Row>,
): Located<Row> {
  const result = schema.safeParse(record);
  if (result.success) {
    return { row: result.data, location };
  }
  const issue = result.error.issues[0];
  const column = issue?.path[0];
  throw typeof column === 'string'
    ? new ContentError(location, `${column}: ${issue?.message}`, record[column])
    : new ContentError(location, `${issue?.message}`, Object.values(record).join('\t'));
}

/** Reads one file and throws a ContentError for the first row that `schema` rejects. */
export function readTsvFile<Row>(filePath: string, schema: z.ZodType<Row>): Located<Row>[] {
  return readTsvRecords(filePath).map((record) => parseRecord(record, schema));
}

/** Lists the `*.tsv` files of `directory` by name. A missing directory has none. */
export function listTsvFiles(directory: string): string[] {
  const fileNames = existsSync(directory) ? readdirSync(directory) : [];
  return fileNames
    .filter((fileName) => fileName.endsWith('.tsv'))
    .sort()
    .map((fileName) => path.join(directory, fileName));
}

export function readTsvDirectory<Row>(directory: string, schema: z.ZodType<Row>): Located<Row>[] {
  return listTsvFiles(directory).flatMap((filePath) => readTsvFile(filePath, schema));
}

/** Writes `records` in the given order. A column that a record lacks is an empty cell. */
export function writeTsvFile(
  filePath: string,
  columns: readonly string[],
  records: readonly TsvRecord[],
): void {
  const lines = records.map((record, index) => {
    const cells = columns.map((column) => (record[column] ?? '').normalize('NFC'));
    const invalidCell = cells.find((cell) => /[\t\r\n]/.test(cell));
    if (invalidCell !== undefined) {
      const location = formatLocation(filePath, index + 2);
      throw new ContentError(location, 'cell must not contain a tab or line break', invalidCell);
    }
    return cells.join('\t');
  });
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(filePath, `${[columns.join('\t'), ...lines].join('\n')}\n`);
}

/** Writes `records` sorted by their `id` column, 1,000 ids a file: id 100001 is in `100.tsv`. */
export function writeTsvShards(
  directory: string,
  columns: readonly string[],
  records: readonly TsvRecord[],
): void {
  const recordsByShard = new Map<number, TsvRecord[]>();
  for (const record of [...records].sort((left, right) => Number(left.id) - Number(right.id))) {
    const shard = Math.floor(Number(record.id) / IDS_PER_SHARD);
    recordsByShard.set(shard, [...(recordsByShard.get(shard) ?? []), record]);
  }
  for (const [shard, shardRecords] of recordsByShard) {
    const fileName = `${String(shard).padStart(3, '0')}.tsv`;
    writeTsvFile(path.join(directory, fileName), columns, shardRecords);
  }
}
