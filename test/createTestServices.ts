import { openNodeDatabase } from '@wortfarbe/dictionary-builder';
import type { Services } from '../src/services/types';
import { FakeNetworkMonitor } from './FakeNetworkMonitor';
import { FakeSpeaker } from './FakeSpeaker';
import { FakeTokenStorage } from './FakeTokenStorage';
import { InMemoryServer } from './server/InMemoryServer';
import { getDictionary, keepOpen } from './testDatabases';

export interface TestServices extends Services {
  speaker: FakeSpeaker;
  networkMonitor: FakeNetworkMonitor;
}

/** A fresh install: the real dictionary, an empty user database, and fakes for the device. */
export function createTestServices(overrides: Partial<TestServices> = {}): TestServices {
  const userDatabase = keepOpen(openNodeDatabase(':memory:'));
  return {
    openDictionary: getDictionary,
    openUserDatabase: async () => userDatabase,
    speaker: new FakeSpeaker(),
    layoutDirection: { setRtl: jest.fn(), restartApp: jest.fn() },
    fontScaleSetting: { getFontScale: () => 1, subscribe: () => () => undefined },
    haptics: { trigger: jest.fn() },
    server: new InMemoryServer().connect(),
    tokenStorage: new FakeTokenStorage(),
    networkMonitor: new FakeNetworkMonitor(),
    identityProvider: {},
    openUrl: jest.fn(async () => undefined),
    getDeviceLanguageTags: () => ['en-GB'],
    isScreenReaderEnabled: async () => false,
    hideSplashScreen: async () => undefined,
    appVersion: '1.2.3',
    ...overrides,
  };
}
