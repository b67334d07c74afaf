import { focusManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';
import { advanceTime } from '../../../test/advanceTime';
import {
  renderSettings,
  signInWith,
  starHund,
  type ConnectedServices,
} from '../../../test/renderAccountApp';
import { press } from '../../../test/renderApp';
import { InMemoryServer } from '../../../test/server/InMemoryServer';
import { TestDevice } from '../../../test/server/TestDevice';
import { findEntryId } from '../../../test/testDatabases';

let server: InMemoryServer;
let services: ConnectedServices;

async function renderSignedIn(): Promise<void> {
  services = await renderSettings(server);
  await signInWith('Google');
  await advanceTime(100);
  services.server.routes.length = 0;
}

beforeEach(() => {
  server = new InMemoryServer();
});

afterEach(() => {
  focusManager.setFocused(undefined);
});

describe('without the socket', () => {
  beforeEach(async () => {
    const connection = server.connect();
    connection.openSocket = () => ({ send: jest.fn(), close: jest.fn() });
    server.connect = () => connection;
    await renderSignedIn();
  });

  it('syncs 5 seconds after a change', async () => {
    await starHund();

    await advanceTime(4_000);
    expect(services.server.routes).toEqual([]);
    await advanceTime(1_100);

    expect(services.server.routes).toEqual(['POST /sync', 'GET /sync']);
  });

  it('syncs on returning to the foreground', async () => {
    act(() => focusManager.setFocused(false));
    act(() => focusManager.setFocused(true));
    await advanceTime(100);

    expect(services.server.routes).toEqual(['GET /sync']);
  });

  it('waits while offline and syncs on reconnect', async () => {
    act(() => services.networkMonitor.setConnected(false));
    await starHund();
    await advanceTime(60_000);
    expect(services.server.routes).toEqual([]);

    act(() => services.networkMonitor.setConnected(true));
    await advanceTime(100);

    expect(services.server.routes).toEqual(['POST /sync', 'GET /sync']);
  });

  it('saves a star while a sync hangs, and pushes it after the timeout', async () => {
    services.server.intercept = () => (services.server.routes.length === 1 ? 'timeout' : undefined);
    await press('button', /^Account,/);
    await press('button', 'Sync now');

    await starHund();
    await advanceTime(6_000);
    expect(services.server.routes).toEqual(['GET /sync']);
    await advanceTime(5_000);

    expect(services.server.routes).toContain('POST /sync');
  });
});

describe('with the socket', () => {
  beforeEach(renderSignedIn);

  it("shows another device's change on the server's signal", async () => {
    await press('tab', /Favourites/);
    const tablet = await TestDevice.create(server.connect());
    await tablet.setStarred(await findEntryId('Hund'), true);
    await tablet.signIn('anna');

    await act(tablet.sync);

    expect(await screen.findByRole('button', { name: /^der Hund,/ })).toBeVisible();
  });

  it('closes it in the background', async () => {
    expect(server.openSocketCount).toBe(1);

    act(() => focusManager.setFocused(false));

    await waitFor(() => expect(server.openSocketCount).toBe(0));
  });
});

it('sends nothing for a guest', async () => {
  services = await renderSettings(server);
  await starHund();

  await advanceTime(60_000);

  expect(services.server.routes).toEqual([]);
});
