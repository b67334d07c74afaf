import type { Language } from '@wortfarbe/dictionary';
import { useTranslation } from 'react-i18next';

export function useInterfaceLanguage(): Language {
  return useTranslation().i18n.language as Language;
}
