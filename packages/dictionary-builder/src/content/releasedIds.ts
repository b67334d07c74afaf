import path from 'node:path';

import { z } from 'zod';

import { idCell, textCell } from './commonColumns';
import { ContentError, readTsvFile, writeTsvFile } from './tsv';

/** Every id that a released app may have stored in a favourite or a quiz answer. */
export const RELEASED_IDS_PATH = path.resolve(__dirname, '../../released-ids.tsv');

const releasedIdRowSchema = z.object({ id: idCell, lemma: textCell });
type IdentifiedLemma = z.infer<typeof releasedIdRowSchema>;

/** Returns an error for each released id that `entries` lacks or uses for another lemma. */
export function findChangedIds(
  filePath: string,
  entries: readonly IdentifiedLemma[],
): ContentError[] {
  const lemmasById = new Map(entries.map(({ id, lemma }) => [id, lemma]));
  return readTsvFile(filePath, releasedIdRowSchema)
    .filter(({ row }) => lemmasById.get(row.id) !== row.lemma)
    .map(({ row, location }) => {
      const problem = `released id ${row.id} must keep the lemma "${row.lemma}"`;
      return new ContentError(location, problem, lemmasById.get(row.id) ?? null);
    });
}

/** Adds the new ids of `entries` to the list, and throws if a listed one changed. */
export function releaseIds(filePath: string, entries: readonly IdentifiedLemma[]): void {
  const [error] = findChangedIds(filePath, entries);
  if (error) {
    throw error;
  }
  const records = entries.map(({ id, lemma }) => ({ id: String(id), lemma }));
  records.sort((left, right) => Number(left.id) - Number(right.id));
  writeTsvFile(filePath, ['id', 'lemma'], records);
}
