import { setFavourite, type FavouriteChange } from '../database/favourites';
import { useUserMutation } from './useUserData';

export function useSetFavourite(): (change: FavouriteChange) => void {
  return useUserMutation(({ scope, nowMs }, change: FavouriteChange) =>
    setFavourite(scope, change, nowMs),
  ).mutate;
}
