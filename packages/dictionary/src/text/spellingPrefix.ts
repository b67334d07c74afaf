import { foldText } from './foldText';

// The index stores a spelling only as far as it differs from its key: Häusern is `Hä` + `usern`.

export function restoreSpelling(key: string, spellingPrefix: string): string {
  return spellingPrefix + key.slice(foldText(spellingPrefix).length);
}

/** Returns the shortest prefix of `spelling` from which restoreSpelling rebuilds it. */
export function getSpellingPrefix(key: string, spelling: string): string {
  let length = 0;
  while (length < spelling.length && restoreSpelling(key, spelling.slice(0, length)) !== spelling) {
    length++;
  }
  return spelling.slice(0, length);
}
