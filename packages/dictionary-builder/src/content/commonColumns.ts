import { CEFR_LEVELS, USAGE_LABELS } from '@wortfarbe/dictionary';
import type { CefrLevel, UsageLabel } from '@wortfarbe/dictionary';
import { z } from 'zod';

export const textCell = z.string().min(1, 'must not be empty');

/** An empty cell is null. */
export const optionalTextCell = z.string().transform((cell) => (cell === '' ? null : cell));

export const idCell = z
  .string()
  .regex(/^[1-9]\d*$/, 'must be a positive integer')
  .transform(Number);

export function createEnumCell<const Value extends string>(values: readonly Value[]) {
  return z.enum(values, `must be one of ${values.join(', ')}`);
}

/** A list separated by `|`. An empty cell is an empty list. */
export function createListCell<Item>(itemSchema: z.ZodType<Item, string>, minItemCount = 0) {
  return z
    .string()
    .transform((cell) => (cell === '' ? [] : cell.split('|')))
    .pipe(z.array(itemSchema).min(minItemCount, `must list at least ${minItemCount}`));
}

/** The columns that every entry file starts with. Spread them into the row's `z.object`. */
export const commonColumns = {
  id: idCell,
  lemma: textCell,
  level: createEnumCell(CEFR_LEVELS),
  zipf: z
    .string()
    .regex(/^\d(\.\d{1,2})?$/, 'must be a number from 0 to 9.99')
    .transform(Number),
  ipa: optionalTextCell,
  english: createListCell(textCell, 1),
  labels: createListCell(createEnumCell(USAGE_LABELS)),
  origin: createListCell(textCell, 1),
};

export interface CommonFields {
  id: number;
  lemma: string;
  level: CefrLevel;
  zipf: number;
  ipa: string | null;
  english: string[];
  labels: UsageLabel[];
  origin: string[];
}

/** What a word type's row schema produces. */
export interface EntryRow<Grammar> extends CommonFields {
  grammar: Grammar;
}

export function pickCommonFields(row: CommonFields): CommonFields {
  const { id, lemma, level, zipf, ipa, english, labels, origin } = row;
  return { id, lemma, level, zipf, ipa, english, labels, origin };
}
