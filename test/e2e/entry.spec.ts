import { AppPage } from './AppPage';
import { expect, test } from './fixtures';

test('tapping the Perfekt "ich" cell of gehen speaks "ich bin gegangen"', async ({
  page,
  speech,
}) => {
  const app = new AppPage(page);
  await app.open();
  await app.openEntry('gehen');

  await app.getButton(/^Perfekt, ich: /).click();

  await expect.poll(() => speech.getSpokenTexts()).toEqual(['ich bin gegangen']);
});

test('the table of Tisch has 8 cells, and its genitive singular reads "des Tisches"', async ({
  page,
}) => {
  const app = new AppPage(page);
  await app.open();

  await app.openEntry('der Tisch');

  await expect(app.getButton(/^\w+, (singular|plural): /)).toHaveCount(8);
  await expect(
    app.getButton(/^Genitive, singular: /).getByText('des Tisches', { exact: true }),
  ).toBeVisible();
});

test('an entry opens scrolled to the form that was searched for', async ({ page }) => {
  const app = new AppPage(page);
  await app.open();

  await app.openEntry('gehen', 'ist gegangen');

  await expect(app.getButton('Perfekt, er/sie/es: er ist gegangen')).toBeInViewport({ ratio: 1 });
});

test.describe('at 320 pt in a right-to-left, dark screen', () => {
  test.use({ viewport: { width: 320, height: 640 }, locale: 'ar', colorScheme: 'dark' });

  test('the widest table scrolls to the searched column and keeps its case column', async ({
    page,
  }) => {
    const app = new AppPage(page, 'ar');
    await app.open();

    await app.openEntry('was für ein', 'was für welchen');

    const cell = app.getButton(/: was für welchen$/);
    const caseLabel = page
      .getByText(app.t('grammar.caseAbbreviations.dative'))
      .filter({ visible: true })
      .first();
    await expect(cell).toBeInViewport({ ratio: 0.95 });
    await expect(caseLabel).toBeInViewport({ ratio: 1 });
    expect((await caseLabel.boundingBox())?.x).toBeLessThan((await cell.boundingBox())?.x ?? 0);
  });
});
