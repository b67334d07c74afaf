import type { Scenes } from '../scene';

const DAY_MS = 86_400_000;

export const quizScenes: Scenes = {
  async 'quiz-setup'({ app, capture }) {
    await app.openTab('quiz');
    await capture('quiz-setup');
    await app.page.getByRole('radio', { name: app.t('quiz.sources.category') }).click();
    await capture('quiz-category-picker');
    await app.getButton(app.t('common.close')).click();
    await app.getButton(app.t('stats.title')).click();
    await capture('stats-empty');
  },

  async 'quiz-question'({ app, capture }) {
    await app.openTab('quiz');
    await app.page.getByRole('switch', { name: app.t('quiz.setup.waitAfterMistake') }).click();
    await app.startQuiz();
    await capture('quiz-question');
    await app.answerQuestion(1, 10, true);
    await capture('quiz-correct');
    await app.answerQuestion(2, 10, false);
    await capture('quiz-wrong');
    await app.getButton(app.t('quiz.quit.button')).click();
    await capture('quiz-quit');
    await app.page.reload();
    await app.getButton(app.t('quiz.resume.later')).waitFor();
    await capture('quiz-resume');
  },

  async 'quiz-history'({ app, capture }) {
    for (const [dayIndex, correctCount] of [5, 10, 7].entries()) {
      await app.page.clock.setSystemTime(Date.now() + dayIndex * DAY_MS);
      await app.startQuiz();
      await app.playQuiz(correctCount);
      await capture(correctCount === 10 ? 'results-perfect' : 'results');
      await app.getButton(app.t('quiz.results.newQuiz')).click();
    }
    await capture('quiz-setup-due');
    await app.getButton(app.t('stats.title')).click();
    await capture('stats');
    await app.getButton(app.t('stats.quizMostMissed')).scrollIntoViewIfNeeded();
    await capture('stats-most-missed');
  },
};
