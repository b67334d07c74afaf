// Lists the attested verbs that the content lacks, for labelling. It never writes to the content.
import path from 'node:path';

import { CONTENT_DIRECTORY, readTsvDirectory, writeTsvFile } from '../../content/tsv';
import { VERB_COLUMN_NAMES, verbRowSchema } from '../../content/verbRows';
import { parseRequiredOptions } from '../parseRequiredOptions';
import { readFrequencies } from '../sources/frequencies';
import { collectVerbCandidates } from './verbCandidates';
import { createStructureCells } from './verbRecords';
import {
  readDingVerbs,
  readHunspellVerbs,
  readJmdictVerbs,
  readMorphyVerbs,
  readOmwVerbs,
  readThesaurusVerbs,
  readWikdictVerbs,
} from './verbSources';
import type { Attestation } from './verbSources';

const options = parseRequiredOptions([
  'dictd',
  'morphy',
  'omw',
  'ding',
  'hunspell',
  'thesaurus',
  'frequencies',
  'output',
]);

const wordListVerbs: Attestation[] = [
  ...Object.keys(readMorphyVerbs(options.morphy)).map((term) => ({
    term,
    source: 'morphy' as const,
  })),
  ...readHunspellVerbs(options.hunspell),
];
const attestations = [
  ...readWikdictVerbs(options.dictd),
  ...readOmwVerbs(options.omw),
  ...readJmdictVerbs(options.dictd),
  ...wordListVerbs,
  ...readDingVerbs(options.ding),
  ...readThesaurusVerbs(options.thesaurus, new Set(wordListVerbs.map(({ term }) => term))),
];
const existingLemmas = new Set(
  readTsvDirectory(path.join(CONTENT_DIRECTORY, 'verbs'), verbRowSchema).map(
    ({ row }) => row.lemma,
  ),
);
const records = collectVerbCandidates(attestations, readFrequencies(options.frequencies))
  .filter(({ lemma }) => !existingLemmas.has(lemma))
  .sort((left, right) => right.zipf - left.zipf)
  .map(({ lemma, notation, zipf, ipa, sources }) => ({
    lemma,
    notation,
    zipf: zipf.toFixed(2),
    ipa: ipa ?? '',
    origin: [...sources].join('|'),
    ...createStructureCells(notation),
  }));

writeTsvFile(options.output, ['notation', ...VERB_COLUMN_NAMES], records);
console.log(`Wrote ${records.length} candidates to ${options.output}`);
