import { screen, waitFor } from '@testing-library/react-native';
import { press } from '../../../test/renderApp';
import { renderWithFavourites } from '../../../test/renderWithUserData';

async function openFavourites(lemmas: string[]) {
  await renderWithFavourites(lemmas);
  await press('tab', 'Favourites');
}

async function waitForOrder(expectedLemmas: string[]) {
  await waitFor(() => {
    const stars = screen.getAllByRole('button', { name: /from favourites$/ });
    expect(stars.map((star) => star.props.accessibilityLabel.split(' ')[1])).toEqual(
      expectedLemmas,
    );
  });
}

test('an empty list says how to fill it', async () => {
  await openFavourites([]);
  expect(await screen.findByText('Star words to collect them here')).toBeOnTheScreen();
});

test('the newest favourite comes first', async () => {
  await openFavourites(['Apfel', 'Zeitung', 'Hund']);
  await waitForOrder(['Hund', 'Zeitung', 'Apfel']);
});

test('alphabetical order is German', async () => {
  await openFavourites(['Zeitung', 'Öl', 'gehen', 'Apfel', 'Onkel']);
  await press('radio', 'A–Z');
  await waitForOrder(['Apfel', 'gehen', 'Öl', 'Onkel', 'Zeitung']);
});

test('undo restores a removed favourite at its position', async () => {
  await openFavourites(['Apfel', 'Zeitung', 'Hund']);
  await press('button', 'Remove Zeitung from favourites');
  await waitForOrder(['Hund', 'Apfel']);
  await press('button', 'Undo');
  await waitForOrder(['Hund', 'Zeitung', 'Apfel']);
});

test('"Quiz these" counts only the nouns that can be asked', async () => {
  await openFavourites(['Apfel', 'Eltern', 'gehen']);
  expect(await screen.findByRole('button', { name: 'Quiz these · 1 noun' })).toBeOnTheScreen();
});
