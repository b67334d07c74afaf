import { GENDERS, NOUN_DECLENSIONS, type NounParts } from '@wortfarbe/german-grammar';
import { z } from 'zod';

import {
  commonColumns,
  createEnumCell,
  createListCell,
  optionalTextCell,
  pickCommonFields,
  textCell,
  type EntryRow,
} from './commonColumns';

export interface NounRow extends EntryRow<NounParts> {
  categories: string[];
  /** The lemma of a compound's last noun. */
  compoundHead: string | null;
}

const nounColumns = {
  ...commonColumns,
  genders: createListCell(createEnumCell(GENDERS)),
  genitives: createListCell(textCell),
  plurals: createListCell(textCell),
  declension: createEnumCell(NOUN_DECLENSIONS),
  takes_no_article: z.enum(['', 'yes'], 'must be yes or empty'),
  categories: createListCell(textCell, 1),
  head: optionalTextCell,
};

export const NOUN_COLUMN_NAMES = Object.keys(nounColumns);

export const nounRowSchema = z
  .object(nounColumns)
  .refine((row) => row.genders.length > 0 || row.plurals.includes(row.lemma), {
    path: ['plurals'],
    message: 'must be the lemma if genders is empty',
  })
  .refine((row) => row.genders.length > 0 === row.genitives.length > 0, {
    path: ['genitives'],
    message: 'must be empty exactly if genders is empty',
  })
  .refine((row) => row.declension !== 'weak' || row.genitives[0]?.endsWith('n'), {
    path: ['genitives'],
    message: 'must end in -n if declension is weak',
  })
  .refine((row) => row.declension !== 'mixed' || row.genitives[0]?.endsWith('ns'), {
    path: ['genitives'],
    message: 'must end in -ns if declension is mixed',
  })
  .transform((row): NounRow => ({
    ...pickCommonFields(row),
    grammar: {
      lemma: row.lemma,
      genders: row.genders,
      genitives: row.genitives,
      plurals: row.plurals,
      declension: row.declension,
      isPluralOnly: row.genders.length === 0,
      takesNoArticle: row.takes_no_article === 'yes',
    },
    categories: row.categories,
    compoundHead: row.head,
  }));
