import type { Frequencies } from '../sources/frequencies';
import type { ImportedLanguage } from './cleanTranslation';
import { selectJmdictTranslations, type JmdictIndex } from './jmdictTranslations';
import { rankOmwTranslations, type Wordnet } from './omwTranslations';
import type { TargetEntry } from './targetEntries';
import { selectWikdictTranslations, type WikdictIndex } from './wikdictTranslations';

/** The sources of one language. Null means that the source does not cover it. */
export interface LanguageSources {
  language: ImportedLanguage;
  wordnet: Wordnet;
  vocabulary: Frequencies | null;
  wikdict: WikdictIndex | null;
  jmdict: JmdictIndex | null;
}

interface ImportedTranslation {
  words: string[];
  origin: 'wikdict' | 'jmdict' | 'omw';
}

/** Among more synonyms, the most frequent one is often frequent in another sense (先生 for Gemahl). */
const MAX_OMW_CANDIDATE_COUNT = 2;

/** Takes the bilingual dictionary's words if it has any, else the best word of `synsets`. */
export function translateEntry(
  entry: TargetEntry,
  synsets: readonly string[],
  { language, wordnet, vocabulary, wikdict, jmdict }: LanguageSources,
): ImportedTranslation | undefined {
  const omwWords = rankOmwTranslations(entry, synsets, language, wordnet, vocabulary);
  const candidates: ImportedTranslation[] = [];
  if (wikdict && vocabulary) {
    const words = selectWikdictTranslations(entry, language, wikdict, omwWords, vocabulary);
    candidates.push({ words, origin: 'wikdict' });
  }
  if (jmdict && vocabulary) {
    const words = selectJmdictTranslations(entry, jmdict, omwWords, vocabulary);
    candidates.push({ words, origin: 'jmdict' });
  }
  const needsInfinitiveMarker = language === 'ro' && entry.partOfSpeech === 'v';
  const words = (omwWords.length <= MAX_OMW_CANDIDATE_COUNT ? omwWords : [])
    .slice(0, 1)
    .map((word) => (needsInfinitiveMarker ? word.replace(/^(a )?/, 'a ') : word));
  candidates.push({ words, origin: 'omw' });
  return candidates.find((candidate) => candidate.words.length > 0);
}
