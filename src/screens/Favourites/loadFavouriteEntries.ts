import {
  loadEntrySummaries,
  type Database,
  type EntrySummary,
  type Language,
} from '@wortfarbe/dictionary';
import { listFavourites } from '../../database/favourites';
import type { Settings } from '../../database/settings';
import type { UserScope } from '../../database/userScope';

export interface FavouriteEntry {
  id: number;
  entry: EntrySummary;
  addedAt: number | undefined;
}

/** A favourite whose id this dictionary lacks is left out. */
export async function loadFavouriteEntries(
  scope: UserScope,
  dictionary: Database,
  language: Language,
  order: Settings['favouritesOrder'],
): Promise<FavouriteEntry[]> {
  const favourites = await listFavourites(scope);
  const addedAtById = new Map(favourites.map(({ entryId, addedAt }) => [entryId, addedAt]));
  const entries = await loadEntrySummaries(dictionary, [...addedAtById.keys()], language);
  if (order === 'alphabetical') {
    entries.sort((first, second) => first.sortKey - second.sortKey);
  }
  return entries.map((entry) => ({ id: entry.id, entry, addedAt: addedAtById.get(entry.id) }));
}
