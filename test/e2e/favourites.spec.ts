import type { Page } from '@playwright/test';
import { AppPage } from './AppPage';
import { expect, test } from './fixtures';

async function openWithFavourite(page: Page, language: 'en' | 'ar'): Promise<AppPage> {
  const app = new AppPage(page, language);
  await app.open();
  await app.starEntries(['der Hund']);
  await app.openTab('favourites');
  return app;
}

async function swipeRow(app: AppPage, fromX: number, toX: number): Promise<void> {
  await app.getRow('der Hund').hover({ position: { x: fromX, y: 20 } });
  const rowY = ((await app.getRow('der Hund').boundingBox())?.y ?? 0) + 20;
  await app.page.mouse.down();
  await app.page.mouse.move(toX, rowY, { steps: 20 });
  await app.page.mouse.up();
}

test('a favourite survives a reload', async ({ page }) => {
  const app = await openWithFavourite(page, 'en');
  await page.reload();
  await app.openTab('favourites');
  await expect(app.getRow('der Hund')).toBeVisible();
});

test('a tap on a favourite opens its entry', async ({ page }) => {
  const app = await openWithFavourite(page, 'en');
  await app.getRow('der Hund').click();
  await expect(app.getButton('Back')).toBeVisible();
});

test('a swipe to the left removes a favourite', async ({ page }) => {
  await swipeRow(await openWithFavourite(page, 'en'), 280, 40);
  await expect(page.getByText('Star words to collect them here')).toBeVisible();
});

test.describe('in Arabic', () => {
  test.use({ locale: 'ar' });

  test('a swipe to the right removes a favourite', async ({ page }) => {
    const app = await openWithFavourite(page, 'ar');
    await swipeRow(app, 20, 340);
    await expect(page.getByText(app.t('favourites.emptyMessage'))).toBeVisible();
  });
});
