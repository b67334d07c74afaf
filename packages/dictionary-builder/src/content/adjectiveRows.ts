import type { AdjectiveParts } from '@wortfarbe/german-grammar';
import { z } from 'zod';

import {
  commonColumns,
  createListCell,
  pickCommonFields,
  textCell,
  type EntryRow,
} from './commonColumns';
import { governmentCell } from './governmentCell';

export const adjectiveRowSchema = z
  .object({
    ...commonColumns,
    stem: textCell,
    comparatives: createListCell(z.string().regex(/r$/, 'must end in -r')),
    superlatives: createListCell(z.string().regex(/[sß]t$/, 'must be a stem that ends in -st')),
    is_indeclinable: z.enum(['', 'yes'], 'must be yes or empty'),
    government: governmentCell,
  })
  .refine((row) => (row.comparatives.length === 0) === (row.superlatives.length === 0), {
    path: ['superlatives'],
    message: 'must be empty exactly if comparatives is empty',
  })
  .transform((row): EntryRow<AdjectiveParts> => ({
    ...pickCommonFields(row),
    grammar: {
      lemma: row.lemma,
      stem: row.stem,
      comparatives: row.comparatives,
      superlatives: row.superlatives,
      isIndeclinable: row.is_indeclinable === 'yes',
      government: row.government,
    },
  }));
