import path from 'node:path';

import { LANGUAGES, textKeys } from '@wortfarbe/dictionary';
import { TWO_WAY_USES } from '@wortfarbe/german-grammar';
import { z } from 'zod';

import { prepositionRowSchema } from '../content/prepositionRows';
import { CONTENT_DIRECTORY, readTsvDirectory, readTsvFile } from '../content/tsv';

const TOPICS = [
  'categories',
  'rules',
  'pronoun-notes',
  'pronoun-usage-notes',
  'usage-notes',
  'word-notes',
];

const TRANSLATED_LANGUAGES = LANGUAGES.filter((language) => language !== 'en');

function readTexts(language: string, topic: string): { key: string; text: string }[] {
  const filePath = path.join(CONTENT_DIRECTORY, 'texts', language, `${topic}.tsv`);
  return readTsvFile(filePath, z.object({ key: z.string(), text: z.string() })).map(
    ({ row }) => row,
  );
}

function listKeys(language: string, topic: string): string[] {
  return readTexts(language, topic)
    .map(({ key }) => key)
    .sort();
}

/** The bracketed German of each text by key, sorted, because word order differs by language. */
function extractBracketedGerman(language: string, topic: string): Record<string, string[]> {
  return Object.fromEntries(
    readTexts(language, topic).map(({ key, text }) => [key, (text.match(/\[.*?\]/g) ?? []).sort()]),
  );
}

describe.each(TRANSLATED_LANGUAGES)('%s', (language) => {
  // A German example needs no German translation.
  const topics = language === 'de' ? TOPICS : [...TOPICS, 'pronoun-examples'];

  it.each(topics)('has every text of %s', (topic) => {
    expect(listKeys(language, topic)).toEqual(listKeys('en', topic));
  });

  it('keeps the bracketed German of usage-notes', () => {
    expect(extractBracketedGerman(language, 'usage-notes')).toEqual(
      extractBracketedGerman('en', 'usage-notes'),
    );
  });
});

describe('two-way preposition examples', () => {
  const expectedKeys = readTsvDirectory(
    path.join(CONTENT_DIRECTORY, 'prepositions'),
    prepositionRowSchema,
  )
    .filter(({ row }) => row.grammar.twoWay !== null)
    .flatMap(({ row }) => TWO_WAY_USES.map((use) => textKeys.twoWayExample(row.id, use)))
    .sort();

  it.each(TRANSLATED_LANGUAGES.filter((language) => language !== 'de'))(
    'are all translated into %s',
    (language) => {
      expect(listKeys(language, 'preposition-examples')).toEqual(expectedKeys);
    },
  );
});
