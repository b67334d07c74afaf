import type { Database } from '@wortfarbe/dictionary';
import { storeQuiz } from '../../../test/quizFixtures';
import { createGuestScope, findEntryId, getDictionary } from '../../../test/testDatabases';
import { countDueNouns } from '../../database/nounProgress';
import { loadActiveQuiz, saveQuizAnswers } from '../../database/quizSessions';
import { refreshNounProgress } from '../../database/refreshNounProgress';

/** Every transaction stops after its last statement, before the commit. */
function interruptWrites(database: Database): Database {
  return {
    ...database,
    executeBatch: (statements) =>
      database.executeBatch([...statements, { sql: 'DELETE FROM missing' }]),
  };
}

function createAnswer(entryId: number) {
  return { entryId, chosen: 'm', isCorrect: true, answeredAt: 1000 } as const;
}

test('an interrupted answer leaves the stored quiz as it was', async () => {
  const scope = await createGuestScope();
  const quiz = await storeQuiz(scope, [createAnswer(1)], [2]);
  const interruptedScope = { ...scope, database: interruptWrites(scope.database) };
  await expect(
    saveQuizAnswers(interruptedScope, { ...quiz, answers: [1, 2].map(createAnswer) }),
  ).rejects.toBeDefined();
  expect(await loadActiveQuiz(scope)).toEqual(quiz);
});

test('the next save stores an answer whose own save failed', async () => {
  const scope = await createGuestScope();
  const quiz = await storeQuiz(scope, [], [1, 2, 3]);
  await saveQuizAnswers(scope, { ...quiz, answers: [1, 2].map(createAnswer) });
  expect((await loadActiveQuiz(scope))?.answers).toHaveLength(2);
});

test('an interrupted schedule refresh is repeated', async () => {
  const [scope, dictionary] = [await createGuestScope(), await getDictionary()];
  await storeQuiz(scope, [createAnswer(await findEntryId('Apfel'))]);
  await expect(
    refreshNounProgress(interruptWrites(scope.database), dictionary),
  ).rejects.toBeDefined();
  await refreshNounProgress(scope.database, dictionary);
  expect(await countDueNouns(scope, Date.UTC(2027, 0, 1))).toBe(1);
});
