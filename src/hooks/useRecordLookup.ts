import { useEffect } from 'react';
import { recordLookup } from '../database/lookups';
import { useUserMutation } from './useUserData';

/** Adds `entryId` to the recent lookups when the calling screen opens. */
export function useRecordLookup(entryId: number): void {
  const { mutate } = useUserMutation(({ scope }, id: number) => recordLookup(scope, id));
  useEffect(() => mutate(entryId), [mutate, entryId]);
}
