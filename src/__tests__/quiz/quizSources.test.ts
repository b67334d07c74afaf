import { CEFR_LEVELS, loadEntrySummaries } from '@wortfarbe/dictionary';
import fc from 'fast-check';
import seedrandom from 'seedrandom';
import { createGuestScope, findEntryId, getDictionary } from '../../../test/testDatabases';
import { setFavourite } from '../../database/favourites';
import { recordLookup } from '../../database/lookups';
import { countSourceNouns, selectQuestionIds, type SourceContext } from '../../quiz/quizSources';
import { QUIZ_LENGTHS } from '../../quiz/types';

const options = { seed: 20270110, numRuns: 40 };
const levels = fc.constantFrom(...CEFR_LEVELS);
const lengths = fc.constantFrom(...QUIZ_LENGTHS);

let context: SourceContext;

beforeEach(async () => {
  context = { scope: await createGuestScope(), dictionary: await getDictionary(), nowMs: 0 };
});

test('a quiz has as many different nouns as its length', async () => {
  await fc.assert(
    fc.asyncProperty(levels, lengths, fc.string(), async (cefr, length, seed) => {
      const questionIds = await selectQuestionIds(
        context,
        { kind: 'cefr', cefr },
        length,
        seedrandom(seed),
      );
      expect([questionIds.length, new Set(questionIds).size]).toEqual([length, length]);
    }),
    options,
  );
});

test('a level quiz asks only askable nouns of that level', async () => {
  await fc.assert(
    fc.asyncProperty(levels, fc.string(), async (cefr, seed) => {
      const questionIds = await selectQuestionIds(
        context,
        { kind: 'cefr', cefr },
        50,
        seedrandom(seed),
      );
      for (const noun of await loadEntrySummaries(context.dictionary, questionIds, 'en')) {
        expect(noun).toMatchObject({
          cefr,
          isPluralOnly: false,
          isArticleless: false,
          quizEligibility: 'always',
        });
      }
    }),
    options,
  );
});

test('favourites count only the nouns that can be asked', async () => {
  for (const lemma of ['Apfel', 'Arschloch', 'Eltern', 'Deutschland', 'gehen']) {
    await setFavourite(context.scope, { entryId: await findEntryId(lemma), isStarred: true }, 0);
  }
  expect(await countSourceNouns(context, { kind: 'favourites' })).toBe(2);
});

test('recent lookups leave out a vulgar noun that is not starred', async () => {
  const appleId = await findEntryId('Apfel');
  await recordLookup(context.scope, appleId);
  await recordLookup(context.scope, await findEntryId('Arschloch'));
  expect(await selectQuestionIds(context, { kind: 'recent' }, 10, Math.random)).toEqual([appleId]);
});

test('the only noun among many favourites is always found', async () => {
  const appleId = await findEntryId('Apfel');
  const verbIds = Array.from({ length: 100 }, (_, index) => 100_001 + index);
  for (const entryId of [appleId, ...verbIds]) {
    await setFavourite(context.scope, { entryId, isStarred: true }, 0);
  }
  await fc.assert(
    fc.asyncProperty(fc.string(), async (seed) => {
      expect(await selectQuestionIds(context, { kind: 'favourites' }, 1, seedrandom(seed))).toEqual(
        [appleId],
      );
    }),
    options,
  );
});
