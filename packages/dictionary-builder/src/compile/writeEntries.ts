import { getLanguageId, removeReflexivePronoun, type Annotations } from '@wortfarbe/dictionary';
import type { Database as Connection } from 'better-sqlite3';

import type { Content } from '../content/readContent';
import { hyphenateLemma } from './hyphenateLemma';
import { createObjectSplitter } from './objectSplitter';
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

export function writeEntries(connection: Connection, entries: readonly RankedEntry[]): void {
  const writeEntry = createRowWriter(connection, 'entries');
  sortAlphabetically(entries).forEach((entry, sortKey) => {
    const { id, rank, facets, lemma, english } = entry;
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
  });
}

export function writeEntryDetails(
  connection: Connection,
  entries: readonly RankedEntry[],
  getAnnotations: (entry: RankedEntry) => Annotations,
): void {
  const writeDetails = createRowWriter(connection, 'entry_details');
  const getTemplateId = createLookupTable(connection, 'object_templates');
  const details = entries.map((entry) => ({ ...entry, annotations: getAnnotations(entry) }));
  const splitObject = createObjectSplitter(
    details.flatMap(({ grammar, annotations }) => [grammar, annotations]),
  );
  const encodeObject = (object: object) => {
    const { template, ownValues } = splitObject(object);
    return [getTemplateId(JSON.stringify(template)), JSON.stringify(ownValues)];
  };
  for (const { id, ipa, grammar, annotations } of details) {
    writeDetails(id, ipa, ...encodeObject(grammar), ...encodeObject(annotations));
  }
}

export function writeTexts(connection: Connection, { texts }: Content): void {
  const writeText = createRowWriter(connection, 'texts');
  const getKeyId = createLookupTable(connection, 'text_keys');
  for (const { row } of texts) {
    writeText(getKeyId(row.key), getLanguageId(row.language), row.text);
  }
}
