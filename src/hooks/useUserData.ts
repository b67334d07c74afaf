import { useIsFocused } from '@react-navigation/native';
import {
  keepPreviousData,
  useMutation,
  useQuery,
  useQueryClient,
  type QueryKey,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { Database, DisplayLanguages } from '@wortfarbe/dictionary';
import { useCallback } from 'react';
import { useDatabases } from '../database/DatabasesContext';
import { refreshNounProgress } from '../database/refreshNounProgress';
import type { UserScope } from '../database/userScope';
import { useAppSelector } from '../store/hooks';
import { useAccountServices } from '../sync/AccountContext';
import { useDisplayLanguages } from './useSettings';
import { useShowSaveError } from './useShowSaveError';

/** The key prefix of every query and mutation on the user database. */
export const USER_DATA_KEY = ['userData'] as const;

interface UserDataContext {
  scope: UserScope;
  dictionary: Database;
  languages: DisplayLanguages;
  nowMs: number;
}

function useUserDataContext(): Omit<UserDataContext, 'nowMs'> {
  const { dictionary, userDatabase } = useDatabases();
  const ownerId = useAppSelector((state) => state.account.ownerId);
  return {
    scope: { database: userDatabase, ownerId },
    dictionary,
    languages: useDisplayLanguages(),
  };
}

/** Reads the current owner's data, and reads it again after each change. */
export function useUserQuery<Data>(
  key: QueryKey,
  load: (context: UserDataContext) => Promise<Data>,
  isSubscribed = true,
): UseQueryResult<Data> {
  const context = useUserDataContext();
  return useQuery({
    queryKey: [...USER_DATA_KEY, context.scope.ownerId, context.languages, ...key],
    queryFn: () => load({ ...context, nowMs: Date.now() }),
    placeholderData: keepPreviousData,
    subscribed: isSubscribed,
  });
}

/** A user query for large reads: it waits while its screen is hidden, so that a quiz stays smooth. */
export function useFocusedUserQuery<Data>(
  key: QueryKey,
  load: (context: UserDataContext) => Promise<Data>,
): UseQueryResult<Data> {
  return useUserQuery(key, load, useIsFocused());
}

/** Returns a function that updates the derived tables and reloads every user query. */
export function useRefreshUserData(): () => Promise<void> {
  const queryClient = useQueryClient();
  const { dictionary, userDatabase } = useDatabases();
  return useCallback(async () => {
    await queryClient.invalidateQueries({ queryKey: USER_DATA_KEY });
    // A failed refresh leaves its nouns marked stale, and the next call repeats it.
    const refreshedCount = await refreshNounProgress(userDatabase, dictionary).catch(() => 0);
    if (refreshedCount > 0) {
      await queryClient.invalidateQueries({ queryKey: USER_DATA_KEY });
    }
  }, [queryClient, userDatabase, dictionary]);
}

/** Writes the current owner's data. Writes run in order, and a failed one shows a toast. */
export function useUserMutation<Variables = void, Result = void>(
  write: (context: UserDataContext, variables: Variables) => Promise<Result>,
): UseMutationResult<Result, Error, Variables> {
  const context = useUserDataContext();
  const refreshUserData = useRefreshUserData();
  const { accountManager } = useAccountServices();
  const showSaveError = useShowSaveError();
  return useMutation({
    mutationKey: USER_DATA_KEY,
    mutationFn: (variables: Variables) =>
      accountManager.runAsOwner((scope) =>
        write({ ...context, scope, nowMs: Date.now() }, variables),
      ),
    onSuccess: () => void refreshUserData(),
    onError: showSaveError,
  });
}
