import { CASES, type Column, type Forms, type Gender, type GrammaticalCase } from '../categories';
import {
  ADJECTIVE_ENDINGS,
  COLUMN_BY_GENDER,
  DEFINITE_ARTICLES,
  EIN_WORD_ENDINGS,
  GENDER_BY_COLUMN,
} from '../endings';
import {
  createSegments,
  joinSegments,
  markChanges,
  toPlainForms,
  type MarkedForm,
  type MarkedForms,
} from '../segments';
import type { NounParts } from './nounParts';

/** Plurals in -e, -el and -er add -n in the dative, except Latin -ae and English -ence. */
const DATIVE_N_PATTERN = /(e|el|er)$/;
const FOREIGN_PLURAL_PATTERN = /(ae|ence)$/;

function getDativePlural(plural: string): string {
  const addsN = DATIVE_N_PATTERN.test(plural) && !FOREIGN_PLURAL_PATTERN.test(plural);
  return addsN ? `${plural}n` : plural;
}

/** Derives the accusative and dative of weak and mixed nouns: Studenten, Namens → Namen. */
function listObliqueForms({ lemma, genitives }: NounParts): string[] {
  const forms = genitives.map((genitive) =>
    /ns?$/.test(genitive) ? genitive.replace(/s$/, '') : lemma,
  );
  return [...new Set(forms)];
}

function listSingularForms(
  noun: NounParts,
  gender: Gender,
  grammaticalCase: GrammaticalCase,
): string[] {
  if (grammaticalCase === 'genitive') {
    if (gender === 'f') {
      return [noun.lemma];
    }
    // With a feminine second gender, the uninflected genitive belongs to that gender only.
    const inflectedGenitives = noun.genitives.filter((genitive) => genitive !== noun.lemma);
    return noun.genders.includes('f') && inflectedGenitives.length > 0
      ? inflectedGenitives
      : noun.genitives;
  }
  const equalsLemma =
    noun.declension === 'strong' ||
    gender === 'f' ||
    grammaticalCase === 'nominative' ||
    (grammaticalCase === 'accusative' && gender === 'n');
  return equalsLemma ? [noun.lemma] : listObliqueForms(noun);
}

function listPluralForms(noun: NounParts, grammaticalCase: GrammaticalCase): string[] {
  const plurals = noun.isPluralOnly ? [noun.lemma] : noun.plurals;
  return grammaticalCase === 'dative' ? [...new Set(plurals.map(getDativePlural))] : plurals;
}

function prependArticle(article: string, column: Column, form: MarkedForm): MarkedForm {
  return [
    ...createSegments(article, 'article', GENDER_BY_COLUMN[column]),
    ...createSegments(' ', 'plain'),
    ...form,
  ];
}

function markAdjectivalForm(noun: NounParts, ending: string): MarkedForm {
  return [
    ...createSegments(noun.lemma.replace(/en?$/, ''), 'plain'),
    ...createSegments(ending, 'ending'),
  ];
}

function markDefiniteCell(
  noun: NounParts,
  grammaticalCase: GrammaticalCase,
  column: Column,
): MarkedForm[] {
  const gender = GENDER_BY_COLUMN[column];
  const forms =
    noun.declension === 'adjectival'
      ? [markAdjectivalForm(noun, ADJECTIVE_ENDINGS.weak[grammaticalCase][column])]
      : (gender
          ? listSingularForms(noun, gender, grammaticalCase)
          : listPluralForms(noun, grammaticalCase)
        ).map((form) => markChanges(noun.lemma, form));
  const article = DEFINITE_ARTICLES[grammaticalCase][column];
  return noun.takesNoArticle ? forms : forms.map((form) => prependArticle(article, column, form));
}

/** An adjectival noun after `ein`, or without an article in the plural. */
function markIndefiniteCell(
  noun: NounParts,
  grammaticalCase: GrammaticalCase,
  column: Column,
): MarkedForm[] {
  if (column === 'plural') {
    return [markAdjectivalForm(noun, ADJECTIVE_ENDINGS.strong[grammaticalCase].plural)];
  }
  const form = markAdjectivalForm(noun, ADJECTIVE_ENDINGS.mixed[grammaticalCase][column]);
  return [prependArticle(`ein${EIN_WORD_ENDINGS[grammaticalCase][column]}`, column, form)];
}

/** Keeps the first of the variants that two genders share: dem Joghurt. */
function mergeEqualVariants(variants: MarkedForm[]): MarkedForm[] {
  const texts = variants.map(joinSegments);
  return variants.filter((variant, index) => texts.indexOf(joinSegments(variant)) === index);
}

function markTable(
  noun: NounParts,
  keyPrefix: string,
  markCell: typeof markDefiniteCell,
): MarkedForms {
  const forms: MarkedForms = {};
  if (!noun.isPluralOnly) {
    for (const grammaticalCase of CASES) {
      forms[`${keyPrefix}${grammaticalCase}.singular`] = mergeEqualVariants(
        noun.genders.flatMap((gender) => markCell(noun, grammaticalCase, COLUMN_BY_GENDER[gender])),
      );
    }
  }
  if (noun.isPluralOnly || noun.plurals.length > 0) {
    for (const grammaticalCase of CASES) {
      forms[`${keyPrefix}${grammaticalCase}.plural`] = markCell(noun, grammaticalCase, 'plural');
    }
  }
  return forms;
}

/** Keys: `<case>.<number>`, and for an adjectival noun also `indefinite.<case>.<number>`. */
export function markNounForms(noun: NounParts): MarkedForms {
  const definiteForms = markTable(noun, '', markDefiniteCell);
  return noun.declension === 'adjectival'
    ? { ...definiteForms, ...markTable(noun, 'indefinite.', markIndefiniteCell) }
    : definiteForms;
}

export function declineNoun(noun: NounParts): Forms {
  return toPlainForms(markNounForms(noun));
}
