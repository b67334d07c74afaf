import { useInterfaceLanguage } from '../i18n/useInterfaceLanguage';

/** Returns a function that turns a term in the interface language into a heading. */
export function useCapitalize(): (text: string) => string {
  const language = useInterfaceLanguage();
  return (text) => text.charAt(0).toLocaleUpperCase(language) + text.slice(1);
}
