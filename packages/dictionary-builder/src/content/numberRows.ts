import { NUMBER_KINDS, type NumberGrammar } from '@wortfarbe/german-grammar';
import { z } from 'zod';

import { commonColumns, createEnumCell, pickCommonFields, type EntryRow } from './commonColumns';

export const numberRowSchema = z
  .object({
    ...commonColumns,
    kind: createEnumCell(NUMBER_KINDS),
    value: z.string().regex(/^\d[\d ]*(\.|\/\d+)?$/, 'must be digits such as 12, 3. or 1/4'),
  })
  .refine((row) => row.kind !== 'ordinal' || row.lemma.endsWith('te'), {
    path: ['lemma'],
    message: 'must end in -te if kind is ordinal',
  })
  .transform((row): EntryRow<NumberGrammar> => ({
    ...pickCommonFields(row),
    grammar: { kind: row.kind, value: row.value },
  }));
