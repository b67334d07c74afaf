import type { DisplayLanguages, Language } from '@wortfarbe/dictionary';

/**
 * Returns the languages after the interface changes to `language`. Translations that were in the
 * old interface language follow it, except into German, which the user is learning.
 */
export function changeInterfaceLanguage(
  { interfaceLanguage, translationLanguage }: DisplayLanguages,
  language: Language,
): DisplayLanguages {
  const isFollowing = translationLanguage === interfaceLanguage && language !== 'de';
  return {
    interfaceLanguage: language,
    translationLanguage: isFollowing ? language : translationLanguage,
  };
}
