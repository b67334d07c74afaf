import type { Route } from '@playwright/test';
import type { Scenes } from '../scene';

const QUERIES = {
  'search-results': 'haus',
  'search-form': 'ging',
  'search-typo': 'Fahrad',
  'search-compound': 'Balkonblumentopf',
  'search-compound-adjective': 'daumengroßes',
  'search-long-word': 'Geschwindigkeitsbe',
  'search-no-results': 'xqzzy',
};

export const searchScenes: Scenes = {
  async search({ app, capture }) {
    await capture('search-hint');
    for (const [name, query] of Object.entries(QUERIES)) {
      await app.search(query);
      await capture(name);
    }
    await app.search('Apfelbaum');
    await app.page
      .getByRole('checkbox', { name: app.t('search.articleFilter', { article: 'die' }) })
      .click();
    await capture('search-hidden-by-filters');
    await app.getButton(`${app.t('search.wordType')}: ${app.t('search.allTypes')}`).click();
    await capture('search-type-picker');
    await app.getButton(app.t('common.close')).click();
    await app.getButton(app.t('search.languageButton', { language: 'Deutsch' })).click();
    await capture('search-language-picker');
  },

  async 'search-recent'({ app, capture }) {
    for (const headword of ['der Apfel', 'gehen', 'die Eltern']) {
      await app.openEntry(headword);
      await app.goBack();
    }
    await app.search('');
    await capture('search-recent');
  },

  async category({ app, capture }) {
    await app.getButton(app.t('search.categories')).click();
    await capture('categories');
    await app.search('xqzzy');
    await capture('categories-no-match');
    const categoryName = await app.getCategoryName('kitchen');
    await app.search(categoryName);
    await app.getButton(categoryName).click();
    await app.getButton(app.t('common.addFavourite', { word: 'Küche' })).click();
    await capture('category');
  },

  async startup({ app, capture }) {
    const dictionaryRoute = new Promise<Route>(
      (resolve) => void app.page.route('**/*.sqlite', resolve),
    );
    await app.page.reload();
    await app.page.getByText(app.t('common.loading')).waitFor();
    await capture('startup-loading');
    await (await dictionaryRoute).abort();
    await app.getButton(app.t('common.retry')).waitFor();
    await capture('startup-dictionary-error');
  },
};
