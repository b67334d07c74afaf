import type { NounParts } from '@wortfarbe/german-grammar';

import { getZipf } from '../sources/frequencies';
import { listWikdictNouns, type NounSources } from './nounSources';

const COMMON_NOUN_SPELLING_PATTERN = /^\p{Lu}(\p{Ll}+|\p{L}*(-\p{L}+)+)$/u;
const MAX_COUNTED_WIKDICT_ENTRIES = 7;
const WIKDICT_ENTRY_WEIGHT = 0.12;
const DING_WEIGHT = 0.5;
const MORPHY_WEIGHT = 0.15;
const MIN_WIKDICT_ENTRIES_OF_LEXICALISED_WORD = 4;
const NAME_DEFINITION_PATTERN =
  /Vorname|Familienname|Nachname|^(eine? |die )?(\S+ )?(Haupts|Großs|Kleins|Hafens|S)tadt (in|im|an|am|von|des)\b|^(ein )?(Neben)?[Ff]luss (in|im|des|der)\b|^(US-)?Bundesstaat (in|im|der)/;

/** The combined frequency of the lemma and its plural, unless the plural is another lemma. */
export function estimateZipf(sources: NounSources, { lemma, plurals }: NounParts): number {
  const lemmaZipf = getZipf(sources.frequencies, lemma);
  const [plural] = plurals;
  if (plural === undefined || plural === lemma || sources.wiktionary.has(plural)) return lemmaZipf;
  const pluralZipf = Math.min(getZipf(sources.frequencies, plural), lemmaZipf + 1);
  return pluralZipf === 0 ? lemmaZipf : Math.log10(10 ** lemmaZipf + 10 ** pluralZipf);
}

function isProperName(sources: NounSources, lemma: string): boolean {
  const records = sources.wiktionary.get(lemma) ?? [];
  const hasDingPlural = (sources.ding.get(lemma)?.plurals.size ?? 0) > 0;
  if (records.length > 0) return records.every((record) => record.isProperName) && !hasDingPlural;
  const definition = listWikdictNouns(sources, lemma)[0]?.definitions[0] ?? '';
  return NAME_DEFINITION_PATTERN.test(definition);
}

function isPlainNominalisation(sources: NounSources, { lemma, genders, plurals }: NounParts) {
  const isLowercaseWord = sources.wikdict.has(lemma.toLowerCase());
  return (
    isLowercaseWord &&
    genders[0] === 'n' &&
    plurals.length === 0 &&
    listWikdictNouns(sources, lemma).length < MIN_WIKDICT_ENTRIES_OF_LEXICALISED_WORD
  );
}

export function isCommonNoun(sources: NounSources, parts: NounParts): boolean {
  const { lemma } = parts;
  const isAttested = sources.ding.has(lemma) || listWikdictNouns(sources, lemma).length > 1;
  return (
    COMMON_NOUN_SPELLING_PATTERN.test(lemma) &&
    (isAttested || parts.declension === 'adjectival' || lemma.endsWith('in')) &&
    !isProperName(sources, lemma) &&
    !isPlainNominalisation(sources, parts)
  );
}

/** The Zipf frequency plus a bonus for each dictionary that lists the noun. */
export function scoreUsefulness(sources: NounSources, parts: NounParts): number {
  const wikdictEntryCount = listWikdictNouns(sources, parts.lemma).length;
  return (
    estimateZipf(sources, parts) +
    WIKDICT_ENTRY_WEIGHT * Math.min(wikdictEntryCount, MAX_COUNTED_WIKDICT_ENTRIES) +
    (sources.ding.has(parts.lemma) ? DING_WEIGHT : 0) +
    (sources.morphy.has(parts.lemma) ? MORPHY_WEIGHT : 0)
  );
}
