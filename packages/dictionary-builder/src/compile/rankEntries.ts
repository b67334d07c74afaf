import { CEFR_LEVELS, encodeFacets, type Facet } from '@wortfarbe/dictionary';

import type { ContentEntry } from '../content/entryRows';
import type { Content } from '../content/readContent';
import type { Translations } from '../content/translationRows';

export type RankedEntry = ContentEntry & {
  rank: number;
  facets: number;
  translations: Translations;
};
export type RankedNoun = Extract<RankedEntry, { wordType: 'noun' }>;

function listFacets(entry: ContentEntry): Facet[] {
  const facets: Facet[] = [entry.wordType, entry.level];
  if (entry.wordType === 'noun') {
    facets.push(
      ...(entry.grammar.takesNoArticle ? ['articleless' as const] : entry.grammar.genders),
    );
  }
  if (entry.wordType === 'verb' && entry.grammar.reflexiveCase !== null) {
    facets.push('reflexive');
  }
  if (entry.labels.includes('vulgar') || entry.labels.includes('offensive')) {
    facets.push('sensitive');
  }
  return facets;
}

function compareByUsefulness(left: ContentEntry, right: ContentEntry): number {
  const levelDifference = CEFR_LEVELS.indexOf(left.level) - CEFR_LEVELS.indexOf(right.level);
  return levelDifference || right.zipf - left.zipf || left.id - right.id;
}

/** Orders the entries by level, then frequency. A core translation wins over an imported one. */
export function rankEntries(content: Content): RankedEntry[] {
  const translationsById = new Map(
    [...content.importedTranslations, ...content.coreTranslations].map(({ row }) => [
      row.id,
      row.translations,
    ]),
  );
  return content.entries
    .map(({ row }) => row)
    .sort(compareByUsefulness)
    .map((entry, rank) => ({
      ...entry,
      rank,
      facets: encodeFacets(listFacets(entry)),
      translations: { en: entry.english, ...translationsById.get(entry.id) },
    }));
}

export function filterNouns(entries: readonly RankedEntry[]): RankedNoun[] {
  return entries.filter((entry) => entry.wordType === 'noun');
}
