import type { TextRange } from '../search/types';

const APOSTROPHE = /['`´‘’ʹʻʼ′]/g;
/** Format characters, variation selectors and tatweel. U+200C separates words instead. */
const INVISIBLE_CHARACTER = /(?!\u200c)\p{Cf}|[\ufe00-\ufe0f]|\u034f|\u0640/gu;
/** Latin and Cyrillic accents, Arabic vowel marks and hamza, and the Devanagari nukta. */
const IGNORED_MARK = /[\u0300-\u036f]|[\u064b-\u065f]|\u0670|\u093c/g;
/** `%` and `_` count as letters, so that they match only themselves. */
const WORD_CHARACTER = /[\p{L}\p{M}\p{N}%_]/u;
/** Text that differs from its key only in letter case. */
const PLAIN_WORDS = /^[A-Za-z]+(?: [A-Za-z]+)*$/;
const KATAKANA = /[\u30a1-\u30f6]/g;
const KATAKANA_TO_HIRAGANA_OFFSET = 0x60;

/** Letters that Unicode decomposition does not fold, or would fold although they are distinct. */
// prettier-ignore
const FOLDED_LETTERS: Record<string, string> = {
  "'": '', ß: 'ss', ł: 'l', œ: 'oe', æ: 'ae', ø: 'o', đ: 'd', ı: 'i',
  й: 'й', ї: 'ї', ґ: 'г',
  ٱ: 'ا', ة: 'ه', ۀ: 'ه', ە: 'ه', ى: 'ي', ی: 'ي', ک: 'ك',
  '\u0901': '\u0902',
};

const UMLAUT_DIGRAPHS: Record<string, string> = { ä: 'ae', ö: 'oe', ü: 'ue' };

const foldedCharacterCache = new Map<string, string>();

/** Unifies width, composition and apostrophes, and removes invisible characters. */
export function normalizeText(text: string): string {
  return text.replace(INVISIBLE_CHARACTER, '').replace(APOSTROPHE, "'").normalize('NFKC');
}

function foldLetter(letter: string): string {
  if (letter in FOLDED_LETTERS || !WORD_CHARACTER.test(letter)) {
    return FOLDED_LETTERS[letter] ?? ' ';
  }
  const baseLetter = letter.normalize('NFD').replace(IGNORED_MARK, '').normalize('NFC');
  return (FOLDED_LETTERS[baseLetter] ?? baseLetter).replace(KATAKANA, (kana) =>
    String.fromCharCode(kana.charCodeAt(0) - KATAKANA_TO_HIRAGANA_OFFSET),
  );
}

function foldCharacter(character: string): string {
  let folded = foldedCharacterCache.get(character);
  if (folded === undefined) {
    folded = Array.from(normalizeText(character).toLowerCase(), foldLetter).join('');
    foldedCharacterCache.set(character, folded);
  }
  return folded;
}

/**
 * Maps text in any of the languages to its search key: lower case, without the marks that people
 * omit when typing, and with a single space for each run of punctuation and white space.
 */
export function foldText(text: string): string {
  if (PLAIN_WORDS.test(text)) {
    return text.toLowerCase();
  }
  let folded = '';
  for (const character of normalizeText(text)) {
    folded += foldCharacter(character);
  }
  return folded.replace(/ {2,}/g, ' ').trim();
}

/** Spells umlauts as ae, oe and ue. The result is in lower case. */
export function expandUmlauts(text: string): string {
  return text.toLowerCase().replace(/[äöü]/g, (umlaut) => UMLAUT_DIGRAPHS[umlaut] ?? umlaut);
}

export function removeSpaces(key: string): string {
  return key.replace(/ /g, '');
}

/** The folded letters of a text, without spaces, and the source range of each. */
export interface FoldedLetters {
  letters: string;
  ranges: TextRange[];
}

export function foldLetters(text: string, { expandsUmlauts = false } = {}): FoldedLetters {
  let letters = '';
  const ranges: TextRange[] = [];
  let start = 0;
  for (const character of text) {
    const range = { start, end: start + character.length };
    const digraph = expandsUmlauts ? UMLAUT_DIGRAPHS[character.toLowerCase()] : undefined;
    const folded = digraph ?? foldCharacter(character);
    for (const letter of folded.split('')) {
      if (letter !== ' ') {
        letters += letter;
        ranges.push(range);
      }
    }
    start = range.end;
  }
  return { letters, ranges };
}
