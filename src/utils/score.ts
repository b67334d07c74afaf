export interface Score {
  correctCount: number;
  answerCount: number;
}

export function countScore(answers: readonly { isCorrect: boolean }[]): Score {
  return {
    correctCount: answers.filter((answer) => answer.isCorrect).length,
    answerCount: answers.length,
  };
}

export function sumScores(scores: readonly Score[]): Score {
  return {
    correctCount: scores.reduce((sum, score) => sum + score.correctCount, 0),
    answerCount: scores.reduce((sum, score) => sum + score.answerCount, 0),
  };
}

/** Returns correct ÷ answered as a whole percentage, and 0 without answers. */
export function getPercentage({ correctCount, answerCount }: Score): number {
  return answerCount === 0 ? 0 : Math.round((100 * correctCount) / answerCount);
}
