import { routeToDamagedDictionary } from '../routeToDamagedDictionary';
import type { Scenes } from '../scene';

export const failureScenes: Scenes = {
  async 'full-disk'({ app, capture }) {
    await app.openEntry('der Apfel');
    const starButton = app.getButton(app.t('common.addFavourite', { word: 'Apfel' }));
    await starButton.waitFor();
    await app.page.evaluate(() => {
      Storage.prototype.setItem = () => {
        throw new DOMException('storage is full', 'QuotaExceededError');
      };
    });
    await starButton.click();
    await capture('save-error');
  },

  async 'damaged-user-database'({ app, capture }) {
    await app.page.evaluate(() => localStorage.setItem('kvvfs-local-1', 'FFFF'));
    await app.page.reload();
    await app.getButton(app.t('common.retry')).waitFor();
    await capture('startup-user-data-error');
  },

  async 'damaged-entries'({ app, capture }) {
    await routeToDamagedDictionary(app.page, { missingLemma: 'Apfel', unreadableLemma: 'Hund' });
    await app.open();
    await app.openEntry('der Apfel');
    await app.page.getByText(app.t('entry.missing.title')).waitFor();
    await capture('entry-missing');
    await app.getButton(app.t('common.back')).last().click();
    await app.openEntry('der Hund');
    await app.getButton(app.t('common.retry')).waitFor();
    await capture('entry-load-error');
  },

  async 'render-error'({ app, capture }) {
    await app.page.evaluate(() => {
      Number.prototype.toLocaleString = () => {
        throw new RangeError('formatting failed');
      };
    });
    await app.openTab('settings');
    await app.getButton(app.t('common.retry')).waitFor();
    await capture('render-error');
  },
};
