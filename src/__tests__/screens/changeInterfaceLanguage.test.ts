import { changeInterfaceLanguage } from '../../screens/Settings/changeInterfaceLanguage';

const ENGLISH = { interfaceLanguage: 'en', translationLanguage: 'en' } as const;

test('translations follow the interface language', () => {
  expect(changeInterfaceLanguage(ENGLISH, 'uk')).toEqual({
    interfaceLanguage: 'uk',
    translationLanguage: 'uk',
  });
});

test('a separately chosen translation language stays', () => {
  const languages = { ...ENGLISH, translationLanguage: 'pl' } as const;

  expect(changeInterfaceLanguage(languages, 'uk').translationLanguage).toBe('pl');
});

test('translations do not follow the interface into German', () => {
  expect(changeInterfaceLanguage(ENGLISH, 'de').translationLanguage).toBe('en');
});
