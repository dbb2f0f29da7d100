import { api } from './client';
import { preloadList, useList, useResource } from './queries';

// Each keystroke is a query: they are forgotten soon, and kept out of the offline cache, whose room the lists need.
const AS_YOU_TYPE = { keepPrevious: true, persist: false, gcTime: 5 * 60_000 };

export const useSearch = (params) => useList('/search', params, AS_YOU_TYPE);
export const preloadSearch = (params) => preloadList('/search', params, AS_YOU_TYPE);

/** Asked for apart from the hits, which then never wait for the counting. */
export const useFacets = ({ sort, ...params }) =>
  useResource('/search', { ...params, facets: true, limit: 1 }, AS_YOU_TYPE).data?.facets;

export const useSimilarDocuments = (id) => useList(`/documents/${id}/similar`, {}, { persist: false });

export const useRecentSearches = () => useList('/searches/recent', {}, { staleTime: 0 });
export const rememberSearch = (search) => api.post('/searches/recent', search);
export const clearRecentSearches = () => api.delete('/searches/recent');

export const useSavedSearches = () => useList('/searches/saved', {}, { all: true });
export const saveSearch = (search) => api.post('/searches/saved', search);
export const deleteSavedSearch = ({ id }) => api.delete(`/searches/saved/${id}`);

export const useSynonyms = () => useList('/synonyms');
export const createSynonyms = (body) => api.post('/synonyms', body);
export const updateSynonyms = (id, body) => api.patch(`/synonyms/${id}`, body);
export const deleteSynonyms = ({ id }) => api.delete(`/synonyms/${id}`);
