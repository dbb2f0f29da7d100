import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect, useMemo } from 'react';
import { api } from './client';
import { queryClient } from './queryClient';

const LARGEST_PAGE = 200;

function useSharedOptions(path, { keepPrevious, persist = true, enabled = true, ...options }) {
  return {
    enabled: Boolean(path) && enabled,
    // Screens under the top one stay mounted. They reload when they are shown again, not after every write.
    subscribed: useIsFocused(),
    placeholderData: keepPrevious ? keepPreviousData : undefined,
    meta: { persist },
    ...options,
  };
}

export function useResource(path, params = {}, options = {}) {
  return useQuery({
    queryKey: [path, params],
    queryFn: ({ signal }) => api.get(path, params, { signal }),
    ...useSharedOptions(path, options),
  });
}

const pagesOf = (path, params) => ({
  queryKey: [path, params, 'pages'],
  queryFn: ({ pageParam, signal }) => api.get(path, { ...params, cursor: pageParam }, { signal }),
  initialPageParam: null,
  getNextPageParam: (page) => page.nextCursor,
});

/** Sends a list's first request now, rather than after the render in which `useList` asks for it. */
export const preloadList = (path, params, { gcTime }) =>
  queryClient.prefetchInfiniteQuery({ ...pagesOf(path, params), gcTime });

/** A list that pages by cursor, with its rows so far as `items`. */
export function useList(path, params = {}, { all = false, ...options } = {}) {
  const query = useInfiniteQuery({
    ...pagesOf(path, all ? { limit: LARGEST_PAGE, ...params } : params),
    ...useSharedOptions(path, options),
  });
  const { data, hasNextPage, fetchStatus, isError, fetchNextPage } = query;

  useEffect(() => {
    if (all && hasNextPage && fetchStatus === 'idle' && !isError) fetchNextPage();
  }, [all, data, hasNextPage, fetchStatus, isError, fetchNextPage]);

  const items = useMemo(() => data?.pages.flatMap((page) => page.items) ?? [], [data]);
  return { ...query, items, firstPage: data?.pages[0] };
}
