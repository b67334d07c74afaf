import type { Language } from '@wortfarbe/dictionary';
import { ar } from './locales/ar';
import { de } from './locales/de';
import { en } from './locales/en';
import { es } from './locales/es';
import { fa } from './locales/fa';
import { fr } from './locales/fr';
import { hi } from './locales/hi';
import { it } from './locales/it';
import { ja } from './locales/ja';
import { pl } from './locales/pl';
import { pt } from './locales/pt';
import { ro } from './locales/ro';
import { ru } from './locales/ru';
import { tr } from './locales/tr';
import { uk } from './locales/uk';
import { uz } from './locales/uz';
import { zh } from './locales/zh';

/** The keys of English, less `_one`, which Chinese and Japanese lack. A missing key fails the type check. */
type Strings<English> = {
  [Key in keyof English as Key extends `${string}_one` ? never : Key]: English[Key] extends string
    ? string
    : Strings<English[Key]>;
};

export const resources: Record<Language, { translation: Strings<typeof en> }> = {
  en: { translation: en },
  de: { translation: de },
  fr: { translation: fr },
  es: { translation: es },
  ar: { translation: ar },
  tr: { translation: tr },
  hi: { translation: hi },
  uk: { translation: uk },
  pl: { translation: pl },
  ro: { translation: ro },
  it: { translation: it },
  pt: { translation: pt },
  ru: { translation: ru },
  zh: { translation: zh },
  fa: { translation: fa },
  ja: { translation: ja },
  uz: { translation: uz },
};
