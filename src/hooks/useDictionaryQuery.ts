import {
  keepPreviousData,
  useQuery,
  type QueryKey,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { Database, DisplayLanguages } from '@wortfarbe/dictionary';
import { useDatabases } from '../database/DatabasesContext';
import { useDisplayLanguages } from './useSettings';

/** Reads the dictionary in the display languages. Keeps the previous data while `key` changes. */
export function useDictionaryQuery<Data>(
  key: QueryKey,
  load: (dictionary: Database, languages: DisplayLanguages) => Promise<Data>,
): UseQueryResult<Data> {
  const { dictionary } = useDatabases();
  const languages = useDisplayLanguages();
  return useQuery({
    queryKey: ['dictionary', languages, ...key],
    queryFn: () => load(dictionary, languages),
    placeholderData: keepPreviousData,
    staleTime: Infinity,
  });
}
