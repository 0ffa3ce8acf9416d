import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';
import { MINUTE_MS } from '../../functions/domain/time';

/**
 * Marks every query stale, except those with `staleTime: 'static'`. Only the focused screen
 * refetches now; the others refetch when shown.
 */
export const invalidateAllQueries = () => queryClient.invalidateQueries();

export const queryClient = new QueryClient({
  queryCache: new QueryCache({
    // A record that the user may no longer read must leave the screen.
    onError: (error, query) => {
      if (error.reason === 'accessDenied') query.setState({ data: undefined });
    },
  }),
  mutationCache: new MutationCache({
    onSuccess: (_data, _variables, _mutateResult, mutation) => {
      if (!mutation.meta?.skipInvalidation) invalidateAllQueries();
    },
  }),
  defaultOptions: {
    queries: {
      staleTime: MINUTE_MS / 2,
      gcTime: Infinity,
      retry: (failureCount, error) => failureCount < 1 && error.reason === 'unreachable',
    },
    // By default an offline mutation would wait, then book or send long after the user gave up.
    mutations: { networkMode: 'always' },
  },
});
