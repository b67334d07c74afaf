import type { UseQueryResult } from '@tanstack/react-query';
import { searchEntries, type SearchFilters, type SearchResponse } from '@wortfarbe/dictionary';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useDictionaryQuery } from '../../hooks/useDictionaryQuery';
import { useSetting } from '../../hooks/useSettings';

const DEBOUNCE_DELAY_MS = 150;

export function hasFilters(filters: SearchFilters): boolean {
  return Object.values(filters).some((value) => value !== undefined);
}

export interface Search extends SearchResponse {
  /** The request that this response answers, which can be older than what is typed. */
  query: string;
  filters: SearchFilters;
}

/** The data is null without a query and filters. Each request has its own cache key, so a slow response never replaces a newer one. */
export function useSearch(
  typedQuery: string,
  filters: SearchFilters,
): UseQueryResult<Search | null> {
  const language = useSetting('searchLanguage');
  const query = useDebouncedValue(typedQuery.trim(), DEBOUNCE_DELAY_MS);
  return useDictionaryQuery(
    ['search', query, language, filters],
    async (dictionary, { translationLanguage }) => {
      if (query === '' && !hasFilters(filters)) {
        return null;
      }
      return {
        query,
        filters,
        ...(await searchEntries(dictionary, { query, language, translationLanguage, filters })),
      };
    },
  );
}
