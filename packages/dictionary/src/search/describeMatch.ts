import { inflectEntry, type EntryGrammar } from '@wortfarbe/german-grammar';

import { parseStoredObject } from '../entries/storedObjects';
import type { EntrySummary } from '../entries/types';
import { ALTERNATIVE_SPELLING_KEY } from '../schema';
import { findMatchRange } from '../text/findMatchRange';
import { listGermanKeys } from '../text/indexKeys';
import type { ParsedQuery } from './parseQuery';
import { getMatchedSense } from './rankMatches';
import type { MatchRow } from './selectMatches';
import type { SearchMatch } from './types';

type FormMatch = Extract<SearchMatch, { kind: 'form' }>;

/**
 * Finds the table cell that a phrase spells out, which the index of single forms cannot tell:
 * `wir gingen` is one person, and `ist gegangen` is a Perfekt.
 */
function findPhraseCell(entry: EntryGrammar, phraseKey: string): FormMatch | undefined {
  const phraseWordCount = phraseKey.split(' ').length;
  const cells = Object.entries(inflectEntry(entry)).flatMap(([formKey, variants]) =>
    variants
      .map((variant) => variant.split(' '))
      .filter((words) => words.length <= phraseWordCount + 1)
      .map((words): FormMatch => ({
        kind: 'form',
        form: words.slice(-phraseWordCount).join(' '),
        formKey,
      })),
  );
  return cells.find(({ form }) => listGermanKeys(form).includes(phraseKey));
}

function describeForm(row: MatchRow, entry: EntrySummary, query: ParsedQuery): FormMatch {
  const { wordType, lemma } = entry;
  const phraseCell =
    query.whole.key !== row.key && query.whole.key.includes(' ') && row.grammar !== null
      ? findPhraseCell(
          { wordType, lemma, grammar: parseStoredObject(row.grammar) } as EntryGrammar,
          query.whole.key,
        )
      : undefined;
  return phraseCell ?? { kind: 'form', form: row.spelling ?? row.key, formKey: row.formKey ?? '' };
}

/** Says why `entry` matched `query`. */
export function describeMatch(row: MatchRow, entry: EntrySummary, query: ParsedQuery): SearchMatch {
  if (row.formKey === ALTERNATIVE_SPELLING_KEY) {
    return { kind: 'lemma', range: null };
  }
  if (row.tier === 'form') {
    return describeForm(row, entry, query);
  }
  if (row.language === 'de') {
    return { kind: 'lemma', range: findMatchRange(entry.lemma, row.key) };
  }
  const text = getMatchedSense(row);
  const range = findMatchRange(text, row.key);
  return { kind: 'translation', text, language: row.language, range };
}
