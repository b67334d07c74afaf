import { screen } from '@testing-library/react-native';
import { createTestServices } from '../../../../test/createTestServices';
import { press, typeQuery } from '../../../../test/renderApp';
import { openEntry } from '../../../../test/openEntry';

test('the play button speaks a noun with its article', async () => {
  const { speaker } = await openEntry('der Apfel');

  await press('button', 'Play der Apfel');

  expect(speaker.spokenTexts).toEqual(['der Apfel']);
});

test('"Show all 17" lists the other languages', async () => {
  await openEntry('ich');

  await press('button', 'Show all 17');

  expect(screen.getByText('Français')).toBeOnTheScreen();
  expect(screen.getByText('我')).toBeOnTheScreen();
});

test('the star adds the entry to the favourites', async () => {
  await openEntry('der Apfel');

  await press('button', 'Add Apfel to favourites');

  expect(
    await screen.findByRole('button', { name: 'Remove Apfel from favourites' }),
  ).toBeOnTheScreen();
});

test('an opened entry joins the recent lookups', async () => {
  await openEntry('der Apfel');

  await press('button', 'Back');
  typeQuery('');

  expect(await screen.findByText('Recent lookups')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^der Apfel, / })).toBeOnTheScreen();
});

test('a homonym opens from the entry', async () => {
  await openEntry('der See', 'See');

  await press('button', /^die See, /);

  expect(await screen.findByRole('heading', { name: 'die See' })).toBeOnTheScreen();
});

test('without a German voice, a cell explains how to add one', async () => {
  const services = createTestServices();
  services.speaker.hasVoice = false;
  await openEntry('der Apfel', 'Apfel', services);
  await screen.findAllByHintText(/^No German voice/);

  await press('button', 'Dative, plural: den Äpfeln');

  expect(await screen.findByText(/^No German voice is installed/)).toBeOnTheScreen();
  expect(services.speaker.spokenTexts).toEqual([]);
});
