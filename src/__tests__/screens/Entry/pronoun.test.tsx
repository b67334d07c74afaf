import { screen } from '@testing-library/react-native';
import { press } from '../../../../test/renderApp';
import { openEntry } from '../../../../test/openEntry';

test('a search for "ihm" selects the dative of er and shows its example', async () => {
  await openEntry('er', 'ihm');

  expect(screen.getByRole('button', { name: 'Dative: ihm' })).toBeSelected();
  expect(screen.getByText('Das Buch gehört ihm.')).toBeOnTheScreen();
});

test('tapping a cell speaks it and shows its case, example and translation', async () => {
  const { speaker } = await openEntry('dieser');

  await press('button', 'Dative, masculine: diesem');

  expect(speaker.spokenTexts).toEqual(['diesem']);
  expect(screen.getByText('Dative · masculine · Wem?')).toBeOnTheScreen();
  expect(screen.getByText('Ich helfe diesem Mann.')).toBeOnTheScreen();
  expect(screen.getByText('I am helping this man.')).toBeOnTheScreen();
});

test('the example keeps the capital letter at the start of a sentence', async () => {
  await openEntry('dieser');

  expect(screen.getByText('Dieser Zug fährt nach Bonn.')).toBeOnTheScreen();
});

test('a possessive switches to the same cell of its standalone table', async () => {
  await openEntry('mein');

  await press('radio', 'Standing alone');

  expect(screen.getByRole('button', { name: 'Nominative, masculine: meiner' })).toBeSelected();
});

test('a form that does not exist is a dash that cannot be played', async () => {
  await openEntry('man');

  expect(screen.getByLabelText('Genitive: no such form')).toHaveTextContent('Genitive–');
  expect(screen.queryByRole('button', { name: /^Genitive/ })).toBeNull();
});

test('a plural-only pronoun has only the plural column', async () => {
  await openEntry('mehrere');

  expect(screen.getAllByLabelText(/^\w+, (masculine|feminine|neuter|plural): /)).toHaveLength(4);
});

test('an invariable pronoun says so and shows its use', async () => {
  await openEntry('nichts, pronoun', 'nichts');

  expect(screen.getByText('This word never changes its form.')).toBeOnTheScreen();
  expect(screen.getByText('Es gibt nichts Neues.')).toBeOnTheScreen();
});

test('the header tells homographs apart', async () => {
  await openEntry('sie, pronoun, they', 'sie');

  expect(screen.getByText('pronoun · personal · 3rd person plural')).toBeOnTheScreen();
});

test('shows the usual mistake of the kind', async () => {
  await openEntry('mein');

  expect(screen.getByText(/^sein or ihr depends on the owner/)).toBeOnTheScreen();
});

test('links to a pronoun that declines alike', async () => {
  await openEntry('dieser');

  await press('button', 'jener, that');

  expect(await screen.findByRole('heading', { name: 'jener' })).toBeOnTheScreen();
});

test('an article has a table with examples', async () => {
  await openEntry('kein');

  await press('button', 'Accusative, masculine: keinen');

  expect(screen.getByText('Ich habe keinen Hunger.')).toBeOnTheScreen();
});
