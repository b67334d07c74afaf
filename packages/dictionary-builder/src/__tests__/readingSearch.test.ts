import { searchEntries, type Language } from '@wortfarbe/dictionary';

import { openBuiltDictionary } from '..';

const database = openBuiltDictionary();
afterAll(() => database.close());

function search(query: string, language: Language = 'de') {
  return searchEntries(database, { query, language, translationLanguage: 'en' });
}

async function findLemmas(query: string, language?: Language): Promise<string[]> {
  return (await search(query, language)).results.map(({ lemma }) => lemma);
}

it.each([
  ['muss', 'müssen'],
  ['hast', 'haben'],
  ['Stunden', 'Stunde'],
  ['Muss', 'Muss'],
  ['reise', 'Reise'],
  ['macht', 'Macht'],
  ['gerösteten', 'rösten'],
  ['erhaltenen', 'erhalten'],
  ['Berlins', 'Berlin'],
  ['km/h', 'Stundenkilometer'],
])('finds for %s the entry %s first', async (query, expectedLemma) => {
  expect((await findLemmas(query))[0]).toBe(expectedLemma);
});

it.each([
  ['Regierungskreisen', ['Regierung', 'Kreis']],
  ['daumengroßes', ['Daumen', 'groß']],
  ['meterhohen', ['Meter', 'hoch']],
  ['gartenfest', ['Garten', 'Fest']],
  ['Nichtbezahlen', ['nicht', 'bezahlen']],
])('splits %s into %j', async (query, expectedLemmas) => {
  expect((await search(query)).compound?.parts.map(({ entry }) => entry.lemma)).toEqual(
    expectedLemmas,
  );
});

it.each([
  ['katzenartige', 'Katze'],
  ['zuckerlos', 'Zucker'],
])('does not list the suffix of %s as a word', async (query, expectedLemma) => {
  expect((await search(query)).compound?.parts).toMatchObject([
    { entry: { lemma: expectedLemma } },
  ]);
});

it.each([
  ['Balkonzehen', 'Balkonzeh', []],
  ['Balkonstudien', 'Balkonstudium', []],
  ['Balkonelfen', 'Balkonelf', ['Elf']],
])(
  'gives %s only the articles of nouns that are spelled like the end of %s',
  async (query, expectedWord, expectedLemmas) => {
    expect((await search(query)).compound).toMatchObject({
      word: expectedWord,
      headHomonyms: expectedLemmas.map((lemma) => ({ lemma })),
    });
  },
);

it('removes no English ending from a word that has an exact match', async () => {
  expect(await findLemmas('building', 'en')).not.toContain('bauen');
});

it('lists the base of an irregular English form after the exact matches', async () => {
  expect((await findLemmas('saw', 'en')).slice(0, 3)).toEqual(['Säge', 'sägen', 'sehen']);
});
