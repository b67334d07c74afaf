import { expect, test } from './fixtures';

test('a wide window shows the app in a phone-sized frame', async ({ page }) => {
  await page.setViewportSize({ width: 1280, height: 900 });

  await page.goto('/');

  const frame = page.getByTitle('Wortfarbe').contentFrame();
  await expect(frame.getByRole('searchbox')).toBeVisible();
  expect(await frame.locator('body').evaluate(() => [innerWidth, innerHeight])).toEqual([390, 844]);
});
