import { findSupportedLanguage } from '../../src/i18n/languages';
import { AppPage } from '../e2e/AppPage';
import { expect, test } from '../e2e/fixtures';
import { findControlDefects, findTextDefects } from './auditPage';
import { scenes } from './scenes';

/** Longer than the search debounce plus any transition. */
const SETTLE_DELAY_MS = 500;

for (const [sceneName, playScene] of Object.entries(scenes)) {
  test(sceneName, async ({ page, speech, locale }, { project }) => {
    test.slow();
    const app = new AppPage(page, findSupportedLanguage([locale ?? 'en']));
    await app.open();
    await playScene({
      app,
      speech,
      capture: async (name) => {
        await page.waitForTimeout(SETTLE_DELAY_MS);
        await page.screenshot({ path: `screenshots/${project.name}/${name}.png` });
        const defects = [...(await findControlDefects(page)), ...(await findTextDefects(page))];
        expect.soft(defects, `defects in ${name}`).toEqual([]);
      },
    });
  });
}
