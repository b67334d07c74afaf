import { act, fireEvent, screen } from '@testing-library/react-native';
import { advanceTime } from '../../../test/advanceTime';
import { createTestServices } from '../../../test/createTestServices';
import { FakeTokenStorage } from '../../../test/FakeTokenStorage';
import {
  renderSettings,
  signInWith,
  starHund,
  waitForSyncState,
  type ConnectedServices,
} from '../../../test/renderAccountApp';
import { press, renderApp } from '../../../test/renderApp';
import { InMemoryServer } from '../../../test/server/InMemoryServer';

const ADDRESS = 'anna@example.com';

let server: InMemoryServer;

function countServerFavourites(identity: string): number | undefined {
  return server.accounts.usersByIdentity.get(identity)?.records.favourites.size;
}

beforeEach(() => {
  server = new InMemoryServer();
});

afterEach(() => jest.restoreAllMocks());

describe('with a provider', () => {
  it("returns to Settings and merges the guest's favourites", async () => {
    await renderSettings(server);
    await starHund();

    await signInWith('Google');

    expect(countServerFavourites('google:anna')).toBe(1);
  });

  it('keeps the user a guest after cancelling', async () => {
    const services = await renderSettings(server, {
      identityProvider: { requestGoogleCredential: async () => null },
    });
    await press('button', /^Sign in,/);

    await press('button', 'Continue with Google');

    expect(await screen.findByText('Sign-in was cancelled. Nothing has changed.')).toBeVisible();
    expect(services.server.routes).toEqual([]);
  });

  it('offers a retry when the server is unreachable', async () => {
    const services = await renderSettings(server);
    services.server.intercept = () => 'unreachable';
    await press('button', /^Sign in,/);

    await press('button', 'Continue with Apple');

    expect(
      await screen.findByText('The server couldn’t be reached. Please try again.'),
    ).toBeVisible();
    expect(await services.tokenStorage.load()).toBeNull();
  });

  it('offers only the configured methods, and says to use the same one everywhere', async () => {
    await renderSettings(server, { identityProvider: {} });
    await press('button', /^Sign in,/);

    expect(await screen.findAllByRole('button', { name: /^Continue with/ })).toHaveLength(1);
    expect(screen.getByText(/^Sign in the same way on every device/)).toBeVisible();
  });

  it('says when the phone is offline', async () => {
    const services = await renderSettings(server);
    await press('button', /^Sign in,/);

    act(() => services.networkMonitor.setConnected(false));

    expect(await screen.findByText(/^You’re offline/)).toBeVisible();
  });
});

describe('as a different user', () => {
  beforeEach(async () => {
    await renderSettings(server);
    await starHund();
    await signInWith('Google');
    await press('button', /^Account,/);
    await press('button', /^Sign out,/);
    await press('button', /^Sign in,/);
    await press('button', 'Continue with Apple');
  });

  it.each([
    ['Copy to this account', 1],
    ['Don’t copy', 0],
  ])('"%s" uploads %i favourites', async (answer, expectedCount) => {
    await press('button', answer);
    await waitForSyncState('Up to date');

    expect(countServerFavourites('apple:ben')).toBe(expectedCount);
  });

  it('can be cancelled', async () => {
    await press('button', 'Cancel');

    expect(await screen.findByText('Sign-in was cancelled. Nothing has changed.')).toBeVisible();
  });
});

describe('by email', () => {
  let services: ConnectedServices;

  async function submitAddress(address: string): Promise<void> {
    fireEvent.changeText(await screen.findByLabelText('Email address'), address);
    await press('button', 'Send code');
  }

  async function openCodeScreen(): Promise<void> {
    await submitAddress(ADDRESS);
    await screen.findByLabelText('6-digit code');
    server.accounts.codesByAddress.set(ADDRESS, { code: '123456', attemptCount: 0 });
  }

  const enterCode = (text: string) =>
    fireEvent.changeText(screen.getByLabelText('6-digit code'), text);

  beforeEach(async () => {
    services = await renderSettings(server);
    await press('button', /^Sign in,/);
    await press('button', 'Continue with email');
  });

  it('keeps an invalid address beside its error', async () => {
    await submitAddress('anna@');

    expect(await screen.findByText(/^Enter an email address such as/)).toBeVisible();
    expect(screen.getByLabelText('Email address')).toHaveDisplayValue('anna@');
  });

  it('says until when requests are limited', async () => {
    services.server.intercept = () => ({
      status: 429,
      code: 'rate_limited',
      retryAfterSeconds: 600,
    });

    await submitAddress(ADDRESS);

    expect(
      await screen.findByText(/^Too many tries\. You can try again after .*\d:\d\d/),
    ).toBeVisible();
  });

  it.each(['Your Wortfarbe code: 123 456', '١٢٣٤٥٦', '۱۲۳۴۵۶'])(
    'signs in with %s',
    async (text) => {
      await openCodeScreen();

      enterCode(text);

      expect(
        await screen.findByRole('button', { name: `Account, Up to date, ${ADDRESS}` }),
      ).toBeVisible();
    },
  );

  it('replaces typed digits with a pasted code', async () => {
    await openCodeScreen();
    enterCode('99');

    enterCode('99123456');

    expect(await screen.findByText('You’re signed in')).toBeOnTheScreen();
  });

  it('clears a wrong code and says so', async () => {
    await openCodeScreen();

    enterCode('000000');

    expect(await screen.findByText(/^That code isn’t right/)).toBeVisible();
    expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('');
  });

  it.each([
    ['code_expired', /^That code has expired/],
    ['too_many_attempts', /^Too many wrong tries/],
  ] as const)('offers a new code at once after %s', async (code, expectedMessage) => {
    await openCodeScreen();
    services.server.intercept = (route) =>
      route.endsWith('verify') ? { status: 400, code } : undefined;
    enterCode('123456');
    await screen.findByText(expectedMessage);

    await press('button', 'Send a new code');

    expect(await screen.findByText('A new code is on its way.')).toBeVisible();
  });

  it('keeps the code for a retry when the server is unreachable', async () => {
    await openCodeScreen();
    services.server.intercept = () => 'unreachable';
    enterCode('123456');
    await screen.findByText(/^The server couldn’t be reached/);
    services.server.intercept = () => undefined;

    await press('button', 'Sign in');

    expect(await screen.findByText('You’re signed in')).toBeOnTheScreen();
  });

  it('offers a new code after 30 seconds', async () => {
    await openCodeScreen();
    expect(screen.queryByRole('button', { name: 'Send a new code' })).toBeNull();

    await advanceTime(30_000);

    expect(screen.getByRole('button', { name: 'Send a new code' })).toBeEnabled();
  });
});

it('clears tokens that an earlier installation left in the keychain', async () => {
  const tokenStorage = new FakeTokenStorage();
  await tokenStorage.save({ userId: 'earlier', accessToken: 'access', refreshToken: 'refresh' });

  await renderSettings(server, { tokenStorage });

  expect(await tokenStorage.load()).toBeNull();
});

it('is not offered in a build without a server', async () => {
  await renderApp(createTestServices({ server: { ...server.connect(), baseUrl: '' } }));
  await press('tab', /Settings/);
  await screen.findByText('Theme');

  expect(screen.queryByRole('button', { name: /^Sign in/ })).toBeNull();
});
