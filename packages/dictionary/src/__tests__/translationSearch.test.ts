import type { Language } from '..';
import { buildFixtureDictionary, createSearch, listLemmas } from './fixtureDictionary';

const search = createSearch(buildFixtureDictionary().database);

describe('a translation search', () => {
  it.each<[Language, string, string]>([
    ['en', 'go', 'gehen'],
    ['en', 'to go', 'gehen'],
    ['en', 'the dog', 'Hund'],
    ['en', 'email', 'E-Mail'],
    ['en', 'train', 'Zug'],
    ['en', 'to train', 'trainieren'],
    ['en', 'bank (of a river)', 'Ufer'],
    ['fr', 'l’eau', 'Wasser'],
    ['fr', 'hopital', 'Krankenhaus'],
    ['ar', 'الكلب', 'Hund'],
    ['ar', 'ألم', 'Schmerz'],
    ['ar', 'الم', 'Schmerz'],
    ['ar', 'الألم', 'Schmerz'],
    ['fa', 'آتشنشان', 'Feuerlöscher'],
    ['fa', 'آتش نشان', 'Feuerlöscher'],
    ['ja', '家', 'Haus'],
    ['zh', '伞', 'Regenschirm'],
  ])('in %s for %s finds %s first', async (language, query, expectedLemma) => {
    expect((await search(query, language)).results[0]?.lemma).toBe(expectedLemma);
  });

  it('puts a main sense before a minor one of a more common word', async () => {
    expect(listLemmas((await search('home', 'en')).results)).toEqual([
      'Heim',
      'Haus',
      'Hausaufgabe',
    ]);
  });

  it('shows the sense that matched', async () => {
    const [result] = (await search('cream', 'en')).results;
    expect(result?.match).toEqual({
      kind: 'translation',
      text: 'ice cream',
      language: 'en',
      range: { start: 4, end: 9 },
    });
  });

  it('shows a minor sense that matched as a substring', async () => {
    expect((await search('hore', 'en')).results[0]?.match).toMatchObject({ text: 'shore' });
  });

  it('does not match a clarifier', async () => {
    expect((await search('river', 'en')).results).toEqual([]);
  });

  it('does not match German definitions', async () => {
    expect((await search('Gebäude')).results).toEqual([]);
  });

  it('appends English matches to those of the chosen language', async () => {
    expect((await search('train', 'fr')).results).toMatchObject([
      { lemma: 'Zug', match: { language: 'fr' } },
      { lemma: 'trainieren', match: { language: 'en' } },
    ]);
  });

  it('marks a row whose translation fell back to English', async () => {
    const { results } = await search('haus', 'de', { translationLanguage: 'fr', limit: 2 });
    expect(results.map(({ translation }) => translation)).toEqual([
      { text: 'maison', language: 'fr' },
      { text: 'homework', language: 'en' },
    ]);
  });
});

describe('an inflected English word', () => {
  it.each([
    ['houses', 'Haus'],
    ['buses', 'Bus'],
    ['gooseberries', 'Stachelbeere'],
    ['the dogs', 'Hund'],
    ['fire extinguishers', 'Feuerlöscher'],
    ['walked', 'gehen'],
    ['writing', 'schreiben'],
    ['shopping', 'einkaufen'],
    ['nicer', 'schön'],
    ['loveliest', 'schön'],
    ['went', 'gehen'],
    ['had breakfast', 'frühstücken'],
    ['better', 'gut'],
  ])('%s finds %s first', async (query, expectedLemma) => {
    expect((await search(query, 'en')).results[0]?.lemma).toBe(expectedLemma);
  });

  it('shows the translation in its dictionary form', async () => {
    expect((await search('bought', 'en')).results[0]?.match).toEqual({
      kind: 'translation',
      text: 'to buy',
      language: 'en',
      range: { start: 3, end: 6 },
    });
  });

  it('finds only the word types that take its ending', async () => {
    expect(listLemmas((await search('trained', 'en')).results)).toEqual(['trainieren']);
  });

  it('reports a match that the filters hide', async () => {
    const { hasHiddenMatches } = await search('went', 'en', { filters: { wordType: 'noun' } });
    expect(hasHiddenMatches).toBe(true);
  });
});

describe('other languages', () => {
  it('offers German when the chosen language finds nothing', async () => {
    expect((await search('Hund', 'fr')).otherLanguageSections).toMatchObject([
      { language: 'de', results: [{ lemma: 'Hund' }] },
    ]);
  });

  it('offers the translation language when German finds nothing', async () => {
    const { otherLanguageSections } = await search('chien', 'de', { translationLanguage: 'fr' });
    expect(otherLanguageSections).toMatchObject([{ language: 'fr', results: [{ lemma: 'Hund' }] }]);
  });

  it('offers nothing when the chosen language has a match', async () => {
    expect((await search('Bank')).otherLanguageSections).toEqual([]);
  });
});
