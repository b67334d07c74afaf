import { findSupportedLanguage } from '../../i18n/languages';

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
