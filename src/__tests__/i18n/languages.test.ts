import { findLocale, findSupportedLanguage } from '../../i18n/languages';

test.each([
  [['uk-UA', 'en-US'], 'uk'],
  [['sv-SE', 'fa-IR'], 'fa'],
  [['zh-Hans-CN'], 'zh'],
  [['pt_BR'], 'pt'],
  [['he-IL'], 'en'],
  [[], 'en'],
])('phone languages %j give %s', (languageTags, expected) => {
  expect(findSupportedLanguage(languageTags)).toBe(expected);
});

test.each([
  ['en', 'en-GB'],
  ['fr', 'fr'],
] as const)('dates in %s on a British phone use locale %s', (language, expected) => {
  expect(findLocale(language, ['en-GB', 'de-DE'])).toBe(expected);
});
