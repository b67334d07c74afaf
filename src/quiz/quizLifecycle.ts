import { loadQuizNouns, type DisplayLanguages, type QuizNoun } from '@wortfarbe/dictionary';
import { v4 as createUuid } from 'uuid';
import { insertQuiz, saveQuizAnswers } from '../database/quizSessions';
import { selectQuestionIds, type SourceContext } from './quizSources';
import type { Quiz, QuizSource } from './types';

export interface QuizContext extends SourceContext {
  languages: DisplayLanguages;
}

export interface LoadedQuiz {
  quiz: Quiz;
  nouns: QuizNoun[];
}

function getSourceValue(source: QuizSource): string | null {
  if (source.kind === 'cefr') {
    return source.cefr;
  }
  return source.kind === 'category' ? source.category : null;
}

/** Samples and stores a new quiz. Returns null if `source` has no noun. */
export async function createQuiz(
  context: QuizContext,
  source: QuizSource,
  length: number,
): Promise<LoadedQuiz | null> {
  const sampledIds = await selectQuestionIds(context, source, length, Math.random);
  const nouns = await loadQuizNouns(context.dictionary, sampledIds, context.languages);
  if (nouns.length === 0) {
    return null;
  }
  const quiz: Quiz = {
    id: createUuid(),
    source: source.kind,
    sourceValue: getSourceValue(source),
    startedAt: context.nowMs,
    questionIds: nouns.map((noun) => noun.id),
    answers: [],
  };
  await insertQuiz(context.scope, quiz);
  return { quiz, nouns };
}

/** Loads a stored quiz, less the open questions that an updated dictionary can no longer ask. */
export async function resumeQuiz(context: QuizContext, storedQuiz: Quiz): Promise<LoadedQuiz> {
  const nouns = await loadQuizNouns(context.dictionary, storedQuiz.questionIds, context.languages);
  const askableIds = nouns
    .filter((noun) => noun.quizEligibility !== 'never')
    .map((noun) => noun.id);
  const questionIds = storedQuiz.questionIds.filter(
    (id, index) => index < storedQuiz.answers.length || askableIds.includes(id),
  );
  const quiz = { ...storedQuiz, questionIds };
  await saveQuizAnswers(context.scope, quiz);
  return { quiz, nouns };
}
