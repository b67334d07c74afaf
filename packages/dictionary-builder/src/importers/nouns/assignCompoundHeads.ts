// Fills the empty `head` cells of content/nouns. A cell that has a value is kept.
// content/non-compounds.tsv lists the nouns that only look like compounds.
import path from 'node:path';

import { NOUN_COLUMN_NAMES, nounRowSchema } from '../../content/nounRows';
import { CONTENT_DIRECTORY, listTsvFiles, readTsvRecords, writeTsvShards } from '../../content/tsv';
import { findCompoundHead } from './compoundHeads';
import { groupByKey } from './nounSources';

const OTHER_MODIFIER_DIRECTORIES = ['verbs', 'adjectives', 'adverbs', 'numbers', 'prepositions'];

function readRecords(directoryName: string) {
  return listTsvFiles(path.join(CONTENT_DIRECTORY, directoryName))
    .flatMap(readTsvRecords)
    .map(({ row }) => row);
}

function assignCompoundHeads(): void {
  const rows = readRecords('nouns').map((record) => ({
    record,
    noun: nounRowSchema.parse(record).grammar,
  }));
  const nouns = rows.map(({ noun }) => noun);
  const modifiers = [
    ...nouns.flatMap((noun) => [noun.lemma, ...noun.plurals]),
    ...OTHER_MODIFIER_DIRECTORIES.flatMap(readRecords).map((record) => record.lemma ?? ''),
  ];
  const lexicon = {
    nounsByLemma: groupByKey(nouns, (noun) => noun.lemma),
    modifiers: new Set(modifiers.map((word) => word.toLowerCase().replace(/^sich /, ''))),
  };
  const nonCompounds = new Set(
    readTsvRecords(path.join(CONTENT_DIRECTORY, 'non-compounds.tsv')).map(({ row }) => row.lemma),
  );
  const records = rows.map(({ record, noun }) =>
    record.head || nonCompounds.has(noun.lemma)
      ? record
      : { ...record, head: findCompoundHead(noun, lexicon) ?? '' },
  );
  writeTsvShards(path.join(CONTENT_DIRECTORY, 'nouns'), NOUN_COLUMN_NAMES, records);
}

assignCompoundHeads();
