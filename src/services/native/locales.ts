import { getLocales } from 'react-native-localize';

export function getDeviceLanguageTags(): string[] {
  return getLocales().map((locale) => locale.languageTag);
}
