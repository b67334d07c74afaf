import type { Locator } from '@playwright/test';
import { AppPage } from './AppPage';
import { expect, test } from './fixtures';

async function getLeftEdge(locator: Locator): Promise<number> {
  return (await locator.boundingBox())?.x ?? NaN;
}

test('acceptance 11: Arabic mirrors the tabs, and German stays left-to-right', async ({ page }) => {
  const englishApp = new AppPage(page);
  await englishApp.open();
  await englishApp.openTab('settings');
  await englishApp.getRow('App language').click();
  await page.getByRole('radio', { name: 'العربية' }).click();
  await Promise.all([page.waitForEvent('load'), englishApp.getButton('Restart').click()]);

  const app = new AppPage(page, 'ar');
  const getTab = (name: 'search' | 'settings') =>
    page.getByRole('tab', { name: app.t(`common.tabs.${name}`) });
  expect(await getLeftEdge(getTab('search'))).toBeGreaterThan(
    await getLeftEdge(getTab('settings')),
  );

  await app.openEntry('der Apfel');
  const headword = page.getByRole('heading', { name: 'der Apfel' });
  const articleBox = await headword.getByText('der', { exact: true }).boundingBox();
  const headwordEnd = await headword.evaluate((element) => {
    const range = document.createRange();
    range.selectNodeContents(element);
    return range.getBoundingClientRect().right;
  });
  expect((articleBox?.x ?? NaN) + (articleBox?.width ?? NaN)).toBeLessThan(headwordEnd - 50);
});
