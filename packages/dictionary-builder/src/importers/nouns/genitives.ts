import type { Gender, NounDeclension } from '@wortfarbe/german-grammar';

const MONOSYLLABLE_PATTERN = /^[^aeiouyäöü]*[aeiouyäöü]+[^aeiouyäöü]*$/i;
const VOWEL_ENDING_PATTERN = /[aeiouyäöü]h?$/;
/** Endings after which -es is usual in longer words too: des Schreibtisches, des Auslandes. */
const LONG_GENITIVE_ENDING_PATTERN =
  /(sch|st|zt|land|mann|kind|bund|feld|bild|wald|geld|jahr|buch|amt|stand|band|hund|pferd|lied|kampf|blatt|volk)$/i;
const SHORT_GENITIVE_MONOSYLLABLES = new Set(
  'Chef Film Lärm Stil Teil Öl Sport Start Golf Rum Senf Zimt Zink Mohn Keks Kerl Helm Ruhm Reim Keim Lehm Term Trend'.split(
    ' ',
  ),
);

function prefersLongGenitive(lemma: string, plurals: string[]): boolean {
  if (lemma === 'Ei' || /[sßxz]$/.test(lemma)) return true;
  const isLoanword = plurals[0] === `${lemma}s`;
  if (isLoanword || VOWEL_ENDING_PATTERN.test(lemma) || SHORT_GENITIVE_MONOSYLLABLES.has(lemma)) {
    return false;
  }
  return MONOSYLLABLE_PATTERN.test(lemma) || LONG_GENITIVE_ENDING_PATTERN.test(lemma);
}

/** Moves the idiomatic genitive of a strong noun to the front: des Tisches, but des Chefs. */
export function orderGenitives(lemma: string, genitives: string[], plurals: string[]): string[] {
  const preferred = prefersLongGenitive(lemma, plurals) ? `${lemma}es` : `${lemma}s`;
  return genitives.includes(preferred) ? [...new Set([preferred, ...genitives])] : genitives;
}

export function inferDeclension(lemma: string, gender: Gender, genitive: string): NounDeclension {
  const ending = genitive.slice(lemma.length);
  if (gender === 'm' && /^e?n$/.test(ending)) return 'weak';
  return /^e?ns$/.test(ending) ? 'mixed' : 'strong';
}
