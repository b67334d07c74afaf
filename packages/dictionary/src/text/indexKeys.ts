import type { Language, WordType } from '../classifications';
import { expandUmlauts, foldText, removeSpaces } from './foldText';
import { stripLeadingWords } from './leadingWords';

const CLARIFIER = /\s*[(（][^)）]*[)）]/g;

function listDistinctKeys(keys: string[]): string[] {
  return [...new Set(keys)].filter((key) => key !== '');
}

/** A key of two words is also indexed as one: E-Mail, Rad fahren. */
function addJoinedKey(key: string): string[] {
  return key.split(' ').length === 2 ? [key, removeSpaces(key)] : [key];
}

export function removeReflexivePronoun(lemma: string): string {
  return lemma.replace(/^sich /, '');
}

/** `bank (of a river)` becomes `bank`. A sense that is only a clarifier is kept. */
export function removeClarifier(sense: string): string {
  return sense.replace(CLARIFIER, '').trim() || sense;
}

/** Indexing müde as `mude` and `muede` lets a query keep its letters, so Feuer stays Feuer. */
export function listGermanKeys(text: string): string[] {
  const key = foldText(text);
  return /[äöü]/i.test(text) ? [key, foldText(expandUmlauts(text))] : [key];
}

export function listLemmaKeys(lemma: string): string[] {
  const keys = listGermanKeys(removeReflexivePronoun(lemma)).flatMap(addJoinedKey);
  return listDistinctKeys([...listGermanKeys(lemma), ...keys]);
}

export function listSenseKeys(sense: string, language: Language, wordType: WordType): string[] {
  const text = removeClarifier(sense);
  const stripped = stripLeadingWords(text, language);
  const core = stripped?.wordType === wordType ? stripped.text : text;
  // Joining at a space would let `dog` find `do gymnastics`. Persian spells compounds both ways.
  const isJoinable = language === 'fa' || !core.includes(' ');
  const keys = isJoinable ? addJoinedKey(foldText(core)) : [foldText(core)];
  // A verb needs no key with its marker, because a query loses the same marker.
  return listDistinctKeys(wordType === 'verb' ? keys : [foldText(text), ...keys]);
}

/** The text of a sense that substring search reads. */
export function foldSense(sense: string): string {
  return foldText(removeClarifier(sense));
}
