import { joinSegments, type SearchForm } from '../segments';
import { getAuxiliaryForm } from './auxiliaries';
import {
  getDetachedParticle,
  listPersons,
  markInfinitive,
  markParticiple1,
  markParticiples2,
  markZuInfinitive,
} from './clauseParts';
import { IMPERATIVE_PERSONS, type SimpleTense } from './formKeys';
import { conjugateImperative } from './imperative';
import { getAttachedParticle } from './infinitives';
import { conjugateSimpleTenses } from './simpleTenses';
import type { VerbParts } from './verbParts';
import { joinWord, type VerbWord } from './verbWord';

function joinWords(...words: (string | null)[]): string {
  return words.filter(Boolean).join(' ');
}

function getMainClauseForm(parts: VerbParts, word: VerbWord): string {
  const boundParticle = parts.isParticleBound ? getAttachedParticle(parts) : '';
  return joinWords(boundParticle + joinWord(word), parts.complement, getDetachedParticle(parts));
}

/** A finite form in both word orders: `rufe an` and `anrufe`. */
function listTenseForms(parts: VerbParts, tenses: SimpleTense[]): SearchForm[] {
  const paradigms = conjugateSimpleTenses(parts);
  return tenses.flatMap((tense) =>
    listPersons(parts).flatMap((person) =>
      paradigms[tense][person]
        .flatMap((word) => [
          getMainClauseForm(parts, word),
          joinWords(parts.complement, getAttachedParticle(parts) + joinWord(word)),
        ])
        .map((form) => ({ form, formKey: `${tense}.${person}` })),
    ),
  );
}

function listImperativeForms(parts: VerbParts): SearchForm[] {
  const paradigm = conjugateImperative(parts);
  return IMPERATIVE_PERSONS.flatMap((person) =>
    (paradigm?.[person] ?? []).map((word) => ({
      form: getMainClauseForm(parts, word),
      formKey: `imperative.${person}`,
    })),
  );
}

/** The participle of werden loses its ge- in the passive: ist gebaut worden. */
function listPassiveParticiples(parts: VerbParts): SearchForm[] {
  const isPlainWerden = parts.baseInfinitive === 'werden' && !parts.particle && !parts.complement;
  return isPlainWerden ? [{ form: 'worden', formKey: 'participle2' }] : [];
}

/**
 * The distinct forms by which a reader may look a verb up, without subject and reflexive pronoun.
 * A form that fills several cells gets the key of the most common one.
 */
export function listVerbSearchForms(parts: VerbParts): SearchForm[] {
  const addComplement = (words: string) => joinWords(parts.complement, words);
  const participles = markParticiples2(parts).map(joinSegments).map(addComplement);
  const searchForms: SearchForm[] = [
    { form: addComplement(joinSegments(markInfinitive(parts))), formKey: 'infinitive1' },
    ...listTenseForms(parts, ['present']),
    ...participles.map((form) => ({ form, formKey: 'participle2' })),
    ...listPassiveParticiples(parts),
    ...listTenseForms(parts, ['preterite', 'subjunctive2']),
    ...listImperativeForms(parts),
    ...listTenseForms(parts, ['subjunctive1']),
    { form: addComplement(joinSegments(markParticiple1(parts))), formKey: 'participle1' },
    { form: addComplement(joinSegments(markZuInfinitive(parts))), formKey: 'zuInfinitive' },
    ...parts.auxiliaries.flatMap((auxiliary) =>
      participles.map((participle) => ({
        form: `${getAuxiliaryForm(auxiliary, 'present', 'er')} ${participle}`,
        formKey: 'perfect.er',
      })),
    ),
  ];
  const seenForms = new Set<string>();
  return searchForms.filter(({ form }) => !seenForms.has(form) && seenForms.add(form));
}
