import { version } from '../../../package.json';
import type { Services } from '../../../src/services/types';
import { openDictionary, openUserDatabase } from './databases';
import { layoutDirection } from './layoutDirection';
import { speaker } from './speaker';

export const browserServices: Services = {
  openDictionary,
  openUserDatabase,
  speaker,
  layoutDirection,
  haptics: { trigger: () => undefined },
  getDeviceLanguageTags: () => [...navigator.languages],
  isScreenReaderEnabled: async () => false,
  hideSplashScreen: async () => undefined,
  appVersion: version,
};
