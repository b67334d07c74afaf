import {
  ARTICLE_KINDS,
  COLUMNS,
  PRONOUN_KINDS,
  PRONOUN_PARADIGMS,
  PRONOUN_PERSONS,
  QUESTION_KINDS,
} from '@wortfarbe/german-grammar';
import type { Forms, PronounKind, PronounParts } from '@wortfarbe/german-grammar';
import { z } from 'zod';

import {
  commonColumns,
  createEnumCell,
  createListCell,
  idCell,
  pickCommonFields,
  textCell,
} from './commonColumns';
import type { EntryRow } from './commonColumns';

const FORM_KEY_SOURCE =
  '(pronominal\\.)?(nominative|accusative|dative|genitive)(\\.(masculine|feminine|neuter|plural))?';

/** `genitive.plural=deren/derer`. Nothing after `=` means that the form does not exist. */
const irregularFormItem = z
  .string()
  .regex(new RegExp(`^${FORM_KEY_SOURCE}=[^=]*$`), 'must be <form key>=<variant>/<variant>')
  .transform((item): [string, string[]] => {
    const [formKey = '', variants = ''] = item.split('=');
    return [formKey, variants === '' ? [] : variants.split('/')];
  });

function createRowSchema(kinds: readonly PronounKind[]) {
  return z
    .object({
      ...commonColumns,
      kind: createEnumCell(kinds),
      persons: createListCell(createEnumCell(PRONOUN_PERSONS)),
      paradigm: createEnumCell(PRONOUN_PARADIGMS),
      stems: createListCell(textCell),
      columns: createListCell(createEnumCell(COLUMNS)),
      irregular_forms: createListCell(irregularFormItem).transform((items): Forms =>
        Object.fromEntries(items),
      ),
    })
    .refine(
      (row) => ['invariable', 'listed'].includes(row.paradigm) === (row.columns.length === 0),
      { path: ['columns'], error: 'must be empty exactly if paradigm is invariable or listed' },
    )
    .transform((row): EntryRow<PronounParts> => ({
      ...pickCommonFields(row),
      grammar: {
        lemma: row.lemma,
        kind: row.kind,
        persons: row.persons,
        paradigm: row.paradigm,
        stems: row.stems,
        columns: row.columns,
        irregularForms: row.irregular_forms,
      },
    }));
}

export const pronounRowSchema = createRowSchema(PRONOUN_KINDS);
export const articleRowSchema = createRowSchema(ARTICLE_KINDS);
export const questionRowSchema = createRowSchema(QUESTION_KINDS);

export const cellExampleRowSchema = z
  .object({
    id: idCell,
    lemma: textCell,
    form_key: z.string().regex(new RegExp(`^${FORM_KEY_SOURCE}$`), 'must be a form key'),
    german: z.string().regex(/^[^*]*\*[^*]+\*[^*]*$/, 'must mark exactly one form as *form*'),
  })
  .transform(({ id, lemma, form_key: formKey, german }) => ({ id, lemma, formKey, german }));
