import { ADVERB_KINDS, type AdverbGrammar } from '@wortfarbe/german-grammar';
import { z } from 'zod';

import {
  commonColumns,
  createEnumCell,
  optionalTextCell,
  pickCommonFields,
  type EntryRow,
} from './commonColumns';

export const adverbRowSchema = z
  .object({
    ...commonColumns,
    kind: createEnumCell(ADVERB_KINDS),
    comparative: optionalTextCell,
    superlative: optionalTextCell,
  })
  .refine((row) => (row.comparative === null) === (row.superlative === null), {
    path: ['superlative'],
    message: 'must be set exactly if comparative is set',
  })
  .transform(({ kind, comparative, superlative, ...row }): EntryRow<AdverbGrammar> => ({
    ...pickCommonFields(row),
    grammar: { kind, comparison: comparative && superlative ? { comparative, superlative } : null },
  }));
