// Compares a seeded sample of content/nouns with Morphy and Ding and prints each disagreement.
import { createHash } from 'node:crypto';
import path from 'node:path';

import { nounRowSchema, type NounRow } from '../../content/nounRows';
import { CONTENT_DIRECTORY, readTsvDirectory } from '../../content/tsv';
import { collectDingNouns, readDingLines, type DingNoun } from '../sources/ding';
import { readMorphyNouns, type MorphyNoun } from '../sources/morphyNouns';
import { parseRequiredOptions } from '../parseRequiredOptions';

const FIELDS = ['genders', 'plurals', 'genitives'] as const;
type Field = (typeof FIELDS)[number];

function sampleRows(rows: NounRow[], seed: string, size: number): NounRow[] {
  return rows
    .map((row) => ({ row, hash: createHash('sha256').update(`${seed}:${row.id}`).digest('hex') }))
    .sort((left, right) => left.hash.localeCompare(right.hash))
    .slice(0, size)
    .map(({ row }) => row);
}

function listReferenceValues(field: Field, morphy?: MorphyNoun, ding?: DingNoun): string[] {
  const values = {
    genders: [morphy?.gender, ...(ding?.genders ?? [])],
    plurals: [morphy?.plural, ...(ding?.plurals ?? [])],
    genitives: [morphy?.genitive],
  }[field];
  return [...new Set(values)].filter((value) => value !== undefined);
}

/** The first gender and plural must match. Morphy has one genitive, so any variant may. */
function isConfirmed(field: Field, values: string[], referenceValues: string[]): boolean {
  const comparedValues = field === 'genitives' ? values : values.slice(0, 1);
  return comparedValues.some((value) => referenceValues.includes(value));
}

function measureNouns(): void {
  const options = parseRequiredOptions(['morphy', 'ding', 'seed', 'size']);
  const morphy = readMorphyNouns(options.morphy);
  const ding = collectDingNouns(readDingLines(options.ding));
  const rows = readTsvDirectory(path.join(CONTENT_DIRECTORY, 'nouns'), nounRowSchema);
  const sample = sampleRows(
    rows.map(({ row }) => row),
    options.seed,
    Number(options.size),
  );
  for (const field of FIELDS) {
    let comparedCount = 0;
    let confirmedCount = 0;
    for (const { lemma, origin, grammar } of sample) {
      const morphyNoun = origin.includes('morphy') ? undefined : morphy.get(lemma);
      const referenceValues = listReferenceValues(field, morphyNoun, ding.get(lemma));
      const values = grammar[field];
      if (values.length === 0 || referenceValues.length === 0) continue;
      comparedCount++;
      if (isConfirmed(field, values, referenceValues)) confirmedCount++;
      else console.log([field, lemma, values.join('|'), referenceValues.join('|')].join('\t'));
    }
    const percentage = ((100 * confirmedCount) / comparedCount).toFixed(2);
    console.log(`${field}: ${confirmedCount} of ${comparedCount} agree (${percentage}%)`);
  }
}

measureNouns();
