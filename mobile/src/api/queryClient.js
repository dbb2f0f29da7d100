import { QueryCache, QueryClient } from '@tanstack/react-query';
import { isRefusal } from './errors';

export const queryClient = new QueryClient({
  queryCache: new QueryCache({
    // What may no longer be read must not stay on screen, or in the offline cache.
    onError: (error, query) => isRefusal(error) && query.setState({ data: undefined, dataUpdatedAt: 0 }),
  }),
  defaultOptions: {
    queries: {
      staleTime: 1_000,
      gcTime: 24 * 60 * 60_000,
      // A retry waits for the connection to return. Any other failure is shown at once, with a Retry button.
      retry: (failures, error) => error.code === 'offline' && failures < 2,
      retryDelay: 0,
    },
  },
});

/** One write can change lists, counts and reports anywhere, so all are marked stale; only those on screen reload. */
export const refreshData = () => queryClient.invalidateQueries();
