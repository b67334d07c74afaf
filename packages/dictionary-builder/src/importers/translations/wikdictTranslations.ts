import type { Frequencies } from '../sources/frequencies';
import type { WikdictEntry } from '../sources/wikdict';
import { cleanTranslations, type ImportedLanguage } from './cleanTranslation';
import { getPhraseZipf } from './omwTranslations';
import { appendToGroup, createEntryKey, type TargetEntry } from './targetEntries';

export type WikdictIndex = ReadonlyMap<string, WikdictEntry[]>;

const MAX_TRANSLATION_COUNT = 2;

export function indexWikdict(entries: readonly WikdictEntry[]): WikdictIndex {
  const index = new Map<string, WikdictEntry[]>();
  for (const entry of entries) {
    appendToGroup(index, createEntryKey(entry.headword, entry.partOfSpeech), entry);
  }
  return index;
}

/**
 * Returns the translations that `confirmedWords` (the words of the entry's synsets) also holds.
 * Without any, it trusts the source only if the word has one source entry with one sense.
 */
export function selectWikdictTranslations(
  entry: TargetEntry,
  language: ImportedLanguage,
  index: WikdictIndex,
  confirmedWords: readonly string[],
  vocabulary: Frequencies,
): string[] {
  const senses = (index.get(createEntryKey(entry.lemma, entry.partOfSpeech)) ?? [])
    .filter(({ gender }) => gender === null || entry.genders.includes(gender))
    .flatMap(({ translations }) => translations);
  const words = cleanTranslations(senses.flat(), language, entry);
  const agreedWords = confirmedWords.filter((word) => words.includes(word));
  if (agreedWords.length > 0) {
    return agreedWords.slice(0, MAX_TRANSLATION_COUNT);
  }
  if (entry.isAmbiguous || senses.length > 1) {
    return [];
  }
  const attestedWords = words.filter((word) => getPhraseZipf(word, vocabulary) > 0);
  return (attestedWords.length > 0 ? attestedWords : words).slice(0, 1);
}
