import BootSplash from 'react-native-bootsplash';
import { getLocales } from 'react-native-localize';
import type { Services } from '../types';
import { openDictionary } from './dictionaryDatabase';
import { haptics } from './haptics';
import { layoutDirection } from './layoutDirection';
import { createSpeaker } from './speaker';
import { openUserDatabase } from './userDatabase';

interface NativeServiceOptions {
  dictionaryFileName: string;
  appVersion: string;
}

export function createNativeServices(options: NativeServiceOptions): Services {
  return {
    openDictionary: () => openDictionary(options.dictionaryFileName),
    openUserDatabase,
    speaker: createSpeaker(),
    layoutDirection,
    haptics,
    getDeviceLanguageTags: () => getLocales().map((locale) => locale.languageTag),
    hideSplashScreen: () => BootSplash.hide({ fade: true }),
    appVersion: options.appVersion,
  };
}
