import { screen } from '@testing-library/react-native';
import { storeQuiz } from '../../../test/quizFixtures';
import { press } from '../../../test/renderApp';
import { renderWithUserData } from '../../../test/renderWithUserData';
import { findEntryId } from '../../../test/testDatabases';

beforeEach(async () => {
  await renderWithUserData(async (scope) =>
    storeQuiz(scope, [
      { entryId: await findEntryId('Apfel'), isCorrect: true },
      { entryId: await findEntryId('Gabel'), isCorrect: false },
    ]),
  );
  await press('tab', 'Settings');
});

test('accuracy by article is announced with its counts', async () => {
  await press('button', 'Statistics');
  expect(await screen.findByRole('progressbar', { name: 'der, 1 of 1 correct' })).toBeOnTheScreen();
});

test('the most missed nouns can be quizzed', async () => {
  await press('button', 'Statistics');
  await press('button', 'Quiz the most missed');
  expect(await screen.findByRole('heading', { name: 'Gabel' })).toBeOnTheScreen();
});

test('a confirmed reset empties the statistics', async () => {
  await press('button', 'Reset quiz statistics');
  await press('button', 'Reset');
  await screen.findByText('Quiz statistics were reset.');
  await press('button', 'Statistics');
  expect(await screen.findByText('No answers yet')).toBeOnTheScreen();
});

test('a cancelled reset keeps the statistics', async () => {
  await press('button', 'Reset quiz statistics');
  await press('button', 'Cancel');
  await press('button', 'Statistics');
  expect(await screen.findByLabelText('2 answers')).toBeOnTheScreen();
});
