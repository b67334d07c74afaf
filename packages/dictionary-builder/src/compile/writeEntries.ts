import { removeReflexivePronoun, type Annotations } from '@wortfarbe/dictionary';
import type { Database as Connection } from 'better-sqlite3';

import type { Content } from '../content/readContent';
import { hyphenateLemma } from './hyphenateLemma';
import type { RankedEntry } from './rankEntries';
import { createLookupTable, createRowWriter } from './rowWriter';

/** A reflexive verb is filed under its infinitive, as in a printed dictionary. */
function sortAlphabetically(entries: readonly RankedEntry[]): RankedEntry[] {
  const collator = new Intl.Collator('de');
  return entries
    .map((entry) => ({ entry, headword: removeReflexivePronoun(entry.lemma) }))
    .sort((left, right) => collator.compare(left.headword, right.headword))
    .map(({ entry }) => entry);
}

export function writeEntries(
  connection: Connection,
  entries: readonly RankedEntry[],
  getAnnotations: (entry: RankedEntry) => Annotations,
): void {
  const writeEntry = createRowWriter(connection, 'entries');
  const writeDetails = createRowWriter(connection, 'entry_details');
  const getFieldsId = createLookupTable(connection, 'grammar_fields');
  sortAlphabetically(entries).forEach((entry, sortKey) => {
    const { id, rank, facets, lemma, ipa, grammar, english } = entry;
    const genders = entry.wordType === 'noun' ? entry.grammar.genders.join('') : '';
    writeEntry(
      id,
      rank,
      facets,
      lemma,
      genders,
      sortKey,
      english[0] ?? null,
      hyphenateLemma(lemma),
    );
    const fieldsId = getFieldsId(JSON.stringify(Object.keys(grammar)));
    writeDetails(
      id,
      ipa,
      fieldsId,
      JSON.stringify(Object.values(grammar)),
      JSON.stringify(getAnnotations(entry)),
    );
  });
}

export function writeTexts(connection: Connection, { texts }: Content): void {
  const writeText = createRowWriter(connection, 'texts');
  for (const { row } of texts) {
    writeText(row.key, row.language, row.text);
  }
}
