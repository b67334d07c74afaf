import { LANGUAGES, type Language } from '@wortfarbe/dictionary';
import type { ReactElement } from 'react';
import { LANGUAGE_NAMES } from '../i18n/languages';
import { OptionSheet } from './OptionSheet';

const OPTIONS = LANGUAGES.map((language) => ({
  id: language,
  label: LANGUAGE_NAMES[language],
  labelLanguage: language,
}));

interface LanguageSheetProps {
  title: string;
  selectedId: Language;
  onSelect: (language: Language) => void;
  onClose: () => void;
}

export function LanguageSheet(props: LanguageSheetProps): ReactElement {
  return <OptionSheet {...props} options={OPTIONS} />;
}
