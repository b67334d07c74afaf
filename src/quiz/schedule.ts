import { createEmptyCard, fsrs, Rating } from 'ts-fsrs';
import type { QuizAnswer } from './types';

// With one learning step, a missed noun is due a minute later and a known one after days.
// Fuzz stays off, so that every device derives the same schedule from the same answers.
const scheduler = fsrs({ learning_steps: ['1m'], relearning_steps: ['1m'], enable_fuzz: false });

/** Replays the answers to one noun, oldest first, and returns when it is due. */
export function computeDueAt(
  answers: readonly Pick<QuizAnswer, 'isCorrect' | 'answeredAt'>[],
): number {
  let card = createEmptyCard(answers[0]?.answeredAt);
  for (const { isCorrect, answeredAt } of answers) {
    card = scheduler.next(card, answeredAt, isCorrect ? Rating.Good : Rating.Again).card;
  }
  return card.due.getTime();
}
