import { AppPage } from './AppPage';
import { expect, test } from './fixtures';

let app: AppPage;

test.beforeEach(async ({ page }) => {
  app = new AppPage(page);
  await app.open();
});

test('acceptance 7: three favourites are too few for a quiz', async ({ page }) => {
  await app.starEntries(['der Apfel', 'die Katze', 'das Haus']);
  await app.openTab('favourites');
  await app.getButton(/^Quiz these/).click();

  await expect(page.getByText(/At least 4 nouns are needed/)).toBeVisible();
  await expect(app.getButton('Start')).toBeDisabled();
});

test('acceptance 8: seven correct answers give 7/10 and 70%, and Stats lists the quiz', async ({
  page,
}) => {
  await app.startQuiz();
  await app.playQuiz(7);
  await expect(page.getByText('7/10')).toBeVisible();
  await expect(page.getByText('70%')).toBeVisible();

  await app.getButton('New quiz').click();
  await app.getButton('Statistics').click();
  await expect(page.getByLabel(/^Level A1, 70%, 7 of 10/)).toBeVisible();
});

test('a quiz resumes at the next question after the app was killed', async ({ page }) => {
  await app.startQuiz();
  await app.answerQuestion(1, 10, true);
  await expect(page.getByRole('progressbar', { name: 'Question 2 of 10' })).toBeVisible();
  await page.reload();
  await app.getButton('Continue').click();

  await expect(page.getByLabel('1 of 1 correct')).toBeVisible();
});

test('nothing moves when the answer appears', async ({ page }) => {
  await app.openTab('quiz');
  await page.getByRole('switch', { name: 'Wait after a mistake' }).click();
  await app.startQuiz();
  await expect(app.getButton('der')).toBeEnabled();
  const expectedBox = await app.getButton(/^Play /).boundingBox();
  await app.answerQuestion(1, 10, false);
  await expect(page.getByText('Not quite.')).toBeVisible();

  expect(await app.getButton(/^Play /).boundingBox()).toEqual(expectedBox);
});
