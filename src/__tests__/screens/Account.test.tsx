import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  renderSettings,
  signInWith,
  starHund,
  waitForSyncState,
  type ConnectedServices,
} from '../../../test/renderAccountApp';
import { press, renderApp } from '../../../test/renderApp';
import { InMemoryServer } from '../../../test/server/InMemoryServer';

let server: InMemoryServer;
let services: ConnectedServices;

async function confirmDeletion(): Promise<void> {
  await press('button', 'Delete account');
  await screen.findByText('Delete your account?');
  fireEvent.press(screen.getAllByRole('button', { name: 'Delete account' }).at(-1)!);
}

async function starHundOffline(): Promise<void> {
  act(() => services.networkMonitor.setConnected(false));
  await starHund();
}

beforeEach(async () => {
  server = new InMemoryServer({ getNowMs: () => new Date(2026, 2, 14, 9, 26).getTime() });
  services = await renderSettings(server);
  await signInWith('Google');
  await press('button', /^Account,/);
  await screen.findByText('Signed in with Google');
});

it("shows the address and the server's time of the last sync", async () => {
  expect(screen.getByText('anna@example.com')).toBeVisible();
  expect(await screen.findByText(/^Last sync: .*14.*9:26/)).toBeVisible();
});

it('stays signed in after a restart', async () => {
  screen.unmount();
  await renderApp(services);
  await press('tab', /Settings/);

  await waitForSyncState('Up to date');
  expect(screen.getByText('anna@example.com')).toBeVisible();
});

it('marks an offline change as not synced', async () => {
  await starHundOffline();

  expect(await screen.findByText('1 change is waiting')).toBeVisible();
  expect(screen.getByText('Not synced')).toBeVisible();
});

it('reports a failed sync, and recovers with Sync now', async () => {
  services.server.intercept = () => 500;
  await press('button', 'Sync now');
  await screen.findByText(/^The server couldn’t be reached/, {}, { timeout: 20_000 });
  services.server.intercept = () => undefined;

  await press('button', 'Sync now');

  expect(await screen.findByText('Up to date')).toBeVisible();
});

it('returns to Settings and asks for a new sign-in when the session has expired', async () => {
  server.accounts.expireAllTokens();

  await press('button', 'Sync now');
  await press('button', /^Sign in, You were signed out/);

  expect(await screen.findByText(/^Your session has expired/)).toBeVisible();
});

it('opens the link of an export', async () => {
  await press('button', /^Export my data/);
  await press('button', 'Download');

  expect(services.openUrl).toHaveBeenCalledWith('http://server.test/export.json');
});

it('reports a failed export', async () => {
  services.server.intercept = () => 'unreachable';

  await press('button', /^Export my data/);

  expect(
    await screen.findByText('The server couldn’t be reached. Please try again.'),
  ).toBeOnTheScreen();
});

it('confirms a sign-out with unsynced changes, and keeps the favourites', async () => {
  await starHundOffline();
  await screen.findByText('1 change is waiting');

  await press('button', /^Sign out,/);
  fireEvent.press((await screen.findAllByRole('button', { name: 'Sign out' })).at(-1)!);
  await screen.findByRole('button', { name: /^Sign in,/ });
  await press('tab', /Favourites/);

  expect(await screen.findByRole('button', { name: /^der Hund,/ })).toBeVisible();
});

it('deletes the account after confirmation', async () => {
  await confirmDeletion();

  await screen.findByRole('button', { name: /^Sign in, Your account was deleted/ });
  expect(server.accounts.usersByIdentity.size).toBe(0);
});

it('stays signed in when the deletion fails', async () => {
  services.server.intercept = () => 500;

  await confirmDeletion();

  expect(await screen.findByText('Something went wrong. Please try again.')).toBeVisible();
  expect(await services.tokenStorage.load()).not.toBeNull();
});
