import { screen, waitFor } from '@testing-library/react-native';
import { advanceTime } from '../../../test/advanceTime';
import { createTestServices } from '../../../test/createTestServices';
import { press, renderApp, typeQuery } from '../../../test/renderApp';
import { getDictionary } from '../../../test/testDatabases';

function findRow(name: RegExp) {
  return screen.findByRole('button', { name });
}

async function lookUpApple() {
  typeQuery('Apfel');
  await press('button', /^der Apfel,/);
  await screen.findByRole('heading', { name: 'der Apfel' });
  await press('button', 'Back');
  typeQuery('');
}

test('a fresh install shows the hint', async () => {
  await renderApp();
  expect(await screen.findByText('Every article has a colour')).toBeOnTheScreen();
});

test('the field has no autocorrect and takes 100 characters', async () => {
  await renderApp();
  expect(screen.getByRole('searchbox').props).toMatchObject({ autoCorrect: false, maxLength: 100 });
});

test('an inflected form says why it matched', async () => {
  await renderApp();
  typeQuery('ging');
  expect(await screen.findByText('ging · Präteritum of gehen')).toBeOnTheScreen();
});

test('a typo gets a suggestion', async () => {
  await renderApp();
  typeQuery('Fahrad');
  await screen.findByText('Did you mean');
  expect(await findRow(/^das Fahrrad,/)).toBeOnTheScreen();
});

test('an unknown compound shows its inferred article', async () => {
  await renderApp();
  typeQuery('Balkonblumentopf');
  expect(
    await screen.findByText(/Article inferred from the last noun, der Blumentopf/),
  ).toBeOnTheScreen();
});

test('a word of the translation language is found under a heading', async () => {
  await renderApp();
  typeQuery('strawberry');
  await screen.findByText('Found in: English');
  expect(await findRow(/^die Erdbeere,/)).toBeOnTheScreen();
});

test('filters that hide every match can be cleared', async () => {
  await renderApp();
  await press('checkbox', 'Only nouns with das');
  typeQuery('Blumentopf');
  await screen.findByText('There are matches, but your filters hide them.');
  await press('button', 'Clear filters');
  expect(await findRow(/^der Blumentopf,/)).toBeOnTheScreen();
});

test('an opened entry becomes a recent lookup', async () => {
  await renderApp();
  await lookUpApple();
  await screen.findByText('Recent lookups');
  expect(await findRow(/^der Apfel,/)).toBeOnTheScreen();
});

test('clearing the recent lookups brings back the hint', async () => {
  await renderApp();
  await lookUpApple();
  await press('button', 'Clear recent lookups');
  expect(await screen.findByText('Every article has a colour')).toBeOnTheScreen();
});

describe('while a search is slow', () => {
  let releaseSlowSearch: () => void;

  beforeEach(async () => {
    const dictionary = { ...(await getDictionary()) };
    const { query } = dictionary;
    await renderApp(createTestServices({ openDictionary: async () => dictionary }));
    typeQuery('Apfel');
    await findRow(/^der Apfel,/);
    const querySpy = jest
      .spyOn(dictionary, 'query')
      .mockImplementationOnce(async (sql, parameters) => {
        await new Promise<void>((resolve) => (releaseSlowSearch = resolve));
        return query(sql, parameters);
      });
    typeQuery('Katze');
    await waitFor(() => expect(querySpy).toHaveBeenCalled());
  });

  test('the previous results stay', () => {
    expect(screen.getByRole('button', { name: /^der Apfel,/ })).toBeOnTheScreen();
  });

  test('its response never replaces a newer one', async () => {
    typeQuery('Hund');
    await findRow(/^der Hund,/);
    releaseSlowSearch();
    await advanceTime(50);
    expect(screen.getByRole('button', { name: /^der Hund,/ })).toBeOnTheScreen();
  });
});
