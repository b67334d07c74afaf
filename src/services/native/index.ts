import { AccessibilityInfo } from 'react-native';
import type { Services } from '../types';
import { openDictionary } from './dictionaryDatabase';
import { haptics } from './haptics';
import { layoutDirection } from './layoutDirection';
import { getDeviceLanguageTags } from './locales';
import { createSpeaker } from './speaker';
import { hideSplashScreen } from './splashScreen';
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
    getDeviceLanguageTags,
    isScreenReaderEnabled: () => AccessibilityInfo.isScreenReaderEnabled(),
    hideSplashScreen,
    appVersion: options.appVersion,
  };
}
