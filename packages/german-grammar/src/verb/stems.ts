/** `mach` for machen, `sammel` for sammeln, `knie` for knien, `tu` for tun. */
export function getVerbStem(infinitive: string): string {
  const keepsFinalE = /[^aeiouäöü]ien$/.test(infinitive);
  return keepsFinalE ? infinitive.slice(0, -1) : infinitive.replace(/e?n$/, '');
}

/** True if an -e- separates `stem` from the endings -st and -t: arbeitest, atmet, rechnet. */
export function needsLinkingE(stem: string): boolean {
  return /([dt]|(ch|[bdfgkpstzß])[mn]|mn|tw)$/.test(stem);
}

/** The stem with the ending -t: `macht`, `arbeitet`. */
export function appendDentalEnding(stem: string): string {
  return needsLinkingE(stem) ? `${stem}et` : `${stem}t`;
}

/** True if the ending -st is reduced to -t after `stem`: du heißt, du sitzt. */
export function endsInSibilant(stem: string): boolean {
  return /[sßxz]$/.test(stem);
}

/** True for verbs in -eln and -ern, whose plural ending is -n. */
export function hasUnstressedStemSyllable(infinitive: string): boolean {
  return /e[lr]n$/.test(infinitive);
}
