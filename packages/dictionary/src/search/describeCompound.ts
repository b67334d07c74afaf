import type { EntrySummary } from '../entries/types';
import type { RankedSplit } from './splitCompound';
import type { CompoundSplit } from './types';

/** Returns the word in the form that its inferred article fits: capitalised, with the head's lemma. */
function formatCompound(modifiers: string, head: EntrySummary): string {
  const word = modifiers.endsWith('-')
    ? modifiers + head.lemma
    : (modifiers + head.lemma).toLowerCase();
  return word.charAt(0).toUpperCase() + word.slice(1);
}

export function describeCompound(
  word: string,
  { parts, endsInNoun, headHomonymRanks }: RankedSplit,
  getEntry: (rank: number) => EntrySummary,
): CompoundSplit | null {
  const lastPart = parts.at(-1);
  if (!lastPart) {
    return null;
  }
  const head = endsInNoun ? getEntry(lastPart.rank) : null;
  return {
    word: head ? formatCompound(word.slice(0, lastPart.offset), head) : word,
    parts: parts.map(({ rank, text, linkingElement }) => ({
      text,
      linkingElement,
      entry: getEntry(rank),
    })),
    head,
    // Zehen is also the plural of die Zehe, whose article does not fit a word that ends in Zeh.
    headHomonyms: headHomonymRanks
      .map(getEntry)
      .filter(({ lemma }) => lemma.toLowerCase() === head?.lemma.toLowerCase()),
  };
}
