import { LANGUAGES, type Language } from './classifications';
import { bindInteger, type SqlFragment } from './sql';

/** The value of a `language_id` column. */
export function getLanguageId(language: Language): number {
  return LANGUAGES.indexOf(language);
}

export function bindLanguageId(language: Language): SqlFragment {
  return bindInteger(getLanguageId(language));
}

export function getLanguageById(languageId: number): Language {
  const language = LANGUAGES[languageId];
  if (language === undefined) {
    throw new RangeError(`languageId must be an index of LANGUAGES; received ${languageId}`);
  }
  return language;
}
