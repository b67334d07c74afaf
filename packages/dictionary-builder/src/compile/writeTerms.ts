import {
  LANGUAGES,
  foldText,
  getLetterMask,
  listGermanKeys,
  listLemmaKeys,
  listSenseKeys,
  type Language,
} from '@wortfarbe/dictionary';
import type { Database as Connection } from 'better-sqlite3';

import type { RankedEntry } from './rankEntries';
import { createRowWriter } from './rowWriter';
import { addSharedLengths } from './sharedLengths';

/** More than any alphabet has; it bounds the typo lookups in Chinese and Japanese. */
const MAX_INITIAL_COUNT = 80;

/** German is searched by its lemmas, not by its definitions. */
function listTerms(entry: RankedEntry, language: Language): { key: string; sense: number }[] {
  if (language === 'de') {
    return listLemmaKeys(entry.lemma).map((key) => ({ key, sense: 0 }));
  }
  return (entry.translations[language] ?? []).flatMap((text, sense) =>
    listSenseKeys(text, language, entry.wordType).map((key) => ({ key, sense })),
  );
}

export function writeTerms(connection: Connection, entries: readonly RankedEntry[]): void {
  const writeTerm = createRowWriter(connection, 'terms');
  const writeInitials = connection.prepare(`
    INSERT INTO term_initials SELECT language, substr(key, 1, 1) AS letter FROM terms
    WHERE language = ? GROUP BY letter ORDER BY count(*) DESC, letter LIMIT ${MAX_INITIAL_COUNT}`);
  for (const language of LANGUAGES) {
    for (const entry of entries) {
      for (const { key, sense, sharedLength } of addSharedLengths(listTerms(entry, language))) {
        writeTerm(language, key, entry.rank, entry.facets, sense, sharedLength, getLetterMask(key));
      }
    }
    writeInitials.run(language);
  }
}

/** Umlauts are expanded after slicing, so that no suffix starts inside `ue`. */
function listSuffixKeys(lemma: string): string[] {
  return Array.from(lemma, (_, start) => lemma.slice(start))
    .slice(1)
    .filter((suffix) => foldText(suffix.charAt(0)) !== '')
    .flatMap(listGermanKeys);
}

export function writeLemmaSuffixes(connection: Connection, entries: readonly RankedEntry[]): void {
  const writeSuffix = createRowWriter(connection, 'lemma_suffixes');
  for (const { lemma, rank, facets } of entries) {
    const suffixes = listSuffixKeys(lemma).map((key) => ({ key }));
    for (const { key, sharedLength } of addSharedLengths(suffixes)) {
      writeSuffix(key, rank, facets, sharedLength);
    }
  }
}
