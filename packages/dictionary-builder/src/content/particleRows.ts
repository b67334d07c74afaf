import { PARTICLE_KINDS, type ParticleGrammar } from '@wortfarbe/german-grammar';
import { z } from 'zod';

import { commonColumns, createEnumCell, pickCommonFields, type EntryRow } from './commonColumns';

export const particleRowSchema = z
  .object({ ...commonColumns, kind: createEnumCell(PARTICLE_KINDS) })
  .transform((row): EntryRow<ParticleGrammar> => ({
    ...pickCommonFields(row),
    grammar: { kind: row.kind },
  }));
