import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { openEntry } from '../../../test/openEntry';
import { press, renderApp } from '../../../test/renderApp';

test.each([
  ['der Apfel', 'Dative, plural: den Äpfeln'],
  ['dieser', 'Genitive, feminine: dieser'],
  ['er', 'Accusative: ihn'],
  ['gehen', 'Präsens, du: du gehst'],
])('a table cell of %s is announced with its row and column', async (headword, cellLabel) => {
  await openEntry(headword);

  expect(screen.getByRole('button', { name: cellLabel })).toBeOnTheScreen();
});

test('the headword is read in German', async () => {
  await openEntry('der Apfel');

  expect(screen.getByRole('heading', { name: 'der Apfel' })).toHaveProp(
    'accessibilityLanguage',
    'de',
  );
});

test('an article filter reports its state', async () => {
  await renderApp();

  await press('checkbox', /die/);

  expect(screen.getByRole('checkbox', { name: /die/ })).toBeChecked();
  expect(screen.getByRole('checkbox', { name: /der/ })).not.toBeChecked();
});

test('a warning is announced on iOS, which has no live regions', async () => {
  await renderApp();
  await press('tab', 'Quiz');

  await press('radio', /^Favourites/);
  await screen.findByText(/^At least 4 nouns/);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'At least 4 nouns are needed for a quiz. So far: 0.',
  );
});

test('a toast is announced', async () => {
  await renderApp();
  await press('tab', 'Settings');
  await press('button', 'Reset quiz statistics');

  await press('button', 'Reset');
  await screen.findByText('Quiz statistics were reset.');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Quiz statistics were reset.',
  );
});
