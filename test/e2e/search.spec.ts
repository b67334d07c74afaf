import type { Locator } from '@playwright/test';
import { AppPage } from './AppPage';
import { expect, test } from './fixtures';

const BLUE = 'rgb(31, 95, 214)';
const RED = 'rgb(206, 36, 56)';
const GREEN = 'rgb(20, 122, 62)';

let app: AppPage;

function getBadge(headword: string): Locator {
  return app.getRow(headword).getByTestId('article-badge');
}

test.beforeEach(async ({ page }) => {
  app = new AppPage(page);
  await app.open();
});

test('acceptance 1: offline, "Apfel" appears with a blue badge', async ({ context }) => {
  await context.setOffline(true);
  await app.search('Apfel');
  await expect(getBadge('der Apfel')).toHaveCSS('background-color', BLUE);
});

test('acceptance 2: "mude" lists "müde"', async () => {
  await app.search('mude');
  await expect(app.getRow('müde')).toBeVisible();
});

test('acceptance 3: French "maison" shows "das Haus" with a green badge', async ({ page }) => {
  await app.getButton('Search language: Deutsch').click();
  await page.getByRole('radio', { name: 'Français' }).click();
  await app.search('maison');
  await expect(getBadge('das Haus')).toHaveCSS('background-color', GREEN);
});

test('acceptance 4: the filters die and A1 list only feminine A1 nouns', async ({ page }) => {
  await page.getByRole('checkbox', { name: 'Only nouns with die' }).click();
  await app.getButton('Level: All levels').click();
  await page.getByRole('radio', { name: 'A1' }).click();
  await expect(app.getButton('Level: A1')).toBeVisible();

  const rows = page.getByRole('button').filter({ has: page.getByTestId('article-badge') });
  await expect(rows.nth(11)).toBeAttached();
  await expect(
    rows.and(page.getByRole('button', { name: /^(?!(\w+\/)*die[ /].*, noun, .*, A1$)/ })),
  ).toHaveCount(0);
});

test('acceptance 12: the dark theme keeps the article colours', async ({ page }) => {
  await app.openTab('settings');
  await page.getByRole('radio', { name: 'Dark' }).click();
  await app.openTab('search');

  for (const [headword, color] of [
    ['der Apfel', BLUE],
    ['die Katze', RED],
    ['das Haus', GREEN],
  ] as const) {
    await app.search(headword);
    await expect(getBadge(headword)).toHaveCSS('background-color', color);
  }
  await expect(page.getByRole('searchbox').locator('..')).toHaveCSS(
    'background-color',
    'rgb(28, 30, 34)',
  );
});

test('clearing the query focuses the field for the next word', async ({ page }) => {
  await app.search('Apfel');

  await app.getButton('Clear search').click();

  await expect(page.getByRole('searchbox')).toBeFocused();
});
