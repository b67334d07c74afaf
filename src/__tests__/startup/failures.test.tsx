import { render, screen } from '@testing-library/react-native';
import { createTestServices } from '../../../test/createTestServices';
import { press, renderApp, typeQuery } from '../../../test/renderApp';
import { createGuestScope, getDictionary } from '../../../test/testDatabases';
import { App } from '../../App';

test('a dictionary that fails to open can be retried', async () => {
  const openDictionary = jest.fn(getDictionary).mockRejectedValueOnce(new Error('disk full'));
  render(<App services={createTestServices({ openDictionary })} />);
  await screen.findByText('The dictionary didn’t open');
  await press('button', 'Try again');
  expect(await screen.findByRole('searchbox')).toBeOnTheScreen();
});

test('a user database that fails to open can be retried', async () => {
  const { database } = await createGuestScope();
  const openUserDatabase = jest.fn(async () => database).mockRejectedValueOnce(new Error('locked'));
  render(<App services={createTestServices({ openUserDatabase })} />);
  await screen.findByText('Your saved words didn’t open');
  await press('button', 'Try again');
  expect(await screen.findByRole('searchbox')).toBeOnTheScreen();
});

test('a star that cannot be saved is reported', async () => {
  const services = await renderApp();
  typeQuery('Apfel');
  await press('button', /^der Apfel,/);
  await screen.findByRole('button', { name: 'Add Apfel to favourites' });
  jest
    .spyOn(await services.openUserDatabase(), 'executeBatch')
    .mockRejectedValue(new Error('disk full'));
  await press('button', 'Add Apfel to favourites');
  expect(await screen.findByText(/That couldn’t be saved/)).toBeOnTheScreen();
});

test('a render error shows a way back to the app', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const services = await renderApp();
  Object.defineProperty(services, 'appVersion', {
    get() {
      throw new Error('render failure');
    },
  });
  await press('tab', 'Settings');
  await press('button', 'About');
  await screen.findByText('Something went wrong');
  await press('button', 'Try again');
  expect(await screen.findByRole('searchbox')).toBeOnTheScreen();
  consoleError.mockRestore();
});
