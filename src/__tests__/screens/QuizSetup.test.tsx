import { fireEvent, screen } from '@testing-library/react-native';
import { storeQuiz } from '../../../test/quizFixtures';
import { press, renderApp } from '../../../test/renderApp';
import { renderWithFavourites, renderWithUserData } from '../../../test/renderWithUserData';
import { findEntryId } from '../../../test/testDatabases';

test('the first source is level A1', async () => {
  await renderApp();
  await press('tab', 'Quiz');
  expect(await screen.findByRole('radio', { name: 'Level, A1' })).toBeChecked();
});

test('the last choice survives a restart', async () => {
  const services = await renderApp();
  await press('tab', 'Quiz');
  await press('radio', /^All nouns/);
  screen.unmount();
  await renderApp(services);
  await press('tab', 'Quiz');
  expect(await screen.findByRole('radio', { name: /^All nouns/ })).toBeChecked();
});

test('a category can be found by typing', async () => {
  await renderApp();
  await press('tab', 'Quiz');
  await press('radio', 'Category');
  fireEvent.changeText(screen.getByRole('searchbox', { name: 'Search categories' }), ' FRUIT');
  await press('radio', /^Fruit/);
  expect(await screen.findByRole('radio', { name: /^Category, Fruit/ })).toBeChecked();
});

test('a small source announces a shorter quiz', async () => {
  await renderWithFavourites(['Apfel', 'Hund', 'Katze', 'Haus', 'Tisch']);
  await press('tab', 'Quiz');
  await press('radio', /^Favourites/);
  expect(await screen.findByText(/this quiz is shorter\. Questions: 5\./)).toBeOnTheScreen();
});

test('a single due noun can be reviewed', async () => {
  await renderWithUserData(async (scope) =>
    storeQuiz(scope, [{ entryId: await findEntryId('Gabel'), isCorrect: false, answeredAt: 1000 }]),
  );
  await press('tab', 'Quiz');
  await press('button', 'Review');
  expect(await screen.findByRole('heading', { name: 'Gabel' })).toBeOnTheScreen();
});
