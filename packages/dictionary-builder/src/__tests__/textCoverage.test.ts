import path from 'node:path';

import { LANGUAGES } from '@wortfarbe/dictionary';
import { z } from 'zod';

import { CONTENT_DIRECTORY, readTsvFile } from '../content/tsv';

const TOPICS = ['categories', 'rules', 'pronoun-notes', 'pronoun-usage-notes', 'word-notes'];

function listKeys(language: string, topic: string): string[] {
  const filePath = path.join(CONTENT_DIRECTORY, 'texts', language, `${topic}.tsv`);
  return readTsvFile(filePath, z.object({ key: z.string(), text: z.string() }))
    .map(({ row }) => row.key)
    .sort();
}

describe.each(LANGUAGES.filter((language) => language !== 'en'))('%s', (language) => {
  // A German example needs no German translation.
  const topics = language === 'de' ? TOPICS : [...TOPICS, 'pronoun-examples'];

  it.each(topics)('has every text of %s', (topic) => {
    expect(listKeys(language, topic)).toEqual(listKeys('en', topic));
  });
});
