import { QueryClient } from '@tanstack/react-query';

/** The defaults suit local databases: no retries, and no pause while the phone is offline. */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, structuralSharing: false, gcTime: 60_000 },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}
