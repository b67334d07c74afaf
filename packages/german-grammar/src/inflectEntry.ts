import { markAdjectiveForms, markAdjectiveTables } from './adjective/declineAdjective';
import type { Forms } from './categories';
import type { EntryGrammar } from './entryGrammar';
import { markNounForms } from './noun/declineNoun';
import { markPronounForms } from './pronoun/declinePronoun';
import { createSegments, toPlainForms, type MarkedForms } from './segments';
import { conjugateVerbMarked } from './verb';
import type { AdverbGrammar, PrepositionGrammar } from './wordClasses';

function markAdverbForms({ comparison }: AdverbGrammar): MarkedForms {
  if (!comparison) {
    return {};
  }
  return {
    comparative: [createSegments(comparison.comparative, 'plain')],
    superlative: [createSegments(comparison.superlative, 'plain')],
  };
}

function markContractions({ contractions }: PrepositionGrammar): MarkedForms {
  return Object.fromEntries(
    contractions.map(({ form, article }) => [
      `contraction.${article}`,
      [createSegments(form, 'plain')],
    ]),
  );
}

/** Every form of an entry, split into segments that mark what changes. */
export function markEntryForms(entry: EntryGrammar): MarkedForms {
  switch (entry.wordType) {
    case 'noun':
      return markNounForms(entry.grammar);
    case 'verb':
      return conjugateVerbMarked(entry.grammar);
    case 'adjective':
      return markAdjectiveForms(entry.grammar);
    case 'pronoun':
    case 'article':
    case 'question':
      return markPronounForms(entry.grammar);
    case 'adverb':
      return markAdverbForms(entry.grammar);
    case 'preposition':
      return markContractions(entry.grammar);
    case 'number':
      return entry.grammar.kind === 'ordinal'
        ? markAdjectiveTables([entry.lemma.replace(/e$/, '')])
        : {};
    case 'conjunction':
    case 'particle':
    case 'interjection':
      return {};
  }
}

export function inflectEntry(entry: EntryGrammar): Forms {
  return toPlainForms(markEntryForms(entry));
}
