import { screen } from '@testing-library/react-native';
import { createTestServices, type TestServices } from './createTestServices';
import { press, renderApp, typeQuery } from './renderApp';
import type { InMemoryConnection, InMemoryServer } from './server/InMemoryServer';

export interface ConnectedServices extends TestServices {
  server: InMemoryConnection;
}

/** Renders the app on Settings. Google signs in as `anna`, and Apple as `ben`. */
export async function renderSettings(
  server: InMemoryServer,
  overrides: Partial<TestServices> = {},
): Promise<ConnectedServices> {
  const identityProvider = {
    requestGoogleCredential: async () => ({ idToken: 'anna' }),
    requestAppleCredential: async () => ({
      idToken: 'ben',
      authorizationCode: 'code',
      nonce: 'nonce',
    }),
  };
  const services = {
    ...createTestServices({ identityProvider, ...overrides }),
    server: server.connect(),
  };
  await renderApp(services);
  await press('tab', /Settings/);
  return services;
}

export async function waitForSyncState(state: string): Promise<void> {
  await screen.findByRole('button', { name: new RegExp(`^Account, ${state}`) });
}

export async function signInWith(provider: 'Google' | 'Apple'): Promise<void> {
  await press('button', /^Sign in,/);
  await press('button', `Continue with ${provider}`);
  await waitForSyncState('Up to date');
}

/** Stars `der Hund` from Search, and returns to Settings. */
export async function starHund(): Promise<void> {
  await press('tab', /Search/);
  typeQuery('Hund');
  await press('button', /^der Hund,/);
  await press('button', 'Add Hund to favourites');
  await screen.findByRole('button', { name: 'Remove Hund from favourites' });
  await press('tab', /Settings/);
}
