const SYLLABLE_NUCLEUS_PATTERN = /äu|eu|au|ei|ai|ie|aa|ee|oo|ou|(?<!q)u|[aeioyäöüé]/gi;

export function hasSeveralSyllables(word: string): boolean {
  return (word.match(SYLLABLE_NUCLEUS_PATTERN)?.length ?? 0) > 1;
}
