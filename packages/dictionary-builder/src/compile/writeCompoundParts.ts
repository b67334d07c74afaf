import {
  COMPOUND_ROLES,
  listGermanKeys,
  removeSpaces,
  type CompoundRole,
} from '@wortfarbe/dictionary';
import { inflectEntry } from '@wortfarbe/german-grammar';
import type { Database as Connection } from 'better-sqlite3';

import type { RankedEntry, RankedNoun } from './rankEntries';
import { createRowWriter } from './rowWriter';

/** The frequency assumed for a word that the corpus lacks. */
const MIN_ZIPF = 1.5;
/** Short parts fit into many words by accident, so they must be common. */
const MIN_ZIPF_BY_LENGTH: Record<number, number> = { 1: Infinity, 2: 4, 3: 3 };
const MIN_STEM_LENGTH = 3;
/** Only a common verb's participle forms compounds such as KI-gestützt. */
const MIN_PARTICIPLE_ZIPF = 3;

type Part = [role: CompoundRole, spelling: string];

function listNounParts({ lemma, grammar }: RankedNoun): Part[] {
  if (grammar.takesNoArticle) {
    return [['nounStem', lemma]];
  }
  const hasStem = lemma.endsWith('e') && lemma.length > MIN_STEM_LENGTH;
  const plurals = grammar.plurals.filter((plural) => plural !== lemma).slice(0, 1);
  return [
    ['noun', lemma],
    ...plurals.map((plural): Part => ['plural', plural]),
    ...(hasStem ? [['nounStem', lemma.slice(0, -1)] satisfies Part] : []),
  ];
}

function listVerbParts(verb: RankedEntry): Part[] {
  // rechnen gives Rechen-, as in Rechenfehler.
  const stem = verb.lemma.replace(/e?n$/, '').replace(/(ch|[dg])n$/, '$1en');
  const participle = verb.zipf >= MIN_PARTICIPLE_ZIPF && inflectEntry(verb).participle2?.[0];
  return [
    ...(stem.length >= MIN_STEM_LENGTH ? [['verbStem', stem] satisfies Part] : []),
    ...(participle ? [['adjective', participle] satisfies Part] : []),
  ];
}

function listParts(entry: RankedEntry): Part[] {
  switch (entry.wordType) {
    case 'noun':
      return listNounParts(entry);
    case 'verb':
      return listVerbParts(entry);
    case 'adjective':
      // The stem differs in hoch, hoh-e and dunkel, dunkl-e.
      return [...new Set([entry.lemma, entry.grammar.stem])].map((text) => ['adjective', text]);
    case 'adverb':
    case 'preposition':
    case 'number':
      return [['other', entry.lemma]];
    case 'particle':
      return entry.grammar.kind === 'negation' ? [['other', entry.lemma]] : [];
    default:
      return [];
  }
}

export function writeCompoundParts(connection: Connection, entries: readonly RankedEntry[]): void {
  const writePart = createRowWriter(connection, 'compound_parts');
  for (const entry of entries.filter(({ lemma }) => !lemma.includes(' '))) {
    const frequency = Math.round(Math.max(entry.zipf, MIN_ZIPF) * 100);
    for (const [role, spelling] of listParts(entry)) {
      if (entry.zipf >= (MIN_ZIPF_BY_LENGTH[spelling.length] ?? 0)) {
        const lowerCaseSpelling = spelling.toLowerCase();
        for (const key of listGermanKeys(spelling)) {
          writePart(
            removeSpaces(key),
            entry.rank,
            COMPOUND_ROLES.indexOf(role),
            lowerCaseSpelling === key ? null : lowerCaseSpelling,
            frequency,
          );
        }
      }
    }
  }
}
