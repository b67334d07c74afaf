import { storeQuiz } from '../../../test/quizFixtures';
import { createGuestScope, findEntryId, getDictionary } from '../../../test/testDatabases';
import { refreshNounProgress } from '../../database/refreshNounProgress';
import { loadStatistics, type Statistics } from '../../quiz/loadStatistics';

const MIDNIGHT_MS = new Date(2027, 0, 10).getTime();

let statistics: Statistics;

beforeAll(async () => {
  const [scope, dictionary] = [await createGuestScope(), await getDictionary()];
  const [appleId, forkId] = [await findEntryId('Apfel'), await findEntryId('Gabel')];
  await storeQuiz(scope, [
    { entryId: appleId, isCorrect: false, answeredAt: MIDNIGHT_MS - 1 },
    { entryId: forkId, isCorrect: false, answeredAt: MIDNIGHT_MS },
  ]);
  await storeQuiz(scope, [
    { entryId: appleId, isCorrect: true, answeredAt: MIDNIGHT_MS + 1000 },
    { entryId: forkId, isCorrect: false, answeredAt: MIDNIGHT_MS + 2000 },
  ]);
  await refreshNounProgress(scope.database, dictionary);
  statistics = await loadStatistics(scope, dictionary, 'en', MIDNIGHT_MS + 3000);
});

test('accuracy is grouped by the article of the noun', () => {
  expect(statistics.byGender).toEqual([
    { gender: 'm', correctCount: 1, answerCount: 2 },
    { gender: 'f', correctCount: 0, answerCount: 2 },
    { gender: 'n', correctCount: 0, answerCount: 0 },
  ]);
});

test('accuracy is grouped by level', () => {
  expect(statistics.byLevel).toEqual([{ level: 'A1', correctCount: 1, answerCount: 4 }]);
});

test('answers are grouped by the local calendar day', () => {
  expect(statistics.byDay.map((day) => day.answerCount)).toEqual([1, 3]);
});

test('a quiz across midnight counts for both days of the streak', () => {
  expect(statistics.streakDayCount).toBe(2);
});

test('the most missed noun comes first', () => {
  expect(statistics.mostMissed).toMatchObject([
    { lemma: 'Gabel', missCount: 2 },
    { lemma: 'Apfel', missCount: 1 },
  ]);
});
