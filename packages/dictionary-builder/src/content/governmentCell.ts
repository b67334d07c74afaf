import { CASES } from '@wortfarbe/german-grammar';
import type { Government } from '@wortfarbe/german-grammar';
import { z } from 'zod';

import { createEnumCell, createListCell } from './commonColumns';

const governmentItem = z
  .string()
  .regex(/^(\p{Ll}+\+)?\p{Ll}+$/u, 'must be a case or preposition+case')
  .transform((item) => item.split('+').reverse())
  .pipe(z.tuple([createEnumCell(CASES), z.string().optional()]))
  .transform(([grammaticalCase, preposition]): Government => ({
    preposition: preposition ?? null,
    grammaticalCase,
  }));

/** A list such as `dative|auf+accusative`. */
export const governmentCell = createListCell(governmentItem);
