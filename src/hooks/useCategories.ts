import type { UseQueryResult } from '@tanstack/react-query';
import { listCategories, type Category } from '@wortfarbe/dictionary';
import { useDictionaryQuery } from './useDictionaryQuery';

export function useCategories(): UseQueryResult<Category[]> {
  return useDictionaryQuery(['categories'], (dictionary, languages) =>
    listCategories(dictionary, languages.interfaceLanguage),
  );
}
