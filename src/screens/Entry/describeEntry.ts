import type { Entry } from '@wortfarbe/dictionary';
import {
  COLUMN_BY_GENDER,
  getConjugationClass,
  isSeparableVerb,
  joinSegments,
  type MarkedForms,
  type NounParts,
  type PronounParts,
  type VerbParts,
} from '@wortfarbe/german-grammar';
import type { TFunction } from 'i18next';

const NO_BREAK_SPACE = '\u00a0';

type Trait = string | false;

function listNounTraits(noun: NounParts, forms: MarkedForms, t: TFunction): Trait[] {
  if (noun.isPluralOnly) {
    return [t('common.pluralOnly')];
  }
  const plural = forms['nominative.plural']?.[0];
  return [
    noun.genders.map((gender) => t(`grammar.columns.${COLUMN_BY_GENDER[gender]}`)).join(' / '),
    plural
      ? t('entry.noun.plural', { form: joinSegments(plural).replace(' ', NO_BREAK_SPACE) })
      : t('entry.noun.noPlural'),
  ];
}

function listVerbTraits(verb: VerbParts, t: TFunction): Trait[] {
  return [
    verb.kind !== 'modal' && t(`grammar.conjugationClasses.${getConjugationClass(verb)}`),
    verb.kind !== 'full' && t(`grammar.verbKinds.${verb.kind}`),
    isSeparableVerb(verb) && t('grammar.separable'),
    verb.reflexiveCase !== null && t('grammar.reflexive'),
    t('entry.verb.withAuxiliary', { auxiliary: verb.auxiliaries.join('/') }),
  ];
}

function listPronounTraits({ kind, persons }: PronounParts, t: TFunction): Trait[] {
  const [person] = persons;
  return [
    t(`grammar.pronounKinds.${kind}`),
    person !== undefined && persons.length === 1 && t(`grammar.persons.${person}`),
  ];
}

function listTraits(entry: Entry, forms: MarkedForms, t: TFunction): Trait[] {
  switch (entry.wordType) {
    case 'noun':
      return listNounTraits(entry.grammar, forms, t);
    case 'verb':
      return listVerbTraits(entry.grammar, t);
    case 'pronoun':
    case 'article':
    case 'question':
      return listPronounTraits(entry.grammar, t);
    case 'adverb':
      return [t(`grammar.adverbKinds.${entry.grammar.kind}`)];
    case 'conjunction':
      return [t(`grammar.conjunctionKinds.${entry.grammar.kind}`)];
    case 'particle':
      return [t(`grammar.particleKinds.${entry.grammar.kind}`)];
    case 'interjection':
      return [t(`grammar.interjectionKinds.${entry.grammar.kind}`)];
    case 'number':
      return [t(`grammar.numberKinds.${entry.grammar.kind}`), `[${entry.grammar.value}]`];
    case 'adjective':
    case 'preposition':
      return [];
  }
}

/** Returns the line under the headword, with its German parts in square brackets. */
export function describeEntry(entry: Entry, forms: MarkedForms, t: TFunction): string {
  return [t(`common.wordTypes.${entry.wordType}`), ...listTraits(entry, forms, t)]
    .filter(Boolean)
    .join(`${NO_BREAK_SPACE}· `);
}
