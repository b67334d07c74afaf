import type { Language } from '../classifications';
import type { Database } from '../database';
import { loadSummariesByRank } from '../entries/summaries';
import { browseEntries } from './browseEntries';
import { describeCompound } from './describeCompound';
import { describeMatch } from './describeMatch';
import { hasFilters } from './filterConditions';
import { findSuggestions, type Suggestion } from './findSuggestions';
import { matchEntries, parseQueries, type RankedMatch } from './matchEntries';
import { removeRepeatedRanks } from './ordering';
import { parseQuery, type ParsedQuery } from './parseQuery';
import { checkHiddenMatches } from './selectMatches';
import { splitCompound, type RankedSplit } from './splitCompound';
import {
  MAX_QUERY_LENGTH,
  MAX_RESULT_COUNT,
  type SearchRequest,
  type SearchResponse,
  type SearchResult,
} from './types';

const MAX_SECTION_RESULT_COUNT = 20;
const MAX_INCIDENTAL_MATCH_COUNT = 10;

const EMPTY_RESPONSE: SearchResponse = {
  results: [],
  otherLanguageSections: [],
  suggestions: [],
  compound: null,
  hasHiddenMatches: false,
};

interface Matches {
  results: RankedMatch[];
  sections: { language: Language; matches: RankedMatch[] }[];
  hasHiddenMatches: boolean;
}

interface Alternatives {
  suggestions: Suggestion[];
  split: RankedSplit | null;
}

function validateRequest({ query, limit }: Required<SearchRequest>): void {
  if (query.length > MAX_QUERY_LENGTH) {
    throw new RangeError(
      `query must have at most ${MAX_QUERY_LENGTH} characters; received ${query.length}`,
    );
  }
  if (!Number.isInteger(limit) || limit < 1) {
    throw new RangeError(`limit must be a positive integer; received ${limit}`);
  }
}

/** Uses one statement for the requested language, one for the others and one for hidden matches. */
async function findMatches(
  database: Database,
  { query, language, translationLanguage, filters, limit }: Required<SearchRequest>,
): Promise<Matches> {
  const ownQueries = parseQueries(query, [language]);
  const ownMatches = await matchEntries(database, ownQueries, filters);

  const appendsEnglish = language !== 'de' && language !== 'en' && ownMatches.length < limit;
  const resultLanguages: Language[] = appendsEnglish ? [language, 'en'] : [language];
  const sectionLanguages = [...new Set(['de', translationLanguage] as const)].filter(
    (candidate) => ownMatches.length === 0 && !resultLanguages.includes(candidate),
  );
  // A substring in a language that was not asked for is mostly chance: Hund is in thunder.
  const otherQueries = parseQueries(query, [...resultLanguages.slice(1), ...sectionLanguages]).map(
    (otherQuery) => ({ ...otherQuery, matchesSubstrings: false }),
  );
  const otherMatches = await matchEntries(database, otherQueries, filters);

  const filterMatches = (languages: Language[]) =>
    otherMatches.filter((match) => languages.includes(match.query.language));
  const sections = sectionLanguages.map((sectionLanguage) => ({
    language: sectionLanguage,
    matches: filterMatches([sectionLanguage]).slice(0, MAX_SECTION_RESULT_COUNT),
  }));
  return {
    results: removeRepeatedRanks([...ownMatches, ...filterMatches(resultLanguages)]).slice(
      0,
      limit,
    ),
    sections: sections.filter(({ matches }) => matches.length > 0),
    hasHiddenMatches:
      hasFilters(filters) &&
      (await checkHiddenMatches(database, [...ownQueries, ...otherQueries], filters)),
  };
}

/** True for a match that a typo or an unknown compound can produce by chance. */
function isIncidentalMatch({ row, query }: RankedMatch): boolean {
  return row.tier === 'substring' || query.wordReadings.some(({ key }) => key === row.key);
}

async function findAlternatives(
  database: Database,
  query: ParsedQuery,
  request: Required<SearchRequest>,
  { results, sections, hasHiddenMatches }: Matches,
): Promise<Alternatives> {
  const hasOnlyIncidentalMatches =
    !hasFilters(request.filters) &&
    results.length <= MAX_INCIDENTAL_MATCH_COUNT &&
    results.every(isIncidentalMatch) &&
    query.language === 'de';
  if (hasHiddenMatches || (results.length > 0 && !hasOnlyIncidentalMatches)) {
    return { suggestions: [], split: null };
  }
  const suggestions = await findSuggestions(database, query, request.filters);
  const mayBeCompound = query.language === 'de' || suggestions.length + sections.length === 0;
  const split = mayBeCompound ? await splitCompound(database, query.core.text) : null;
  return { suggestions, split };
}

async function createResponse(
  database: Database,
  query: ParsedQuery,
  translationLanguage: Language,
  { results, sections, hasHiddenMatches, suggestions, split }: Matches & Alternatives,
): Promise<SearchResponse> {
  const rankedItems = [results, suggestions, split?.parts ?? []].flat();
  const ranks = [...rankedItems, ...sections.flatMap(({ matches }) => matches)]
    .map(({ rank }) => rank)
    .concat(split?.headHomonymRanks ?? []);
  const getEntry = await loadSummariesByRank(database, ranks, translationLanguage);
  const createResult = (match: RankedMatch): SearchResult => {
    const entry = getEntry(match.rank);
    return { ...entry, match: describeMatch(match.row, entry, match.query) };
  };
  return {
    results: results.map(createResult),
    otherLanguageSections: sections.map(({ language, matches }) => ({
      language,
      results: matches.map(createResult),
    })),
    suggestions: suggestions.map(({ rank }) => ({
      ...getEntry(rank),
      match: { kind: 'lemma', range: null },
    })),
    compound: split && describeCompound(query.core.text, split, getEntry),
    hasHiddenMatches,
  };
}

/** Answers the Search screen. docs/search.md describes the behaviour. */
export async function searchEntries(
  database: Database,
  { filters = {}, limit = MAX_RESULT_COUNT, ...requiredFields }: SearchRequest,
): Promise<SearchResponse> {
  const request = { ...requiredFields, filters, limit: Math.min(limit, MAX_RESULT_COUNT) };
  validateRequest(request);
  const { translationLanguage } = request;
  if (request.query.trim() === '' && hasFilters(filters)) {
    const results = await browseEntries(database, filters, translationLanguage, request.limit);
    return { ...EMPTY_RESPONSE, results };
  }
  const query = parseQuery(request.query, request.language);
  if (!query) {
    return EMPTY_RESPONSE;
  }
  const matches = await findMatches(database, request);
  const alternatives = await findAlternatives(database, query, request, matches);
  return createResponse(database, query, translationLanguage, { ...matches, ...alternatives });
}
