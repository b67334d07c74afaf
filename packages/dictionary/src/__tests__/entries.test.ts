import { readFileSync, writeFileSync } from 'node:fs';

import { openNodeDatabase } from '@wortfarbe/dictionary-builder';

import {
  listArticleRules,
  listCategories,
  listCategoryNouns,
  listIdsAlphabetically,
  loadArticleRule,
  loadDictionaryVersion,
  loadEntriesOfType,
  loadEntry,
  loadEntrySummaries,
  validateDictionary,
} from '..';
import { ENGLISH, FRENCH, buildFixtureDictionary, listLemmas } from './fixtureDictionary';

const { database, filePath } = buildFixtureDictionary();

// prettier-ignore
const IDS = {
  krankenhaus: 4, bear: 6, bar: 7, apfel: 8, essen: 9, lake: 25, wohnung: 34, hornung: 35,
  rufen: 100_004, sichFreuen: 100_007, gehen: 100_001, dieser: 400_002, in: 410_001,
};

describe('loadEntry', () => {
  it('loads a noun with only the translations that exist', async () => {
    const entry = await loadEntry(database, IDS.apfel, FRENCH);
    expect(entry?.translations).toEqual({ en: ['apple'], fr: ['pomme'] });
    expect(entry).toMatchObject({
      lemma: 'Apfel',
      genders: ['m'],
      cefr: 'A1',
      ipa: 'ˈapfl̩',
      grammar: { plurals: ['Äpfel'] },
      categories: [{ slug: 'food', name: { text: 'Nourriture', language: 'fr' } }],
      examples: [
        {
          german: 'Ich esse einen *Apfel*.',
          translation: { text: 'Je mange une pomme.', language: 'fr' },
        },
      ],
    });
  });

  it.each([
    [IDS.wohnung, { slug: 'ending-ung', ending: 'ung', isException: false }],
    [IDS.hornung, { slug: 'ending-ung', ending: 'ung', isException: true }],
    [IDS.krankenhaus, { slug: 'compound', ending: 'haus', isException: false }],
  ])('gives noun %d its article rule', async (id, expectedRule) => {
    expect((await loadEntry(database, id, ENGLISH))?.rule).toMatchObject(expectedRule);
  });

  it('lists homonyms', async () => {
    expect((await loadEntry(database, IDS.lake, ENGLISH))?.homonyms).toMatchObject([
      { genders: ['f'], translation: { text: 'sea' } },
    ]);
  });

  it('lists the separable verbs of a base verb', async () => {
    expect((await loadEntry(database, IDS.rufen, ENGLISH))?.separableVerbs).toMatchObject([
      { lemma: 'anrufen' },
    ]);
  });

  it('gives a pronoun its cell examples, notes and relatives', async () => {
    expect(await loadEntry(database, IDS.dieser, ENGLISH)).toMatchObject({
      cellExamples: {
        'dative.masculine': {
          german: 'Ich helfe *diesem* Mann.',
          translation: { text: 'I am helping this man.' },
        },
      },
      kindNotes: { usage: { text: 'Points to something.' }, mistake: { text: 'Match the case.' } },
      declinesAlike: [{ lemma: 'jener' }],
    });
  });

  it('gives an example its English where the language has no translation', async () => {
    const entry = await loadEntry(database, IDS.apfel, { ...ENGLISH, translationLanguage: 'uz' });
    expect(entry?.examples[0]?.translation).toEqual({
      text: 'I am eating an apple.',
      language: 'en',
    });
  });

  it('translates the two-way examples of a preposition, with English as the fallback', async () => {
    const entry = await loadEntry(database, IDS.in, { ...ENGLISH, translationLanguage: 'fr' });
    expect(entry?.twoWayExamples).toEqual([
      {
        use: 'location',
        german: 'Die Kinder sind *in der* Schule.',
        translation: { text: 'Les enfants sont à l’école.', language: 'fr' },
      },
      {
        use: 'direction',
        german: 'Die Kinder gehen *in die* Schule.',
        translation: { text: 'The children go to school.', language: 'en' },
      },
    ]);
  });

  it('marks a note that fell back to English', async () => {
    expect((await loadEntry(database, IDS.in, FRENCH))?.note).toEqual({
      text: '[in] takes the dative for a location.',
      language: 'en',
    });
  });

  it('resolves to null for an unknown id', async () => {
    expect(await loadEntry(database, 99_999, ENGLISH)).toBeNull();
  });
});

describe('loadEntrySummaries', () => {
  it('keeps the order of the ids and leaves out unknown ones', async () => {
    const summaries = await loadEntrySummaries(database, [IDS.gehen, 99_999, IDS.apfel], 'en');
    expect(listLemmas(summaries)).toEqual(['gehen', 'Apfel']);
  });

  it('takes more ids than a statement has parameters', async () => {
    const ids = Array.from({ length: 5000 }, (_, index) => index + 1);
    expect(await loadEntrySummaries(database, ids, 'en')).toHaveLength(47);
  });

  it('follows German alphabetical order when given sorted ids', async () => {
    const ids = await listIdsAlphabetically(
      database,
      [IDS.gehen, IDS.sichFreuen, IDS.essen, IDS.bear, IDS.bar],
      5,
    );
    const summaries = await loadEntrySummaries(database, ids, 'en');
    expect(listLemmas(summaries)).toEqual(['Bar', 'Bär', 'Essen', 'sich freuen', 'gehen']);
  });
});

describe('lists', () => {
  it('loads the entries of a word type with their grammar', async () => {
    const pronouns = await loadEntriesOfType(database, 'pronoun', 'en');
    expect(pronouns.map(({ grammar }) => grammar.kind)).toEqual([
      'personal',
      'demonstrative',
      'demonstrative',
    ]);
  });

  it('lists categories with icon, name and count', async () => {
    expect((await listCategories(database, 'fr'))[0]).toEqual({
      slug: 'animals',
      icon: 'paw-print',
      name: { text: 'Animals', language: 'en' },
      askableNounCount: 2,
    });
  });

  it('lists the nouns of a category by level', async () => {
    expect(listLemmas(await listCategoryNouns(database, 'animals', 'en'))).toEqual(['Hund', 'Bär']);
  });

  it('counts how reliable each rule is', async () => {
    expect(await listArticleRules(database, 'fr')).toMatchObject([
      { slug: 'ending-ung', nounCount: 2, exceptionCount: 1, explanation: { language: 'fr' } },
      { slug: 'compound', nounCount: 3, exceptionCount: 0, explanation: { language: 'en' } },
    ]);
  });

  it('loads the examples and exceptions of a rule', async () => {
    expect(await loadArticleRule(database, 'ending-ung', ENGLISH)).toMatchObject({
      examples: [{ lemma: 'Wohnung' }],
      exceptions: [{ lemma: 'Hornung' }],
    });
  });

  it('resolves to null for an unknown rule', async () => {
    expect(await loadArticleRule(database, 'unknown', ENGLISH)).toBeNull();
  });
});

describe('validateDictionary', () => {
  async function validateBytes(bytes: Uint8Array): Promise<void> {
    writeFileSync(`${filePath}.copy`, bytes);
    const copy = openNodeDatabase(`${filePath}.copy`, { readOnly: true });
    await validateDictionary(copy).finally(() => copy.close());
  }

  it('accepts a complete file', async () => {
    await expect(validateBytes(readFileSync(filePath))).resolves.toBeUndefined();
  });

  it.each([100, 4096, 20_000])('rejects a file that lacks its last %d bytes', async (byteCount) => {
    await expect(
      validateBytes(readFileSync(filePath).subarray(0, -byteCount)),
    ).rejects.toMatchObject({ message: expect.stringMatching(/malformed|format/) });
  });

  it('rejects an empty file', async () => {
    await expect(validateBytes(new Uint8Array())).rejects.toMatchObject({
      message: 'no such table: trailer',
    });
  });

  it('reads the version', async () => {
    expect(await loadDictionaryVersion(database)).toBe('fixture');
  });
});
