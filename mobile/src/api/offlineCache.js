import AsyncStorage from '@react-native-async-storage/async-storage';
import { dehydrate, hydrate } from '@tanstack/react-query';
import throttle from 'lodash/throttle';
import { onSignOut, useSession } from '../auth/session';
import { queryClient } from './queryClient';

const KEY = 'ewms.cache';
const MAX_ENTRIES = 80;
// Android cannot read back a stored value above 2 MB, and a character may take three bytes.
const MAX_CHARACTERS = 600_000;
const MAX_AGE = 30 * 24 * 60 * 60_000;
const PAGES_KEPT = 2;

const isKept = ({ meta, state }) => meta?.persist && state.data !== undefined;

/** The data alone: a failed reload is not remembered, and a long list keeps only its start. */
function entryOf({ queryKey, queryHash, meta, state }) {
  const { pages, pageParams } = state.data;
  const data = pageParams
    ? { pages: pages.slice(0, PAGES_KEPT), pageParams: pageParams.slice(0, PAGES_KEPT) }
    : state.data;
  const settled = {
    status: 'success',
    fetchStatus: 'idle',
    error: null,
    fetchFailureReason: null,
    isInvalidated: true,
  };
  return JSON.stringify({ queryKey, queryHash, meta, state: { ...state, ...settled, data } });
}

export function saveCache() {
  const { user } = useSession.getState();
  if (!user) return undefined;

  const { queries } = dehydrate(queryClient, { shouldDehydrateQuery: isKept });
  const newestFirst = queries.sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt).slice(0, MAX_ENTRIES);
  const entries = [];
  let room = MAX_CHARACTERS;
  for (const entry of newestFirst.map(entryOf)) {
    if (entry.length > room) continue;
    entries.push(entry);
    room -= entry.length;
  }
  // A full device only loses the offline copy.
  return AsyncStorage.setItem(KEY, `{"userId":${JSON.stringify(user.id)},"queries":[${entries}]}`).catch(() => {});
}

export async function restoreCache() {
  const stored = await AsyncStorage.getItem(KEY)
    .then(JSON.parse)
    .catch(() => null);
  if (!stored || stored.userId !== useSession.getState().user?.id) return;
  hydrate(queryClient, { queries: stored.queries.filter(({ state }) => Date.now() - state.dataUpdatedAt < MAX_AGE) });
}

/** Saves after each change of data. Returns a function that stops it. */
export function keepCacheSaved() {
  const saveSoon = throttle(saveCache, 1_000);
  const unsubscribe = queryClient.getQueryCache().subscribe(({ action, query }) => {
    if (query.meta?.persist && (action?.type === 'success' || action?.type === 'setState')) saveSoon();
  });
  return () => {
    saveSoon.cancel();
    unsubscribe();
  };
}

export function forgetCache() {
  queryClient.clear();
  return AsyncStorage.removeItem(KEY);
}

onSignOut(forgetCache);
