import 'intl-pluralrules';
import type { Language } from '@wortfarbe/dictionary';
import { createInstance, type i18n } from 'i18next';
import { resources } from './resources';

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    fallbackLng: 'en',
    resources,
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return instance;
}
