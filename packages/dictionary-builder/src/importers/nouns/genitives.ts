import type { Gender, NounDeclension } from '@wortfarbe/german-grammar';

import { hasSeveralSyllables } from '../../rules/syllables';

const SIBILANT_ENDING_PATTERN = /[sßxz]$/;
const VOWEL_ENDING_PATTERN = /[aeiouyäöü]h?$/;
/** Endings after which -es is usual in longer words too: des Schreibtisches, des Auslandes. */
const LONG_GENITIVE_ENDING_PATTERN =
  /(sch|st|zt|land|mann|kind|bund|feld|bild|wald|geld|jahr|buch|amt|stand|band|hund|pferd|lied|kampf|blatt|volk)$/i;
const SHORT_GENITIVE_MONOSYLLABLES = new Set(
  `Ball Bier Chef Chor Clinch Dill Dom Dreck Druck Eck Film Fjord Flur Frack Frust Glück Golf
  Heck Helm Hirn Iod Kalk Keim Kerl Kern Kiel Kohl Kram Kult Lack Lärm Lehm Mark Met Mohn Müll
  Öl Pack Pech Psalm Rahm Recht Reim Ruhm Rum Schmuck Schrott Senf Skript Speck Spiel Sport
  Sprit Stahl Star Start Stil Talk Teer Teil Term Thron Trend Troll Zeug Zimt Zink Zinn Zoll`.split(
    /\s+/,
  ),
);

function prefersLongGenitive(lemma: string, plurals: string[]): boolean {
  if (lemma === 'Ei' || SIBILANT_ENDING_PATTERN.test(lemma)) return true;
  const isLoanword = plurals[0] === `${lemma}s`;
  if (isLoanword || VOWEL_ENDING_PATTERN.test(lemma) || SHORT_GENITIVE_MONOSYLLABLES.has(lemma)) {
    return false;
  }
  return !hasSeveralSyllables(lemma) || LONG_GENITIVE_ENDING_PATTERN.test(lemma);
}

/** Moves the idiomatic genitive of a strong noun to the front: des Tisches, but des Chefs. */
export function orderGenitives(lemma: string, genitives: string[], plurals: string[]): string[] {
  const preferred = prefersLongGenitive(lemma, plurals) ? `${lemma}es` : `${lemma}s`;
  const allowsShortGenitive =
    genitives.includes(`${lemma}es`) && !SIBILANT_ENDING_PATTERN.test(lemma);
  const variants = allowsShortGenitive ? [...genitives, `${lemma}s`] : genitives;
  return [...new Set(variants.includes(preferred) ? [preferred, ...variants] : variants)];
}

export function inferDeclension(lemma: string, gender: Gender, genitive: string): NounDeclension {
  const ending = genitive.slice(lemma.length);
  if (gender === 'm' && /^e?n$/.test(ending)) return 'weak';
  return /^e?ns$/.test(ending) ? 'mixed' : 'strong';
}
