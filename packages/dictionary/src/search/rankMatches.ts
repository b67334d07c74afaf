import { hasFacet } from '../facets';
import { SENSE_SEPARATOR } from '../schema';
import { normalizeText } from '../text/foldText';
import {
  foldSense,
  listGermanKeys,
  removeClarifier,
  removeReflexivePronoun,
} from '../text/indexKeys';
import { SpellingDistance, getSpellingDistance } from '../text/spellingDistance';
import { getParticipleReading } from './matchSources';
import { compareBy, removeRepeatedRanks } from './ordering';
import type { ParsedQuery, Reading } from './parseQuery';
import type { MatchRow } from './selectMatches';

const SensePriority = { commonMain: 0, everyday: 1, rareMain: 2, minor: 3 } as const;

const getRank = (row: MatchRow) => row.rank;
const isMinorSense = (row: MatchRow) => row.sense > 0;
const isBasicWord = ({ facets }: MatchRow) => hasFacet(facets, 'A1') || hasFacet(facets, 'A2');
const isRareWord = ({ facets }: MatchRow) => hasFacet(facets, 'C1') || hasFacet(facets, 'C2');

function listSenses(row: MatchRow): string[] {
  return (row.spelling ?? '').split(SENSE_SEPARATOR);
}

export function getMatchedSense(row: MatchRow): string {
  return listSenses(row)[row.sense] ?? '';
}

function filterRows(rows: MatchRow[], tier: MatchRow['tier'], key?: string): MatchRow[] {
  return rows.filter((row) => row.tier === tier && (key === undefined || row.key === key));
}

function filterForms(rows: MatchRow[], key: string): MatchRow[] {
  return filterRows(rows, 'form')
    .filter((row) => listGermanKeys(row.spelling ?? '').includes(key))
    .map((row) => ({ ...row, key }));
}

function countMissingFacets(row: MatchRow, { expectedFacets }: ParsedQuery): number {
  return expectedFacets.filter((facet) => !hasFacet(row.facets, facet)).length;
}

function getGermanSpellingDistance(row: MatchRow, { text }: Reading): number {
  const spelling = row.spelling ?? '';
  const distance = getSpellingDistance(text, spelling);
  if (row.tier === 'form') {
    // Lower case says nothing about a form: `tage` means Tage more often than `ich tage`.
    return text === text.toLowerCase() ? Math.max(distance, SpellingDistance.letterCase) : distance;
  }
  const bareDistance = getSpellingDistance(text, removeReflexivePronoun(spelling));
  return Math.min(distance, Math.max(bareDistance, SpellingDistance.letterCase));
}

/** The lemmas that equal `reading`, preceded by the forms that fit it better than any of them. */
function rankGermanReading(rows: MatchRow[], query: ParsedQuery, reading: Reading): MatchRow[] {
  const getMissingFacetCount = (row: MatchRow) => countMissingFacets(row, query);
  const getDistance = (row: MatchRow) => getGermanSpellingDistance(row, reading);
  const compareRows = compareBy(getMissingFacetCount, getDistance, getRank);
  const compareIgnoringCase = compareBy(getMissingFacetCount, (row) =>
    Math.max(getDistance(row), SpellingDistance.letterCase),
  );
  // With ss for ß, `strasse` is as much Straße as a form of Strass, so the more common word wins.
  const precedesLemma = (form: MatchRow, lemma: MatchRow) =>
    compareIgnoringCase(form, lemma) < 0 &&
    (getDistance(lemma) !== SpellingDistance.transliterated || form.rank < lemma.rank);
  // `muss` is müssen rather than das Muss, and `einen` the article, unless a function word says otherwise.
  const precedesRareLemma = (form: MatchRow, lemma: MatchRow) =>
    !isRareWord(form) &&
    form.spelling === reading.text &&
    isRareWord(lemma) &&
    (getDistance(lemma) === SpellingDistance.letterCase || hasFacet(form.facets, 'article')) &&
    getMissingFacetCount(form) <= getMissingFacetCount(lemma);
  const lemmas = filterRows(rows, 'exact', reading.key).sort(compareRows);
  const [bestLemma] = lemmas;
  const leadingForms = filterForms(rows, reading.key)
    .filter(
      (form) => !bestLemma || precedesLemma(form, bestLemma) || precedesRareLemma(form, bestLemma),
    )
    .sort(compareRows);
  return [...leadingForms, ...lemmas];
}

function rankParticiples(rows: MatchRow[], declinedReading: Reading): MatchRow[] {
  const reading = getParticipleReading(declinedReading);
  return reading
    ? filterForms(rows, reading.key).sort(
        compareBy((row) => getGermanSpellingDistance(row, reading), getRank),
      )
    : [];
}

function rankGermanMatches(rows: MatchRow[], query: ParsedQuery): MatchRow[] {
  const { readings, wordReadings, prefixKeys, core } = query;
  const getDistance = (row: MatchRow) => getGermanSpellingDistance(row, core);
  const listForms = (key: string) => filterForms(rows, key).sort(compareBy(getRank, getDistance));
  return [
    ...readings.flatMap((reading) => rankGermanReading(rows, query, reading)),
    ...rankParticiples(rows, core),
    ...prefixKeys.flatMap((key) =>
      [...filterRows(rows, 'prefix', key), ...listForms(key)].sort(compareBy(getRank)),
    ),
    ...readings.flatMap(({ key }) => listForms(key)),
    ...filterRows(rows, 'baseForm').sort(compareBy(getRank)),
    ...filterRows(rows, 'substring').sort(compareBy(getRank)),
    ...wordReadings.flatMap((reading) => rankGermanReading(rows, query, reading)),
  ];
}

/** Accents count only when they were typed: `où` prefers où, and `ou` has no preference. */
function contradictsTypedMarks(row: MatchRow, { text, key }: Reading): boolean {
  const typedText = text.toLowerCase();
  const sense = normalizeText(removeClarifier(getMatchedSense(row))).toLowerCase();
  return typedText !== key && !sense.includes(typedText);
}

function identifySubstringSense(row: MatchRow): MatchRow {
  const senses = listSenses(row);
  const sense =
    senses.length > 1 ? senses.findIndex((text) => foldSense(text).includes(row.key)) : 0;
  return sense > 0 ? { ...row, sense } : row;
}

/** Every translation of an A1 or A2 word is an everyday sense: `bike` is Fahrrad before Radl. */
function getSensePriority(row: MatchRow): number {
  if (isMinorSense(row)) {
    return isBasicWord(row) ? SensePriority.everyday : SensePriority.minor;
  }
  return isRareWord(row) ? SensePriority.rareMain : SensePriority.commonMain;
}

function rankTranslationMatches(rows: MatchRow[], query: ParsedQuery): MatchRow[] {
  const compareRows = compareBy(isMinorSense, getRank);
  const rankReading = (reading: Reading) =>
    filterRows(rows, 'exact', reading.key).sort(
      compareBy(
        (row) => !getMatchedSense(row).includes(query.clarifier),
        (row) => countMissingFacets(row, query),
        (row) => contradictsTypedMarks(row, reading),
        getSensePriority,
        getRank,
      ),
    );
  return [
    ...query.readings.flatMap(rankReading),
    ...filterRows(rows, 'baseForm').sort(
      compareBy((row) => countMissingFacets(row, query), getSensePriority, getRank),
    ),
    ...query.prefixKeys.flatMap((key) => filterRows(rows, 'prefix', key).sort(compareRows)),
    ...filterRows(rows, 'substring').map(identifySubstringSense).sort(compareRows),
  ];
}

/** Orders the rows of the query's language and keeps the best one of each entry. */
export function rankMatches(allRows: readonly MatchRow[], query: ParsedQuery): MatchRow[] {
  const rows = allRows.filter((row) => row.language === query.language);
  const rankRows = query.language === 'de' ? rankGermanMatches : rankTranslationMatches;
  return removeRepeatedRanks(rankRows(rows, query));
}
