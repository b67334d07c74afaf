import { CONJUNCTION_KINDS, WORD_ORDERS, type ConjunctionGrammar } from '@wortfarbe/german-grammar';
import { z } from 'zod';

import { commonColumns, createEnumCell, pickCommonFields, type EntryRow } from './commonColumns';

export const conjunctionRowSchema = z
  .object({
    ...commonColumns,
    kind: createEnumCell(CONJUNCTION_KINDS),
    word_order: createEnumCell(WORD_ORDERS),
  })
  .refine((row) => (row.kind === 'subordinating') === (row.word_order === 'verbLast'), {
    path: ['word_order'],
    message: 'must be verbLast exactly if kind is subordinating',
  })
  .transform((row): EntryRow<ConjunctionGrammar> => ({
    ...pickCommonFields(row),
    grammar: { kind: row.kind, wordOrder: row.word_order },
  }));
