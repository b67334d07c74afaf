// Compares the principal parts of a seeded sample of verbs with three sources, and prints the
// verbs that need review, then the totals.
import { createHash } from 'node:crypto';
import path from 'node:path';

import { z } from 'zod';

import { CONTENT_DIRECTORY, readTsvDirectory } from '../../content/tsv';
import { verbRowSchema } from '../../content/verbRows';
import { parseRequiredOptions } from '../parseRequiredOptions';
import { comparePrincipalParts } from './comparePrincipalParts';
import { createDingLookup, createHunspellLookup, createMorphyLookup } from './referenceForms';

const options = parseRequiredOptions(['morphy', 'ding', 'hunspell', 'seed', 'size']);
const sampleSize = z.coerce.number().int().positive().parse(options.size);
const lookups = [
  createMorphyLookup(options.morphy),
  createDingLookup(options.ding),
  createHunspellLookup(options.hunspell),
];

const sample = readTsvDirectory(path.join(CONTENT_DIRECTORY, 'verbs'), verbRowSchema)
  .map(({ row }) => ({
    row,
    sortKey: createHash('sha256').update(`${options.seed}:${row.id}`).digest('hex'),
  }))
  .sort((left, right) => left.sortKey.localeCompare(right.sortKey))
  .slice(0, sampleSize);

const countByResult = { agrees: 0, disagrees: 0, uncovered: 0 };
for (const { row } of sample) {
  const { result, contentForms, conflictingForms } = comparePrincipalParts(row.grammar, lookups);
  countByResult[result]++;
  if (result !== 'agrees') {
    const forms = Object.values(contentForms).map((variants) => variants.join('|'));
    console.log(
      [result, row.id, row.lemma, forms.join(' '), conflictingForms.join(' ')].join('\t'),
    );
  }
}
console.log(JSON.stringify(countByResult));
