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

type CellInflector = (
  pronoun: PronounParts,
  grammaticalCase: GrammaticalCase,
  column: Column,
) => string[];

/** A cell without an ending holds the lemma, whatever the stem: euer, eure. */
const appendEnding =
  (endings: CaseTable): CellInflector =>
  ({ lemma, stems }, grammaticalCase, column) => {
    const ending = endings[grammaticalCase][column];
    return ending === '' ? [lemma] : stems.map((stem) => stem + ending);
  };

const selectForm =
  (forms: CaseTable): CellInflector =>
  (_pronoun, grammaticalCase, column) => [forms[grammaticalCase][column]];

const inflectDefiniteCompound: CellInflector = (pronoun, grammaticalCase, column) =>
  appendEnding(ADJECTIVE_ENDINGS.weak)(pronoun, grammaticalCase, column).map(
    (form) => DEFINITE_ARTICLES[grammaticalCase][column] + form,
  );

/** The tables with gender columns of each paradigm, by form key prefix. */
const TABLES_BY_PARADIGM: Record<PronounParadigm, Record<string, CellInflector>> = {
  invariable: {},
  listed: {},
  definite: { '': selectForm(DEFINITE_ARTICLES) },
  definitePronoun: { '': selectForm(DEFINITE_PRONOUNS) },
  definiteCompound: { '': inflectDefiniteCompound },
  derWord: { '': appendEnding(DER_WORD_ENDINGS) },
  quantifier: { '': appendEnding(ADJECTIVE_ENDINGS.strong) },
  weakAdjective: { '': appendEnding(ADJECTIVE_ENDINGS.weak) },
  einWord: { '': appendEnding(EIN_WORD_ENDINGS) },
  einWordAndPronominal: {
    '': appendEnding(EIN_WORD_ENDINGS),
    [PRONOMINAL_KEY_PREFIX]: appendEnding(DER_WORD_ENDINGS),
  },
};

/** The suppletive plural stem of words in -ein: irgendein, irgendwelche. */
const SUPPLETIVE_STEM_PATTERN = /^.*welch/;

/** Marks what stands before the stem as an article and what follows it as the ending. */
function markAroundStem(form: string, stems: string[], gender?: Gender): MarkedForm {
  const stem =
    stems.find((candidate) => form.includes(candidate)) ?? SUPPLETIVE_STEM_PATTERN.exec(form)?.[0];
  if (stem === undefined) {
    return createSegments(form, 'plain');
  }
  const stemIndex = form.indexOf(stem);
  return [
    ...createSegments(form.slice(0, stemIndex), 'article', gender),
    ...createSegments(stem, 'plain'),
    ...createSegments(form.slice(stemIndex + stem.length), 'ending', gender),
  ];
}

/** Keys: `<case>`, `<case>.<column>` or `pronominal.<case>.<column>`, by paradigm. */
export function markPronounForms(pronoun: PronounParts): MarkedForms {
  const forms: MarkedForms = {};
  const addCell = (formKey: string, regularVariants: string[], gender?: Gender) => {
    const variants = pronoun.irregularForms[formKey] ?? regularVariants;
    if (variants.length > 0) {
      forms[formKey] = variants.map((variant) => markAroundStem(variant, pronoun.stems, gender));
    }
  };

  if (pronoun.paradigm === 'listed') {
    CASES.forEach((grammaticalCase) => addCell(grammaticalCase, []));
  }
  const cells = TABLE_CELLS.filter(({ column }) => pronoun.columns.includes(column));
  for (const [keyPrefix, inflectCell] of Object.entries(TABLES_BY_PARADIGM[pronoun.paradigm])) {
    for (const { grammaticalCase, column } of cells) {
      addCell(
        `${keyPrefix}${grammaticalCase}.${column}`,
        inflectCell(pronoun, grammaticalCase, column),
        GENDER_BY_COLUMN[column],
      );
    }
  }
  return forms;
}

export function declinePronoun(pronoun: PronounParts): Forms {
  return toPlainForms(markPronounForms(pronoun));
}

/** Words with the same group decline alike. Null for an invariable word. */
export function getDeclensionGroup({ paradigm, kind }: PronounParts): string | null {
  switch (paradigm) {
    case 'invariable':
      return null;
    case 'listed':
      return kind;
    case 'einWordAndPronominal':
      return 'einWord';
    case 'definitePronoun':
      return 'definite';
    default:
      return paradigm;
  }
}
