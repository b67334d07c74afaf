import { storeQuiz } from '../../../test/quizFixtures';
import { createGuestScope } from '../../../test/testDatabases';
import { loadActiveQuiz, resetQuizHistory, saveQuizAnswers } from '../../database/quizSessions';
import { listDayScores, listRecentSessions } from '../../database/statistics';

const correctAnswer = { entryId: 1, isCorrect: true, chosen: 'm', answeredAt: 1000 } as const;

test('an unfinished quiz loads with its answers', async () => {
  const scope = await createGuestScope();
  const quiz = await storeQuiz(scope, [correctAnswer], [2, 3]);
  expect(await loadActiveQuiz(scope)).toEqual(quiz);
});

test('the last answer completes the quiz', async () => {
  const scope = await createGuestScope();
  await storeQuiz(scope, [correctAnswer, { entryId: 2, isCorrect: false }]);
  expect(await listRecentSessions(scope)).toMatchObject([
    { status: 'completed', correctCount: 1, answerCount: 2 },
  ]);
});

test('a new quiz abandons the unfinished one', async () => {
  const scope = await createGuestScope();
  await storeQuiz(scope, [correctAnswer], [2]);
  await storeQuiz(scope, [], [3]);
  expect(await listRecentSessions(scope)).toMatchObject([{ status: 'abandoned', answerCount: 1 }]);
});

test('saving again counts no answer twice', async () => {
  const scope = await createGuestScope();
  await saveQuizAnswers(scope, await storeQuiz(scope, [correctAnswer], [2]));
  expect(await listDayScores(scope)).toMatchObject([{ answerCount: 1 }]);
});

test('a reset leaves tombstones that wait to sync', async () => {
  const scope = await createGuestScope();
  await storeQuiz(scope, [correctAnswer]);
  await resetQuizHistory(scope);
  expect(await scope.database.query('SELECT is_deleted, is_synced FROM quiz_sessions')).toEqual([
    { is_deleted: 1, is_synced: 0 },
  ]);
});

test('a reset keeps the history of another owner', async () => {
  const scope = await createGuestScope();
  const otherScope = { ...scope, ownerId: 'other' };
  await storeQuiz(otherScope, [correctAnswer]);
  await resetQuizHistory(scope);
  expect(await listDayScores(otherScope)).toMatchObject([{ answerCount: 1 }]);
});
