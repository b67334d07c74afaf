import { act, screen, within } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { createTestServices } from '../../../test/createTestServices';
import { openEntry } from '../../../test/openEntry';
import { press, renderApp, typeQuery } from '../../../test/renderApp';
import { fontScaleSetting } from '../../services/native/fontScaleSetting';

function setWindow(width: number, fontScale: number) {
  Dimensions.set({ window: { width, height: 844, scale: 3, fontScale } });
}

function createServices(width: number, fontScale: number) {
  setWindow(width, fontScale);
  return createTestServices({ fontScaleSetting });
}

test('a heading doubles at 200%', async () => {
  await renderApp(createServices(390, 2));

  expect(await screen.findByText('Every article has a colour')).toHaveStyle({ fontSize: 44 });
});

test('the search field doubles at 200%', async () => {
  await renderApp(createServices(390, 2));

  expect(screen.getByRole('searchbox')).toHaveStyle({ fontSize: 34 });
});

test('text follows a change of the setting while the app runs', async () => {
  await renderApp(createServices(390, 1));
  const heading = await screen.findByText('Every article has a colour');

  act(() => setWindow(390, 1.5));

  expect(heading).toHaveStyle({ fontSize: 33 });
});

test('a title grows only as far as its longest word fits', async () => {
  await renderApp(createServices(320, 2));

  await press('tab', 'Favourites');

  expect(await screen.findByRole('heading', { name: 'Favourites' })).toHaveStyle({ fontSize: 46 });
});

test('only the selected tab has a label when the labels do not fit', async () => {
  await renderApp(createServices(320, 2));

  const tabTexts = screen.getAllByRole('tab').flatMap((tab) => within(tab).queryAllByText(/\w/));

  expect(tabTexts).toHaveLength(1);
  expect(tabTexts[0]).toHaveTextContent('Search');
});

test('a long form is hyphenated at its full size', async () => {
  await openEntry('die Krankenversicherung', 'Krankenversicherung', createServices(320, 2));

  const cell = screen.getByRole('button', { name: 'Dative, plural: den Krankenversicherungen' });

  expect(within(cell).getByText(/^den Kran\u00ADken/)).toHaveStyle({ fontSize: 34 });
});

test('an unknown compound breaks between its parts', async () => {
  await renderApp(createServices(320, 2));

  typeQuery('Balkonblumentopf');

  expect(await screen.findByText('der Balkon\u00ADblumentopf')).toBeOnTheScreen();
});

test('Android hyphenation is on only for text with soft hyphens', async () => {
  await openEntry('die Krankenversicherung', 'Krankenversicherung', createServices(320, 2));

  const [form] = screen.getAllByText(/^den Kran\u00ADken/);

  expect(form).toHaveProp('android_hyphenationFrequency', 'normal');
  expect(screen.getByText('Declension')).toHaveProp('android_hyphenationFrequency', 'none');
});
