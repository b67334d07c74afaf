import type { Scenes } from '../scene';

export const favouritesScenes: Scenes = {
  async favourites({ app, capture }) {
    await app.openTab('favourites');
    await capture('favourites-empty');
    await app.openTab('search');
    await app.starEntries([
      'der Hund',
      'gehen',
      'die Geschwindigkeitsbegrenzung',
      'das Mädchen',
      'der Tisch',
    ]);
    await app.openTab('favourites');
    await capture('favourites');
    await app.getButton(app.t('common.removeFavourite', { word: 'Tisch' })).click();
    await capture('favourites-undo');
    const nouns = app.t('common.nounCount', { count: 3 });
    await app
      .getButton(app.t('favourites.quizWithCount', { nouns }))
      .or(app.getButton(app.t('favourites.quiz')))
      .click();
    await capture('quiz-setup-too-few');
  },
};
