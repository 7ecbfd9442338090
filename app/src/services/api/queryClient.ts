import { QueryClient } from '@tanstack/react-query';

/** Offline, a request fails at once and says so; every query runs again when the server is back. */
export const createQueryClient = (): QueryClient =>
  new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, refetchOnReconnect: 'always' },
      mutations: { networkMode: 'always' },
    },
  });
