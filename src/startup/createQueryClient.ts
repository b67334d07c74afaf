import { QueryClient } from '@tanstack/react-query';

/** Never 0: a pending mutation whose screen has closed sets this timer again until it settles. */
const GC_TIME_MS = 60_000;

/** The defaults suit local databases: no retries, and no pause while the phone is offline. */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        retry: false,
        structuralSharing: false,
        gcTime: GC_TIME_MS,
      },
      mutations: { networkMode: 'always', gcTime: GC_TIME_MS },
    },
  });
}
