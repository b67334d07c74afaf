import type { Forms } from '../categories';
import { createSegments, toPlainForms, type MarkedForm, type MarkedForms } from '../segments';
import { getAuxiliaryForm } from './auxiliaries';
import {
  getDetachedParticle,
  getReflexivePronoun,
  getSubject,
  joinConstituents,
  listPersons,
  markFiniteWord,
  markInfinitive,
  markParticiple1,
  markParticiples2,
  markZuInfinitive,
  type Constituent,
} from './clauseParts';
import {
  IMPERATIVE_PERSONS,
  VERB_TENSES,
  type NonFiniteKey,
  type Person,
  type SimpleTense,
  type VerbTense,
} from './formKeys';
import { conjugateImperative } from './imperative';
import { conjugateSimpleTenses } from './simpleTenses';
import type { VerbParts } from './verbParts';

type Construction = 'simple' | 'perfect' | 'future' | 'futurePerfect';

/** Each tense's construction, and the tense of its finite word. */
const TENSE_STRUCTURES: Record<VerbTense, [Construction, SimpleTense]> = {
  present: ['simple', 'present'],
  preterite: ['simple', 'preterite'],
  perfect: ['perfect', 'present'],
  pluperfect: ['perfect', 'preterite'],
  future1: ['future', 'present'],
  future2: ['futurePerfect', 'present'],
  subjunctive1: ['simple', 'subjunctive1'],
  subjunctive1Perfect: ['perfect', 'subjunctive1'],
  subjunctive1Future1: ['future', 'subjunctive1'],
  subjunctive1Future2: ['futurePerfect', 'subjunctive1'],
  subjunctive2: ['simple', 'subjunctive2'],
  subjunctive2Pluperfect: ['perfect', 'subjunctive2'],
  subjunctive2Future1: ['future', 'subjunctive2'],
  subjunctive2Future2: ['futurePerfect', 'subjunctive2'],
};

/** The finite word of a main clause, and the words that follow the reflexive pronoun. */
type VerbBracket = [finiteWord: Constituent, ...finalWords: Constituent[]];

type BracketLister = (tense: SimpleTense, person: Person) => VerbBracket[];

/**
 * Includes the complement. The auxiliary precedes an infinitive that stands in for the participle:
 * `Rad gefahren sein`, but `haben warten lassen`.
 */
function markPerfectInfinitives(parts: VerbParts): MarkedForm[] {
  const { auxiliaries, baseInfinitive, complement, participle2 } = parts;
  return auxiliaries.flatMap((auxiliary) =>
    markParticiples2(parts).map((participle, index) =>
      baseInfinitive === 'lassen' && participle2[index] === baseInfinitive
        ? joinConstituents(auxiliary, complement, participle)
        : joinConstituents(complement, participle, auxiliary),
    ),
  );
}

function createBracketListers(parts: VerbParts): Record<Construction, BracketLister> {
  const { auxiliaries, complement } = parts;
  const simpleTenses = conjugateSimpleTenses(parts);
  const infinitive = markInfinitive(parts);
  const participles = markParticiples2(parts);
  const perfectInfinitives = markPerfectInfinitives(parts);
  return {
    simple: (tense, person) =>
      simpleTenses[tense][person].map((word) => [
        markFiniteWord(parts, word),
        complement,
        getDetachedParticle(parts),
      ]),
    perfect: (tense, person) =>
      auxiliaries.flatMap((auxiliary) =>
        participles.map((participle): VerbBracket => [
          getAuxiliaryForm(auxiliary, tense, person),
          complement,
          participle,
        ]),
      ),
    future: (tense, person) => [
      [getAuxiliaryForm('werden', tense, person), complement, infinitive],
    ],
    futurePerfect: (tense, person) =>
      perfectInfinitives.map((words) => [getAuxiliaryForm('werden', tense, person), words]),
  };
}

function markTenses(parts: VerbParts): MarkedForms {
  const bracketListers = createBracketListers(parts);
  const forms: MarkedForms = {};
  for (const tense of VERB_TENSES) {
    const [construction, finiteTense] = TENSE_STRUCTURES[tense];
    for (const person of listPersons(parts)) {
      const subject = createSegments(`${getSubject(parts, person)} `, 'subject');
      const pronoun = getReflexivePronoun(parts, person);
      forms[`${tense}.${person}`] = bracketListers[construction](finiteTense, person).map(
        ([finiteWord, ...finalWords]) => [
          ...subject,
          ...joinConstituents(finiteWord, pronoun, ...finalWords),
        ],
      );
    }
  }
  return forms;
}

function markImperative(parts: VerbParts): MarkedForms {
  const paradigm = conjugateImperative(parts);
  if (!paradigm) {
    return {};
  }
  return Object.fromEntries(
    IMPERATIVE_PERSONS.map((person) => [
      `imperative.${person}`,
      paradigm[person].map((word) =>
        joinConstituents(
          markFiniteWord(parts, word),
          person === 'wir' || person === 'Sie' ? person : null,
          getReflexivePronoun(parts, person),
          parts.complement,
          getDetachedParticle(parts),
        ),
      ),
    ]),
  );
}

function markNonFiniteForms(parts: VerbParts): Record<NonFiniteKey, MarkedForm[]> {
  const pronoun = getReflexivePronoun(parts, 'er');
  const completePhrase = (words: MarkedForm) => joinConstituents(pronoun, parts.complement, words);
  return {
    participle1: [completePhrase(markParticiple1(parts))],
    participle2: markParticiples2(parts).map((word) => joinConstituents(parts.complement, word)),
    infinitive1: [completePhrase(markInfinitive(parts))],
    infinitive2: markPerfectInfinitives(parts).map((words) => joinConstituents(pronoun, words)),
    zuInfinitive: [completePhrase(markZuInfinitive(parts))],
  };
}

/** Every form of a verb, with its subject, ending and changed stem vowel marked. */
export function conjugateVerbMarked(parts: VerbParts): MarkedForms {
  return { ...markTenses(parts), ...markImperative(parts), ...markNonFiniteForms(parts) };
}

export function conjugateVerb(parts: VerbParts): Forms {
  return toPlainForms(conjugateVerbMarked(parts));
}
