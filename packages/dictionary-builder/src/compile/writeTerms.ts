import {
  LANGUAGES,
  foldText,
  getLanguageId,
  getLetterMask,
  listGermanKeys,
  listLemmaKeys,
  listSenseKeys,
  type Language,
} from '@wortfarbe/dictionary';
import type { Database as Connection } from 'better-sqlite3';

import type { RankedEntry } from './rankEntries';
import { writeInBatches, type RowWriter } from './rowWriter';
import { createKeyTracker } from './keyTracker';

/** The letters in the first two positions. More than any alphabet has; it bounds the typo lookups in Chinese and Japanese. */
const MAX_INITIAL_COUNT = 80;

/** German is searched by its lemmas, not by its definitions. */
function listKeysBySense(entry: RankedEntry, language: Language): string[][] {
  return language === 'de'
    ? [listLemmaKeys(entry.lemma)]
    : (entry.translations[language] ?? []).map((text) =>
        listSenseKeys(text, language, entry.wordType),
      );
}

function writeEntryTerms(writeTerm: RowWriter, entry: RankedEntry, language: Language): void {
  const languageId = getLanguageId(language);
  const addKey = createKeyTracker();
  listKeysBySense(entry, language).forEach((keys, sense) => {
    for (const key of keys) {
      const sharedLength = addKey(key);
      if (sharedLength !== null) {
        writeTerm(
          languageId,
          key,
          entry.rank,
          entry.facets,
          sense,
          sharedLength,
          getLetterMask(key),
        );
      }
    }
  });
}

export function writeTerms(connection: Connection, entries: readonly RankedEntry[]): void {
  const writeInitials = connection.prepare(`
    INSERT INTO term_initials SELECT language_id, substr(key, position, 1) AS letter
    FROM terms, (SELECT 1 AS position UNION ALL SELECT 2)
    WHERE language_id = ? GROUP BY letter ORDER BY count(*) DESC, letter LIMIT ${MAX_INITIAL_COUNT}`);
  for (const language of LANGUAGES) {
    const translatedEntries = entries.filter(
      ({ translations }) => language === 'de' || language in translations,
    );
    writeInBatches(connection, 'terms', (writeTerm) =>
      translatedEntries.forEach((entry) => writeEntryTerms(writeTerm, entry, language)),
    );
    writeInitials.run(getLanguageId(language));
  }
}

/** Umlauts are expanded after slicing, so that no suffix starts inside `ue`. */
function listSuffixKeys(lemma: string): string[] {
  const text = lemma.replace(/ß/g, 'ss');
  return Array.from(text, (_, start) => text.slice(start))
    .slice(1)
    .filter((suffix) => foldText(suffix.charAt(0)) !== '')
    .flatMap(listGermanKeys);
}

export function writeLemmaSuffixes(connection: Connection, entries: readonly RankedEntry[]): void {
  writeInBatches(connection, 'lemma_suffixes', (writeSuffix) => {
    for (const { lemma, rank, facets } of entries) {
      const addKey = createKeyTracker();
      for (const key of listSuffixKeys(lemma)) {
        const sharedLength = addKey(key);
        // A suffix that starts an earlier one is always found through that one.
        if (sharedLength !== null && sharedLength < key.length) {
          writeSuffix(key, rank, facets, sharedLength);
        }
      }
    }
  });
}
