import { parseSettings } from '../../database/settings';

test('both languages follow the phone on the first start', () => {
  expect(parseSettings(undefined, 'uk')).toMatchObject({
    interfaceLanguage: 'uk',
    translationLanguage: 'uk',
  });
});

test('a German phone translates into English', () => {
  expect(parseSettings(undefined, 'de')).toMatchObject({
    interfaceLanguage: 'de',
    translationLanguage: 'en',
  });
});

test('an invalid field takes its default and the others are kept', () => {
  expect(parseSettings({ voiceRate: 9, theme: 'dark' }, 'en')).toMatchObject({
    voiceRate: 1,
    theme: 'dark',
  });
});
