import { INTERJECTION_KINDS, type InterjectionGrammar } from '@wortfarbe/german-grammar';
import { z } from 'zod';

import { commonColumns, createEnumCell, pickCommonFields, type EntryRow } from './commonColumns';

export const interjectionRowSchema = z
  .object({ ...commonColumns, kind: createEnumCell(INTERJECTION_KINDS) })
  .transform((row): EntryRow<InterjectionGrammar> => ({
    ...pickCommonFields(row),
    grammar: { kind: row.kind },
  }));
