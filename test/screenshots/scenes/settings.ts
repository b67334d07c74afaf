import { expect } from '@playwright/test';
import { getDirection } from '../../../src/i18n/languages';
import type { Scenes } from '../scene';

export const settingsScenes: Scenes = {
  async settings({ app, capture }) {
    await app.openTab('settings');
    await capture('settings');
    await app.getRow(app.t('settings.interfaceLanguage')).click();
    await app.page
      .getByRole('radio', { name: getDirection(app.language) === 'rtl' ? 'English' : 'العربية' })
      .click();
    await capture('settings-restart');
    await app.getButton(app.t('common.cancel')).click();
    await app.getButton(app.t('settings.reset.button')).click();
    await capture('settings-reset');
    await app.getButton(app.t('common.cancel')).click();
    await app.getButton(app.t('settings.about.title')).click();
    await capture('about');
    await app.goBack();
    await app.getButton(app.t('rules.title')).click();
    await capture('rules');
    await app.getButton(/-ung\b/).click();
    await capture('rule');
  },

  async 'no-voice'({ app, speech, capture }) {
    await speech.removeVoice();
    await app.open();
    await app.openEntry('der Apfel');

    const playButton = app.getButton(app.t('common.play', { word: 'der Apfel' })).first();
    await expect(playButton).not.toHaveCSS('opacity', '1');
    await playButton.click();
    await capture('no-voice');
  },
};
