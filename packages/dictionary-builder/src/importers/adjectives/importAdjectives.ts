// Writes adjective candidates for review, most useful first. Lemmas in the content are skipped.
import path from 'node:path';
import { parseArgs } from 'node:util';

import { z } from 'zod';

import { adjectiveRowSchema } from '../../content/adjectiveRows';
import { CONTENT_DIRECTORY, readTsvDirectory, writeTsvFile } from '../../content/tsv';
import { readFrequencies, type Frequencies } from '../sources/frequencies';
import {
  listAttestingSources,
  readAdjectiveSources,
  type AdjectiveSources,
} from './adjectiveSources';
import { estimateAdjectiveZipf } from './estimateZipf';
import { proposeAdjectiveForms } from './proposeForms';

const CANDIDATE_COLUMNS = [
  'lemma',
  'score',
  'zipf',
  'ipa',
  'sources',
  'stem',
  'comparatives',
  'superlatives',
];
const MIN_SOURCE_COUNT = 2;

/** Each dictionary that translates a word adds this much to its Zipf frequency. */
const SCORE_PER_DICTIONARY = 0.2;

const pathOption = { type: 'string' } as const;
const argumentsSchema = z.object({
  wikdict: z.string(),
  morphy: z.string(),
  ding: z.string(),
  frequencies: z.string(),
  output: z.string(),
});

function createCandidate(sources: AdjectiveSources, frequencies: Frequencies, lemma: string) {
  const entries = sources.wikdict.get(lemma) ?? [];
  const { stem, comparatives, superlatives } = proposeAdjectiveForms(lemma);
  const zipf = estimateAdjectiveZipf(frequencies, lemma, stem);
  return {
    lemma,
    score: (zipf + SCORE_PER_DICTIONARY * entries.length).toFixed(2),
    zipf: zipf.toFixed(2),
    ipa: entries.find((entry) => entry.ipa !== null)?.ipa ?? '',
    sources: listAttestingSources(sources, lemma).join('|'),
    stem,
    comparatives: comparatives.join('|'),
    superlatives: superlatives.join('|'),
  };
}

function importAdjectives(): void {
  const options = Object.fromEntries(
    Object.keys(argumentsSchema.shape).map((name) => [name, pathOption]),
  );
  const paths = argumentsSchema.parse(parseArgs({ options }).values);
  const sources = readAdjectiveSources(paths);
  const frequencies = readFrequencies(paths.frequencies);
  const contentRows = readTsvDirectory(
    path.join(CONTENT_DIRECTORY, 'adjectives'),
    adjectiveRowSchema,
  );
  const contentLemmas = new Set(contentRows.map(({ row }) => row.lemma));
  const candidates = [...new Set([...sources.wikdict.keys(), ...sources.morphy])]
    .filter((lemma) => /^\p{Ll}{2,}$/u.test(lemma) && !contentLemmas.has(lemma))
    .filter((lemma) => listAttestingSources(sources, lemma).length >= MIN_SOURCE_COUNT)
    .map((lemma) => createCandidate(sources, frequencies, lemma))
    .sort((left, right) => Number(right.score) - Number(left.score));
  writeTsvFile(paths.output, CANDIDATE_COLUMNS, candidates);
}

importAdjectives();
