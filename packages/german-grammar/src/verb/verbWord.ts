import { createSegments, type MarkedForm } from '../segments';
import { getVerbStem, hasUnstressedStemSyllable } from './stems';

/** One inflected word, split where its ending starts. */
export interface VerbWord {
  stem: string;
  ending: string;
}

const LAST_VOWEL_PATTERN = /^(.*?(?:qu)?)([aeiouäöü]+)([^aeiouäöü]*)$/;

/** Returns one variant for each of `endings`. */
export function addEndings(stem: string, ...endings: string[]): VerbWord[] {
  return endings.map((ending) => ({ stem, ending }));
}

/** Splits `word` in front of the match of `endingPattern`, which is anchored at the end. */
export function splitEnding(word: string, endingPattern: RegExp): VerbWord {
  const stem = word.replace(endingPattern, '');
  return { stem, ending: word.slice(stem.length) };
}

export function joinWord({ stem, ending }: VerbWord): string {
  return stem + ending;
}

function markStem(stem: string, infinitive: string): MarkedForm {
  const infinitiveStem = getVerbStem(infinitive);
  if (stem.endsWith(infinitiveStem) || hasUnstressedStemSyllable(infinitive)) {
    return createSegments(stem, 'plain');
  }
  const [, onset = stem, vowel = '', coda = ''] = LAST_VOWEL_PATTERN.exec(stem) ?? [];
  if (vowel === LAST_VOWEL_PATTERN.exec(infinitiveStem)?.[2]) {
    return createSegments(stem, 'plain');
  }
  return [
    ...createSegments(onset, 'plain'),
    ...createSegments(vowel, 'stemVowel'),
    ...createSegments(coda, 'plain'),
  ];
}

/** Marks the ending of `word`, and its stem vowel if that differs from the one in `infinitive`. */
export function markWord(word: VerbWord, infinitive: string): MarkedForm {
  return [...markStem(word.stem, infinitive), ...createSegments(word.ending, 'ending')];
}
