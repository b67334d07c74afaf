import path from 'node:path';

import { z } from 'zod';

import { CONTENT_DIRECTORY, readTsvDirectory, readTsvFile } from '../content/tsv';

it('gives no compound head to a noun that splits only by accident', () => {
  const nonCompounds = readTsvFile(
    path.join(CONTENT_DIRECTORY, 'non-compounds.tsv'),
    z.object({ lemma: z.string() }),
  ).map(({ row }) => row.lemma);
  const nouns = readTsvDirectory(
    path.join(CONTENT_DIRECTORY, 'nouns'),
    z.object({ lemma: z.string(), head: z.string() }),
  ).map(({ row }) => row);
  expect(nonCompounds).toContain('Schokolade');
  expect(nouns.filter(({ lemma, head }) => head !== '' && nonCompounds.includes(lemma))).toEqual(
    [],
  );
});
