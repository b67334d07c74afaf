import { createNetworkConnection } from '@wortfarbe/api-client';
import { version } from '../../../package.json';
import type { Services } from '../../../src/services/types';
import { openDictionary, openUserDatabase } from './databases';
import { fontScaleSetting } from './fontScaleSetting';
import { createIdentityProvider } from './identityProvider';
import { layoutDirection } from './layoutDirection';
import { networkMonitor } from './networkMonitor';
import { speaker } from './speaker';
import { tokenStorage } from './tokenStorage';

const apiBaseUrl = `${location.origin}/api`;

export const browserServices: Services = {
  openDictionary,
  openUserDatabase,
  speaker,
  layoutDirection,
  fontScaleSetting,
  server: createNetworkConnection(apiBaseUrl),
  tokenStorage,
  networkMonitor,
  identityProvider: createIdentityProvider(apiBaseUrl),
  openUrl: async (url) => void window.open(url, '_blank', 'noopener'),
  haptics: { trigger: () => undefined },
  getDeviceLanguageTags: () => [...navigator.languages],
  isScreenReaderEnabled: async () => false,
  hideSplashScreen: async () => undefined,
  appVersion: version,
};
