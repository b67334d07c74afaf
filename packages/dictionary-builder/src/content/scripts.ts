import type { Language } from '@wortfarbe/dictionary';

interface Script {
  name: string;
  /** Matches a letter that the language never uses. */
  foreignLetter: RegExp;
  /** Matches a letter of the script. A text without one may only be an abbreviation, such as DVD. */
  ownLetter?: RegExp;
}

/** Latin letters are allowed inside every script, for abbreviations and names. */
function createScript(name: string, unicodeScripts: string[], excludedLetters = ''): Script {
  const letters = unicodeScripts.map((script) => `\\p{Script_Extensions=${script}}`).join('');
  const otherScript = `[^\\P{L}\\p{Script=Latin}\\p{Script=Common}${letters}]`;
  return {
    name,
    foreignLetter: new RegExp(`${otherScript}|[${excludedLetters}]`, 'iu'),
    ownLetter: letters === '' ? undefined : new RegExp(`[${letters}]`, 'u'),
  };
}

const LATIN = createScript('Latin', []);

const SCRIPTS: Partial<Record<Language, Script>> = {
  ar: createScript('Arabic', ['Arabic'], 'یک'),
  fa: createScript('Persian', ['Arabic'], 'يك'),
  hi: createScript('Devanagari', ['Devanagari']),
  ru: createScript('Russian Cyrillic', ['Cyrillic'], 'іїєґ'),
  uk: createScript('Ukrainian Cyrillic', ['Cyrillic'], 'ыэъё'),
  zh: createScript('Chinese', ['Han']),
  ja: createScript('Japanese', ['Han', 'Hiragana', 'Katakana']),
};

const LATIN_WORD = /[a-z]{3}/;

export function getScriptName(language: Language): string {
  return (SCRIPTS[language] ?? LATIN).name;
}

export function isInScript(text: string, language: Language): boolean {
  const { foreignLetter, ownLetter } = SCRIPTS[language] ?? LATIN;
  const isLatinOnly = ownLetter !== undefined && !ownLetter.test(text) && LATIN_WORD.test(text);
  return !isLatinOnly && !foreignLetter.test(text);
}
