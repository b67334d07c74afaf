import { CASES } from '@wortfarbe/german-grammar';
import type { Government } from '@wortfarbe/german-grammar';
import { z } from 'zod';

import { createEnumCell, createListCell } from './commonColumns';

const governmentItem: z.ZodType<Government, string> = z
  .string()
  .regex(/^(\p{Ll}+\+)?\p{Ll}+$/u, 'must be a case or preposition+case')
  .transform((item) => {
    const [grammaticalCase = '', preposition] = item.split('+').reverse();
    return { preposition: preposition ?? null, grammaticalCase };
  })
  .pipe(z.object({ preposition: z.string().nullable(), grammaticalCase: createEnumCell(CASES) }));

/** A list such as `dative|auf+accusative`. */
export const governmentCell = createListCell(governmentItem);
