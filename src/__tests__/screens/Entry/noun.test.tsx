import { screen } from '@testing-library/react-native';
import { press } from '../../../../test/renderApp';
import { openEntry } from '../../../../test/openEntry';

test('a cell speaks its form with the article', async () => {
  const { speaker } = await openEntry('der Apfel');

  await press('button', 'Dative, plural: den Äpfeln');

  expect(speaker.spokenTexts).toEqual(['den Äpfeln']);
});

test('the form that was searched for is selected', async () => {
  await openEntry('das Haus', 'Häusern');

  expect(screen.getByRole('button', { name: 'Dative, plural: den Häusern' })).toBeSelected();
});

test('a plural-only noun has no singular', async () => {
  await openEntry('die Eltern');

  expect(screen.getByLabelText('Nominative, singular: no such form')).toBeOnTheScreen();
});

test('an adjectival noun also shows its forms after ein', async () => {
  await openEntry('der Beamte');

  expect(
    screen.getByRole('button', { name: 'Nominative, singular: ein Beamter' }),
  ).toBeOnTheScreen();
});

test('the rule note opens the rule', async () => {
  await openEntry('die Wohnung');

  await press('button', /-ung/);

  expect(await screen.findByRole('heading', { name: /-\u2060ung/ })).toBeOnTheScreen();
});

test('a category chip lists the nouns of that category', async () => {
  await openEntry('der Apfel');

  await press('button', /^Fruit/);

  expect(await screen.findByRole('button', { name: /^die Banane, / })).toBeOnTheScreen();
});

test('the rule note of a compound names its last noun', async () => {
  await openEntry('der Kühlschrank');

  expect(
    screen.getByText('A compound noun takes the article of its last noun: der Schrank.'),
  ).toBeOnTheScreen();
});
