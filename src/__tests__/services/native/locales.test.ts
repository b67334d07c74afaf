import { getDeviceLanguageTags } from '../../../services/native/locales';

jest.mock('react-native-localize', () => ({
  getLocales: () => [
    { languageCode: 'zh', scriptCode: 'Hans', countryCode: 'DE', languageTag: 'zh-Hans-DE' },
    { languageCode: 'en', countryCode: 'GB', languageTag: 'en-GB' },
  ],
}));

it('returns the language tags in order of preference', () => {
  expect(getDeviceLanguageTags()).toEqual(['zh-Hans-DE', 'en-GB']);
});
