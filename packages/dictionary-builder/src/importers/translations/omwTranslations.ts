import { readFileSync } from 'node:fs';

import type { Frequencies } from '../sources/frequencies';
import { cleanTranslations, type ImportedLanguage } from './cleanTranslation';
import { appendToGroup, type PartOfSpeech, type TargetEntry } from './targetEntries';

/** One language of the Open Multilingual Wordnet. A synset is one sense, such as `04379243-n`. */
export interface Wordnet {
  lemmasBySynset: ReadonlyMap<string, string[]>;
  synsetsByLemma: ReadonlyMap<string, string[]>;
}

const SYNSET_SUFFIXES: Record<PartOfSpeech, string> = { n: '-n', v: '-v', adj: '-a', adv: '-r' };

export function parseWordnet(text: string): Wordnet {
  const lemmasBySynset = new Map<string, string[]>();
  const synsetsByLemma = new Map<string, string[]>();
  for (const line of text.split('\n')) {
    const [synset = '', field = '', lemma = ''] = line.split('\t');
    if (field.endsWith(':lemma')) {
      appendToGroup(lemmasBySynset, synset, lemma);
      appendToGroup(synsetsByLemma, lemma, synset);
    }
  }
  return { lemmasBySynset, synsetsByLemma };
}

export function readWordnet(tabPath: string): Wordnet {
  return parseWordnet(readFileSync(tabPath, 'utf8'));
}

/** Returns the synsets that hold both the German lemma and the entry's first English translation. */
export function findSynsets(entry: TargetEntry, german: Wordnet, english: Wordnet): string[] {
  const mainSense = (entry.english[0] ?? '').replace(/^to | \(.*\)$/g, '');
  // Synsets do not distinguish Lehrerin from Lehrer.
  const isFeminineForm =
    entry.genders[0] === 'f' &&
    entry.lemma.endsWith('in') &&
    entry.lemma.toLowerCase() !== mainSense;
  if (isFeminineForm) {
    return [];
  }
  return (german.synsetsByLemma.get(entry.lemma) ?? []).filter(
    (synset) =>
      synset.endsWith(SYNSET_SUFFIXES[entry.partOfSpeech]) &&
      english.lemmasBySynset.get(synset)?.includes(mainSense),
  );
}

/** Returns the Zipf frequency of the rarest word in `phrase`, or 0 if one is not in `vocabulary`. */
export function getPhraseZipf(phrase: string, vocabulary: Frequencies): number {
  const words = phrase.toLowerCase().split(/[ ’-]/);
  return Math.min(...words.map((word) => vocabulary.get(word) ?? 0));
}

/**
 * Lists the words of `synsets`: first those in the most synsets, then single words, then by frequency.
 * A word that `vocabulary` lacks is dropped, which removes rows from other languages and scripts.
 */
export function rankOmwTranslations(
  entry: TargetEntry,
  synsets: readonly string[],
  language: ImportedLanguage,
  wordnet: Wordnet,
  vocabulary: Frequencies | null,
): string[] {
  const wordsBySynset = synsets.map((synset) =>
    cleanTranslations(wordnet.lemmasBySynset.get(synset) ?? [], language, entry),
  );
  return [...new Set(wordsBySynset.flat())]
    .map((word) => ({
      word,
      synsetCount: wordsBySynset.filter((words) => words.includes(word)).length,
      wordCount: word.split(' ').length,
      zipf: vocabulary ? getPhraseZipf(word, vocabulary) : 1,
    }))
    .filter(({ synsetCount, zipf }) => zipf > 0 && synsetCount * 2 >= synsets.length)
    .sort(
      (left, right) =>
        right.synsetCount - left.synsetCount ||
        left.wordCount - right.wordCount ||
        right.zipf - left.zipf,
    )
    .map(({ word }) => word);
}
