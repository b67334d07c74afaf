import { LANGUAGES, type Language } from '@wortfarbe/dictionary';
import { createI18n } from '../../i18n/createI18n';
import { resources } from '../../i18n/resources';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;
const COUNT_PLACEHOLDER = '{{count, number}}';

function flattenStrings(strings: object, prefix = ''): [string, string][] {
  return Object.entries(strings).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value] as [string, string]]
      : flattenStrings(value, `${prefix}${key}.`),
  );
}

function getStrings(language: Language): Map<string, string> {
  return new Map(flattenStrings(resources[language].translation));
}

/** Arabic writes a count of 0, 1 or 2 as a word or a noun ending. */
function listPlaceholders(language: Language, key: string, text: string): string[] {
  const isCountOptional = language === 'ar' && /_(zero|one|two)$/.test(key);
  return [...new Set(text.match(/\{\{.*?\}\}/g))]
    .filter((placeholder) => !isCountOptional || placeholder !== COUNT_PLACEHOLDER)
    .sort();
}

const englishStrings = getStrings('en');

describe.each(LANGUAGES)('%s', (language) => {
  const strings = getStrings(language);

  test('has every key, with each of its plural forms', () => {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const expectedKeys = [...englishStrings.keys()].flatMap((key) =>
      PLURAL_SUFFIX.test(key)
        ? pluralCategories.map((category) => key.replace(PLURAL_SUFFIX, `_${category}`))
        : [key],
    );
    expect(new Set(strings.keys())).toEqual(new Set(expectedKeys));
  });

  test('keeps every placeholder', () => {
    for (const [key, text] of strings) {
      const englishText = englishStrings.get(key.replace(PLURAL_SUFFIX, '_other')) ?? '';
      expect([key, listPlaceholders(language, key, text)]).toEqual([
        key,
        listPlaceholders(language, key, englishText),
      ]);
    }
  });
});

test('a missing string falls back to English', () => {
  const i18n = createI18n('fr');
  i18n.addResource('en', 'translation', 'common.onlyInEnglish', 'English text');
  expect(i18n.t('common.onlyInEnglish', 'unused default')).toBe('English text');
});

test.each([
  [1, '1 существительное'],
  [5, '5 существительных'],
])('Russian chooses the plural form for %i', (count, expected) => {
  expect(createI18n('ru').t('common.nounCount', { count })).toBe(expected);
});
