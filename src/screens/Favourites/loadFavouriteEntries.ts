import {
  filterAskableNounIds,
  listIdsAlphabetically,
  loadEntrySummaries,
  type EntrySummary,
} from '@wortfarbe/dictionary';
import { listFavourites } from '../../database/favourites';
import type { Settings } from '../../database/settings';
import type { QuizContext } from '../../quiz/quizLifecycle';

export const FAVOURITES_PAGE_SIZE = 200;

export interface FavouriteEntry {
  id: number;
  entry: EntrySummary;
  addedAt: number | undefined;
}

interface FavouriteList {
  items: FavouriteEntry[];
  hasMore: boolean;
  /** Counted over all favourites. */
  askableCount: number;
}

/** Loads the first `rowCount` favourites. One whose id this dictionary lacks is left out. */
export async function loadFavouriteEntries(
  { scope, dictionary, languages }: QuizContext,
  order: Settings['favouritesOrder'],
  rowCount: number,
): Promise<FavouriteList> {
  const favourites = await listFavourites(scope);
  const addedAtById = new Map(favourites.map(({ entryId, addedAt }) => [entryId, addedAt]));
  const ids = [...addedAtById.keys()];
  const visibleIds =
    order === 'alphabetical'
      ? await listIdsAlphabetically(dictionary, ids, rowCount)
      : ids.slice(0, rowCount);
  const entries = await loadEntrySummaries(dictionary, visibleIds, languages.translationLanguage);
  return {
    items: entries.map((entry) => ({ id: entry.id, entry, addedAt: addedAtById.get(entry.id) })),
    hasMore: ids.length > rowCount,
    askableCount: (await filterAskableNounIds(dictionary, ids, ids)).length,
  };
}
