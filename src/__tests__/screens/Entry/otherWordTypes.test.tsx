import { screen } from '@testing-library/react-native';
import { press, renderApp, typeQuery } from '../../../../test/renderApp';
import { openEntry } from '../../../../test/openEntry';

test('an adjective shows the tables of the chosen degree', async () => {
  await openEntry('gut, adjective', 'gut');

  await press('radio', 'Comparative');

  expect(screen.getByRole('button', { name: 'Dative, masculine: besserem' })).toBeOnTheScreen();
});

test.each([
  ['schwanger', 'adjective', 'This adjective has no comparative or superlative.'],
  ['lila', 'adjective', 'This adjective takes no endings: it is the same in every case.'],
  ['weil', 'conjunction', 'The conjugated verb goes to the end of the clause.'],
  ['in', 'preposition', 'Wohin? · direction · accusative'],
  ['mit', 'preposition', '+ dative'],
  ['gern', 'adverb', 'am liebsten'],
  ['halt', 'particle', 'particle · modal'],
  ['hallo', 'interjection', 'interjection · greeting'],
  ['wohin', 'question word', 'Wohin fährst du?'],
  ['dritte', 'number', 'number · ordinal · 3.'],
])('%s (%s) shows "%s"', async (lemma, wordType, expectedText) => {
  await openEntry(`${lemma}, ${wordType}`, lemma);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('a two-way preposition shows its sentences in the translation language', async () => {
  await renderApp();
  await press('button', /^Translations.*English/);
  await press('radio', 'Français');

  typeQuery('hinter');
  await press('button', /^hinter, preposition, /);

  expect(await screen.findByText('Le vélo est derrière la maison.')).toBeOnTheScreen();
  expect(screen.getByText('Je mets le vélo derrière la maison.')).toBeOnTheScreen();
});

test('a search for a contraction selects it', async () => {
  await openEntry('zu, preposition', 'zur');

  expect(screen.getByRole('button', { name: 'zu der: zur' })).toBeSelected();
});
