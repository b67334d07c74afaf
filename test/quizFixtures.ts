import { randomUUID } from 'node:crypto';
import { insertQuiz, saveQuizAnswers } from '../src/database/quizSessions';
import type { UserScope } from '../src/database/userScope';
import type { Quiz, QuizAnswer } from '../src/quiz/types';

type AnswerFields = Pick<QuizAnswer, 'entryId' | 'isCorrect'> & Partial<QuizAnswer>;

/** Stores a quiz with `answers`. It stays active if `openIds` lists further questions. */
export async function storeQuiz(
  scope: UserScope,
  answers: AnswerFields[],
  openIds: number[] = [],
): Promise<Quiz> {
  const startedAt = answers[0]?.answeredAt ?? Date.now();
  const quiz: Quiz = {
    id: randomUUID(),
    source: 'all',
    sourceValue: null,
    startedAt,
    questionIds: [...answers.map((answer) => answer.entryId), ...openIds],
    answers: answers.map((answer) => ({ chosen: 'm', answeredAt: startedAt, ...answer })),
  };
  await insertQuiz(scope, quiz);
  await saveQuizAnswers(scope, quiz);
  return quiz;
}
