import { createNetworkConnection } from '@wortfarbe/api-client';
import { AccessibilityInfo, Linking } from 'react-native';
import type { Services } from '../types';
import { buildSettings } from './buildSettings';
import { openDictionary } from './dictionaryDatabase';
import { fontScaleSetting } from './fontScaleSetting';
import { haptics } from './haptics';
import { createIdentityProvider } from './identityProvider';
import { layoutDirection } from './layoutDirection';
import { getDeviceLanguageTags } from './locales';
import { setNativeTheme } from './nativeTheme';
import { networkMonitor } from './networkMonitor';
import { createSpeaker } from './speaker';
import { hideSplashScreen } from './splashScreen';
import { tokenStorage } from './tokenStorage';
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
    fontScaleSetting,
    haptics,
    server: createNetworkConnection(buildSettings.apiBaseUrl ?? ''),
    tokenStorage,
    networkMonitor,
    identityProvider: createIdentityProvider(buildSettings),
    openUrl: (url) => Linking.openURL(url),
    getDeviceLanguageTags,
    isScreenReaderEnabled: () => AccessibilityInfo.isScreenReaderEnabled(),
    hideSplashScreen,
    setNativeTheme,
    appVersion: options.appVersion,
  };
}
