import { QueryClient } from '@tanstack/react-query';

/** A `staleTime` for what each card's Review needs, so that going from card to card does not fetch it anew. */
export const RECENT_MS = 30_000;

/** Offline, a request fails at once and says so; every query runs again when the server is back. */
export const createQueryClient = (): QueryClient =>
  new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, refetchOnReconnect: 'always' },
      mutations: { networkMode: 'always' },
    },
  });
