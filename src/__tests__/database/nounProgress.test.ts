import { storeQuiz } from '../../../test/quizFixtures';
import { createGuestScope, findEntryId, getDictionary } from '../../../test/testDatabases';
import { setFavourite } from '../../database/favourites';
import { countDueNouns, listDueNounIds } from '../../database/nounProgress';
import {
  markProgressStaleAfterUpdate,
  refreshNounProgress,
} from '../../database/refreshNounProgress';
import type { UserScope } from '../../database/userScope';

const MINUTE_MS = 60_000;
const DAY_MS = 86_400_000;
const START_MS = Date.UTC(2027, 0, 10);

let scope: UserScope;

beforeEach(async () => {
  scope = await createGuestScope();
});

async function answerNoun(entryId: number, isCorrect: boolean, answeredAt = START_MS) {
  await storeQuiz(scope, [{ entryId, isCorrect, answeredAt }]);
  await refreshNounProgress(scope.database, await getDictionary());
}

test('a missed noun is due a minute later', async () => {
  await answerNoun(await findEntryId('Apfel'), false);
  expect([
    await countDueNouns(scope, START_MS),
    await countDueNouns(scope, START_MS + MINUTE_MS),
  ]).toEqual([0, 1]);
});

test('a known noun is due after some days', async () => {
  await answerNoun(await findEntryId('Apfel'), true);
  expect([
    await countDueNouns(scope, START_MS + DAY_MS),
    await countDueNouns(scope, START_MS + 7 * DAY_MS),
  ]).toEqual([0, 1]);
});

test('the most overdue noun comes first', async () => {
  const [appleId, dogId] = [await findEntryId('Apfel'), await findEntryId('Hund')];
  await answerNoun(appleId, false, START_MS + DAY_MS);
  await answerNoun(dogId, false, START_MS);
  expect(await listDueNounIds(scope, START_MS + 2 * DAY_MS, 10)).toEqual([dogId, appleId]);
});

test('an older answer that arrives later is replayed in its own order', async () => {
  const appleId = await findEntryId('Apfel');
  await answerNoun(appleId, true, START_MS + DAY_MS);
  await answerNoun(appleId, false, START_MS);
  expect(await countDueNouns(scope, START_MS + DAY_MS + 5 * MINUTE_MS)).toBe(0);
});

test('an id that this dictionary lacks is never due', async () => {
  await answerNoun(999_999, false);
  expect(await countDueNouns(scope, START_MS + DAY_MS)).toBe(0);
});

test('a vulgar noun is due only while it is starred', async () => {
  const entryId = await findEntryId('Arschloch');
  await answerNoun(entryId, false);
  const unstarredCount = await countDueNouns(scope, START_MS + DAY_MS);
  await setFavourite(scope, { entryId, isStarred: true }, START_MS);
  expect([unstarredCount, await countDueNouns(scope, START_MS + DAY_MS)]).toEqual([0, 1]);
});

test('deleting the answers to a noun removes it from the schedule', async () => {
  await answerNoun(await findEntryId('Apfel'), false);
  await scope.database.executeBatch([{ sql: 'DELETE FROM quiz_answers' }]);
  await refreshNounProgress(scope.database, await getDictionary());
  expect(await countDueNouns(scope, START_MS + DAY_MS)).toBe(0);
});

test('a dictionary update rebuilds the same progress from the answers', async () => {
  const dictionary = await getDictionary();
  await answerNoun(await findEntryId('Apfel'), false);
  await answerNoun(await findEntryId('Apfel'), true, START_MS + DAY_MS);
  const expectedRows = await scope.database.query('SELECT * FROM noun_progress');
  await scope.database.executeBatch([{ sql: 'DELETE FROM noun_progress' }]);

  await markProgressStaleAfterUpdate(scope.database, dictionary);
  await refreshNounProgress(scope.database, dictionary);

  expect(await scope.database.query('SELECT * FROM noun_progress')).toEqual(expectedRows);
});

test('of two answers at the same time, the miss is replayed first', async () => {
  const appleId = await findEntryId('Apfel');
  await answerNoun(appleId, true);
  await answerNoun(appleId, false);
  expect(await countDueNouns(scope, START_MS + 5 * MINUTE_MS)).toBe(0);
});

describe('a refresh of two nouns', () => {
  beforeEach(async () => {
    await storeQuiz(scope, [
      { entryId: await findEntryId('Apfel'), isCorrect: false },
      { entryId: await findEntryId('Hund'), isCorrect: true },
    ]);
  });

  afterEach(() => jest.restoreAllMocks());

  test('is not repeated by a call made while it runs', async () => {
    const dictionary = await getDictionary();

    const refreshedCounts = await Promise.all([
      refreshNounProgress(scope.database, dictionary),
      refreshNounProgress(scope.database, dictionary),
    ]);

    expect(refreshedCounts).toEqual([2, 0]);
  });

  test('lets other tasks run when the device is slow', async () => {
    let nowMs = START_MS;
    jest.spyOn(Date, 'now').mockImplementation(() => (nowMs += 10));
    const otherTask = jest.fn();
    setTimeout(otherTask, 0);

    await refreshNounProgress(scope.database, await getDictionary());

    expect(otherTask).toHaveBeenCalledTimes(1);
  });
});
