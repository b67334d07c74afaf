import fc from 'fast-check';

import { CEFR_LEVELS, LANGUAGES, foldText, type SearchFilters } from '..';
import { buildFixtureDictionary, createSearch, listLemmas } from './fixtureDictionary';

const SEEDED = { seed: 20_262, numRuns: 300 };
const { database } = buildFixtureDictionary();
const search = createSearch(database);

async function findLemmas(query: string, filters: SearchFilters, limit?: number) {
  return listLemmas((await search(query, 'de', { filters, limit })).results);
}

describe('filters', () => {
  it('combine with AND', async () => {
    expect(await findLemmas('haus', { gender: 'n', cefr: 'A1' })).toEqual(['Haus', 'Krankenhaus']);
  });

  it('apply before the limit', async () => {
    expect(await findLemmas('haus', { wordType: 'verb' }, 1)).toEqual(['hausen']);
  });

  it('accept either gender of a noun that has two', async () => {
    expect(await findLemmas('Joghurt', { gender: 'n' })).toEqual(['Joghurt']);
  });

  it.each([
    ['Eltern', 'f'],
    ['Deutschland', 'n'],
  ] as const)('leave %s out of the gender %s', async (query, gender) => {
    expect(await findLemmas(query, { gender })).toEqual([]);
  });

  it('report hidden matches instead of suggestions', async () => {
    expect(await search('Hund', 'de', { filters: { gender: 'f' } })).toMatchObject({
      results: [],
      suggestions: [],
      hasHiddenMatches: true,
    });
  });

  it('report no hidden matches when all pass', async () => {
    expect((await search('Hund', 'de', { filters: { gender: 'm' } })).hasHiddenMatches).toBe(false);
  });
});

describe('an empty query', () => {
  it('browses the words that pass the filters, most common first', async () => {
    expect(await findLemmas('', { gender: 'f', cefr: 'A1' }, 3)).toEqual([
      'Straße',
      'Wohnung',
      'Bank',
    ]);
  });

  it('finds nothing without a filter', async () => {
    expect(await findLemmas('', {})).toEqual([]);
  });
});

describe('for any query', () => {
  const language = fc.constantFrom(...LANGUAGES);
  const letters = fc.string({ unit: fc.constantFrom(...'aehnrsu'), minLength: 1, maxLength: 3 });

  it('no entry is listed twice', async () => {
    const query = fc.oneof(
      letters,
      fc.string({ maxLength: 100 }),
      fc.string({ unit: 'binary', maxLength: 50 }),
    );
    await fc.assert(
      fc.asyncProperty(query, language, async (text, queryLanguage) => {
        const ids = (await search(text, queryLanguage)).results.map(({ id }) => id);
        expect(ids).toEqual([...new Set(ids)]);
      }),
      SEEDED,
    );
  });

  it('every lemma that contains it is found', async () => {
    const lemmas = listLemmas(await database.query('SELECT lemma FROM entries'));
    await fc.assert(
      fc.asyncProperty(letters, async (text) => {
        const expectedLemmas = lemmas.filter((lemma) => foldText(lemma).includes(text));
        expect(await findLemmas(text, {})).toEqual(expect.arrayContaining(expectedLemmas));
      }),
      SEEDED,
    );
  });

  it('a filter removes exactly the results that fail it, and says so', async () => {
    await fc.assert(
      fc.asyncProperty(letters, fc.constantFrom(...CEFR_LEVELS), async (text, cefr) => {
        const { results } = await search(text, 'en', { translationLanguage: 'en' });
        const filtered = await search(text, 'en', { filters: { cefr } });
        expect(filtered.results).toEqual(results.filter((result) => result.cefr === cefr));
        expect(filtered.hasHiddenMatches || filtered.results.length === results.length).toBe(true);
      }),
      SEEDED,
    );
  });

  it('a search with results takes at most four statements', async () => {
    const filterSets = fc.constantFrom<SearchFilters>({}, { cefr: 'A1' });
    await fc.assert(
      fc.asyncProperty(letters, language, filterSets, async (text, queryLanguage, filters) => {
        const query = jest.fn(database.query) as typeof database.query & jest.Mock;
        const countedSearch = createSearch({ ...database, query });
        const { results } = await countedSearch(text, queryLanguage, { filters });
        fc.pre(results.length > 0);
        expect(query.mock.calls.length).toBeLessThanOrEqual(4);
      }),
      SEEDED,
    );
  });
});
