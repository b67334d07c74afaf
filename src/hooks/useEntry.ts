import type { UseQueryResult } from '@tanstack/react-query';
import { loadEntry, type Entry } from '@wortfarbe/dictionary';
import { useDictionaryQuery } from './useDictionaryQuery';

/** The data is null if the dictionary has no entry with `entryId`. */
export function useEntry(entryId: number): UseQueryResult<Entry | null> {
  return useDictionaryQuery(['entry', entryId], (dictionary, languages) =>
    loadEntry(dictionary, entryId, languages),
  );
}
