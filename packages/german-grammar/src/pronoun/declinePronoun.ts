import { CASES, type Column, type Forms, type Gender, type GrammaticalCase } from '../categories';
import {
  ADJECTIVE_ENDINGS,
  DEFINITE_ARTICLES,
  DEFINITE_PRONOUNS,
  DER_WORD_ENDINGS,
  EIN_WORD_ENDINGS,
  GENDER_BY_COLUMN,
  TABLE_CELLS,
  type CaseTable,
} from '../endings';
import { createSegments, toPlainForms, type MarkedForm, type MarkedForms } from '../segments';
import type { PronounParadigm, PronounParts } from './pronounParts';

export const PRONOMINAL_KEY_PREFIX = 'pronominal.';

type CellInflector = (stem: string, grammaticalCase: GrammaticalCase, column: Column) => string;

const appendEnding =
  (endings: CaseTable): CellInflector =>
  (stem, grammaticalCase, column) =>
    stem + endings[grammaticalCase][column];

const selectForm =
  (forms: CaseTable): CellInflector =>
  (_stem, grammaticalCase, column) =>
    forms[grammaticalCase][column];

const inflectDefiniteCompound: CellInflector = (stem, grammaticalCase, column) =>
  DEFINITE_ARTICLES[grammaticalCase][column] +
  stem +
  ADJECTIVE_ENDINGS.weak[grammaticalCase][column];

/** The tables with gender columns of each paradigm, by form key prefix. */
const TABLES_BY_PARADIGM: Record<PronounParadigm, Record<string, CellInflector>> = {
  invariable: {},
  listed: {},
  definite: { '': selectForm(DEFINITE_ARTICLES) },
  definitePronoun: { '': selectForm(DEFINITE_PRONOUNS) },
  definiteCompound: { '': inflectDefiniteCompound },
  derWord: { '': appendEnding(DER_WORD_ENDINGS) },
  quantifier: { '': appendEnding(ADJECTIVE_ENDINGS.strong) },
  einWord: { '': appendEnding(EIN_WORD_ENDINGS) },
  possessive: {
    '': appendEnding(EIN_WORD_ENDINGS),
    [PRONOMINAL_KEY_PREFIX]: appendEnding(DER_WORD_ENDINGS),
  },
};

/** Marks what stands before `stem` as an article and what follows it as the ending. */
function markAroundStem(form: string, stem: string, gender?: Gender): MarkedForm {
  const stemIndex = stem === '' ? -1 : form.indexOf(stem);
  if (stemIndex === -1) {
    return createSegments(form, 'plain');
  }
  return [
    ...createSegments(form.slice(0, stemIndex), 'article', gender),
    ...createSegments(stem, 'plain'),
    ...createSegments(form.slice(stemIndex + stem.length), 'ending', gender),
  ];
}

function hasColumn({ onlyNumber }: PronounParts, column: Column): boolean {
  return onlyNumber === null || (onlyNumber === 'plural') === (column === 'plural');
}

/** Keys: `<case>`, `<case>.<column>` or `pronominal.<case>.<column>`, by paradigm. */
export function markPronounForms(pronoun: PronounParts): MarkedForms {
  const { stem, irregularForms } = pronoun;
  const forms: MarkedForms = {};
  const addCell = (formKey: string, regularVariants: string[], gender?: Gender) => {
    const variants = irregularForms[formKey] ?? regularVariants;
    if (variants.length > 0) {
      forms[formKey] = variants.map((variant) => markAroundStem(variant, stem, gender));
    }
  };

  if (pronoun.paradigm === 'listed') {
    CASES.forEach((grammaticalCase) => addCell(grammaticalCase, []));
  }
  for (const [keyPrefix, inflectCell] of Object.entries(TABLES_BY_PARADIGM[pronoun.paradigm])) {
    for (const { grammaticalCase, column } of TABLE_CELLS) {
      if (hasColumn(pronoun, column)) {
        addCell(
          `${keyPrefix}${grammaticalCase}.${column}`,
          [inflectCell(stem, grammaticalCase, column)],
          GENDER_BY_COLUMN[column],
        );
      }
    }
  }
  return forms;
}

export function declinePronoun(pronoun: PronounParts): Forms {
  return toPlainForms(markPronounForms(pronoun));
}
