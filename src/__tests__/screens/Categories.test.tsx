import { screen } from '@testing-library/react-native';
import { press, renderApp, typeQuery } from '../../../test/renderApp';

async function openCategories() {
  await renderApp();
  await press('button', 'Nouns by category');
  await screen.findByRole('button', { name: 'Animals' });
}

test('a query narrows the categories', async () => {
  await openCategories();

  typeQuery('KITCHEN');

  expect(screen.getByRole('button', { name: 'Kitchen and cooking' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Animals' })).toBeNull();
});

test('a query without a match says so', async () => {
  await openCategories();

  typeQuery('xqzzy');

  expect(await screen.findByText('No category found')).toBeOnTheScreen();
});

test('a noun is starred from the list of its category', async () => {
  await openCategories();
  await press('button', 'Animals');

  await press('button', 'Add Hund to favourites');
  await press('tab', 'Favourites');

  expect(await screen.findByRole('button', { name: 'Quiz these · 1 noun' })).toBeOnTheScreen();
});
