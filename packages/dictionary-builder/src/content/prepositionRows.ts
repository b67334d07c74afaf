import {
  CASES,
  PREPOSITION_POSITIONS,
  type Contraction,
  type PrepositionGrammar,
  type TwoWayExample,
} from '@wortfarbe/german-grammar';
import { z } from 'zod';

import {
  commonColumns,
  createEnumCell,
  createListCell,
  pickCommonFields,
  textCell,
  type EntryRow,
} from './commonColumns';

const contractionItem = z
  .string()
  .regex(/^\p{Ll}+=d(as|em|en|er)$/u, 'must be form=article, such as im=dem')
  .transform((item): Contraction => {
    const [form = '', article = ''] = item.split('=');
    return { form, article };
  });

/** `german|english`. An empty cell is null. */
const twoWayExampleCell = createListCell(textCell)
  .refine((items) => items.length === 0 || items.length === 2, 'must be german|english or empty')
  .transform(([german, english]): TwoWayExample | null =>
    german && english ? { german, english } : null,
  );

export const prepositionRowSchema = z
  .object({
    ...commonColumns,
    cases: createListCell(createEnumCell(CASES), 1),
    position: createEnumCell(PREPOSITION_POSITIONS),
    contractions: createListCell(contractionItem),
    location_example: twoWayExampleCell,
    direction_example: twoWayExampleCell,
  })
  .refine((row) => (row.location_example === null) === (row.direction_example === null), {
    path: ['direction_example'],
    message: 'must be set exactly if location_example is set',
  })
  .transform(
    ({
      location_example: location,
      direction_example: direction,
      ...row
    }): EntryRow<PrepositionGrammar> => ({
      ...pickCommonFields(row),
      grammar: {
        cases: row.cases,
        position: row.position,
        contractions: row.contractions,
        twoWay: location && direction ? { location, direction } : null,
      },
    }),
  );
