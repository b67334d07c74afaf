import { createSegments, type MarkedForm } from '../segments';
import { PERSONS, type ImperativePerson, type Person } from './formKeys';
import { getAttachedParticle } from './infinitives';
import { splitInfinitive } from './simpleTenses';
import { isSeparableVerb, type VerbParts } from './verbParts';
import { markWord, splitEnding, type VerbWord } from './verbWord';

/** Marked segments, unmarked text, or null for a word that this verb lacks. */
export type Constituent = MarkedForm | string | null;

const REFLEXIVE_PRONOUNS = {
  accusative: { ich: 'mich', du: 'dich', er: 'sich', wir: 'uns', ihr: 'euch', sie: 'sich' },
  dative: { ich: 'mir', du: 'dir', er: 'sich', wir: 'uns', ihr: 'euch', sie: 'sich' },
};

/** Joins `constituents` with spaces and merges adjacent plain segments. */
export function joinConstituents(...constituents: Constituent[]): MarkedForm {
  const form: MarkedForm = [];
  const appendSegment = (segment: MarkedForm[number]) => {
    const previous = form[form.length - 1];
    if (previous?.role === 'plain' && segment.role === 'plain') {
      form[form.length - 1] = { text: previous.text + segment.text, role: 'plain' };
    } else {
      form.push(segment);
    }
  };
  for (const constituent of constituents) {
    if (constituent === null) {
      continue;
    }
    if (form.length > 0) {
      appendSegment({ text: ' ', role: 'plain' });
    }
    const segments =
      typeof constituent === 'string' ? createSegments(constituent, 'plain') : constituent;
    segments.forEach(appendSegment);
  }
  return form;
}

export function listPersons({ kind }: VerbParts): readonly Person[] {
  if (kind === 'impersonal') {
    return ['er'];
  }
  return kind === 'thirdPerson' ? ['er', 'sie'] : PERSONS;
}

export function getSubject({ kind }: VerbParts, person: Person): string {
  return person === 'er' && (kind === 'impersonal' || kind === 'thirdPerson') ? 'es' : person;
}

export function getReflexivePronoun(
  { reflexiveCase }: VerbParts,
  person: Person | ImperativePerson,
): string | null {
  return reflexiveCase && REFLEXIVE_PRONOUNS[reflexiveCase][person === 'Sie' ? 'sie' : person];
}

export function getDetachedParticle(parts: VerbParts): string | null {
  return isSeparableVerb(parts) ? parts.particle : null;
}

function markWithParticle(parts: VerbParts, word: VerbWord, infix = ''): MarkedForm {
  const prefix = createSegments(getAttachedParticle(parts) + infix, 'plain');
  return [...prefix, ...markWord(word, parts.baseInfinitive)];
}

/** The finite word as it stands in second position. */
export function markFiniteWord(parts: VerbParts, word: VerbWord): MarkedForm {
  return parts.isParticleBound
    ? markWithParticle(parts, word)
    : markWord(word, parts.baseInfinitive);
}

export function markInfinitive(parts: VerbParts): MarkedForm {
  return markWithParticle(parts, splitInfinitive(parts.baseInfinitive));
}

export function markZuInfinitive(parts: VerbParts): MarkedForm {
  return parts.particle
    ? markWithParticle(parts, splitInfinitive(parts.baseInfinitive), 'zu')
    : joinConstituents('zu', markInfinitive(parts));
}

export function markParticiple1(parts: VerbParts): MarkedForm {
  const { stem, ending } = splitInfinitive(parts.baseInfinitive);
  const lacksVowel = /(sein|tun)$/.test(parts.baseInfinitive);
  return markWithParticle(parts, { stem, ending: lacksVowel ? 'end' : `${ending}d` });
}

export function markParticiples2(parts: VerbParts): MarkedForm[] {
  return parts.participle2.map((participle) =>
    markWithParticle(
      parts,
      splitEnding(participle, /ie[nt]$/.test(participle) ? /[nt]$/ : /e?[nt]$/),
    ),
  );
}
