import { screen } from '@testing-library/react-native';
import { press } from '../../../../test/renderApp';
import { openEntry } from '../../../../test/openEntry';

test('shows the principal parts', async () => {
  await openEntry('aufstehen');

  expect(screen.getByText('steht auf · stand auf · ist aufgestanden')).toBeOnTheScreen();
});

test('renders only the chosen section', async () => {
  await openEntry('kommen');

  await press('radio', 'Konjunktiv');

  expect(screen.getByRole('button', { name: 'Konjunktiv II, ich: ich käme' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Präsens, / })).toBeNull();
});

test('opens at the section of the form that was searched for', async () => {
  await openEntry('aufstehen', 'aufzustehen');

  expect(screen.getByRole('button', { name: 'zu-Infinitiv: aufzustehen' })).toBeSelected();
});

test('a modal verb says that it has no imperative', async () => {
  await openEntry('müssen');

  await press('radio', 'Imperativ');

  expect(screen.getByText('This verb has no imperative.')).toBeOnTheScreen();
});

test('an impersonal verb has only the es row', async () => {
  await openEntry('regnen');

  expect(screen.getAllByRole('button', { name: /^Präsens, / })).toEqual([
    screen.getByRole('button', { name: 'Präsens, es: es regnet' }),
  ]);
});

test('explains a verb with both auxiliaries', async () => {
  await openEntry('fahren');

  expect(screen.getByText(/^Use haben with a direct object/)).toBeOnTheScreen();
});

test('shows the preposition and case that the verb governs', async () => {
  await openEntry('warten');

  expect(screen.getByText('warten auf')).toBeOnTheScreen();
  expect(screen.getByText('+ accusative')).toBeOnTheScreen();
});

test('a base verb links to its separable verbs', async () => {
  await openEntry('stellen', 'stellt');

  await press('button', /^feststellen, /);

  expect(await screen.findByRole('heading', { name: 'feststellen' })).toBeOnTheScreen();
});
