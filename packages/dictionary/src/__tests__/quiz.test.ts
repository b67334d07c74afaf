import fc from 'fast-check';

import {
  countAskableNouns,
  filterAskableNounIds,
  loadQuizNouns,
  sampleQuizNounIds,
  sampleWithoutRepetition,
  type NounSource,
} from '..';
import { ENGLISH, buildFixtureDictionary } from './fixtureDictionary';

const SEEDED = { seed: 20_263, numRuns: 200 };
const IDS = { hund: 5, bear: 6, lake: 25, eltern: 27, deutschland: 28, vulgar: 29, gehen: 100_001 };
const { database } = buildFixtureDictionary();

const randomFunctions = fc
  .infiniteStream(fc.double({ min: 0, max: 1, maxExcluded: true, noNaN: true }))
  .map((stream) => (): number => stream.next().value);

describe('countAskableNouns', () => {
  it.each<[NounSource, number]>([
    [{ kind: 'all' }, 44],
    [{ kind: 'cefr', cefr: 'C1' }, 2],
    [{ kind: 'category', category: 'animals' }, 2],
    [{ kind: 'category', category: 'unknown' }, 0],
  ])('counts %j', async (source, expectedCount) => {
    expect(await countAskableNouns(database, source)).toBe(expectedCount);
  });
});

describe('sampling', () => {
  it('draws distinct askable nouns, as many as requested or as exist', async () => {
    await fc.assert(
      fc.asyncProperty(fc.nat(60), randomFunctions, async (count, random) => {
        const ids = await sampleQuizNounIds(database, { kind: 'all' }, count, random);
        expect(new Set(ids).size).toBe(Math.min(count, 44));
        expect(await filterAskableNounIds(database, ids)).toEqual(ids);
      }),
      SEEDED,
    );
  });

  it('draws only from the source', async () => {
    const ids = await sampleQuizNounIds(
      database,
      { kind: 'category', category: 'animals' },
      10,
      () => 0.9,
    );
    expect(ids).toEqual([IDS.bear, IDS.hund]);
  });

  it('maps the possible random values to each order once', () => {
    const orders = [0.1, 0.5, 0.9].flatMap((first) =>
      [0.25, 0.75].map((second) => {
        const values = [first, second];
        return sampleWithoutRepetition([...'abc'], 3, () => values.shift() ?? 0).join('');
      }),
    );
    expect(orders.sort()).toEqual(['abc', 'acb', 'bac', 'bca', 'cab', 'cba']);
  });
});

describe('filterAskableNounIds', () => {
  const ids = [IDS.vulgar, IDS.eltern, IDS.deutschland, IDS.gehen, 99_999, IDS.hund];

  it('keeps only inoffensive nouns with an article', async () => {
    expect(await filterAskableNounIds(database, ids)).toEqual([IDS.hund]);
  });

  it('also keeps a vulgar noun that is starred', async () => {
    expect(await filterAskableNounIds(database, ids, ids)).toEqual([IDS.vulgar, IDS.hund]);
  });
});

describe('loadQuizNouns', () => {
  it('loads the plural and the meanings of homonyms', async () => {
    expect(await loadQuizNouns(database, [IDS.gehen, IDS.lake], ENGLISH)).toMatchObject([
      {
        lemma: 'See',
        plural: 'Seen',
        homonyms: [{ genders: ['f'], translation: { text: 'sea' } }],
      },
    ]);
  });

  it('replaces the German definition with English', async () => {
    const [noun] = await loadQuizNouns(database, [IDS.hund], {
      ...ENGLISH,
      translationLanguage: 'de',
    });
    expect(noun?.translation).toEqual({ text: 'dog', language: 'en' });
  });
});
