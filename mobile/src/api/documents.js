import { useQueries, useQuery } from '@tanstack/react-query';
import { api } from './client';
import { useList, useResource } from './queries';

const WHILE_READING = 2_500;

const isBeingRead = (document) => document?.textStatus === 'pending';
const followsOne = { refetchInterval: ({ state }) => isBeingRead(state.data) && WHILE_READING };
const followsList = {
  refetchInterval: ({ state }) =>
    Boolean(state.data?.pages.some(({ items }) => items.some(isBeingRead))) && WHILE_READING,
};

export const useFolder = (id) => useResource(id && `/folders/${id}`);
export const useSubfolders = (parentId) => useList(parentId && '/folders', { parentId }, { all: true });
export const useSharedFolders = () => useList('/shared/folders', {}, { all: true });
export const getFolder = (id) => api.get(`/folders/${id}`);
export const createFolder = (body) => api.post('/folders', body);
export const updateFolder = (id, changes) => api.patch(`/folders/${id}`, changes);
export const deleteFolder = ({ id }) => api.delete(`/folders/${id}`);

export const useDocument = (id) => useResource(`/documents/${id}`, {}, followsOne);
export const useDocuments = (folderId) => useList('/documents', { folderId }, followsList);
export const useSharedDocuments = () => useList('/shared/documents', {}, followsList);
export const useBin = () => useList('/bin');
export const createDocument = (body) => api.post('/documents', body);
export const updateDocument = (id, changes) => api.patch(`/documents/${id}`, changes);
export const deleteDocument = ({ id }) => api.delete(`/documents/${id}`);
export const restoreDocument = ({ id }) => api.post(`/documents/${id}/restore`);

/** `status` is `pending` or `failed`. */
export const useUnreadDocuments = (status) => useList('/extraction/pending', { status }, followsList);
export const retryText = ({ id }) => api.post(`/documents/${id}/retry-text`);

// A page can be a large picture, so it is forgotten soon and never stored.
export const usePreview = (id, params) =>
  useResource(`/documents/${id}/preview`, params, { keepPrevious: true, persist: false, gcTime: 60_000 });

export const useDocumentsById = (ids) =>
  useQueries({
    queries: ids.map((id) => ({ queryKey: [`/documents/${id}`, 'name'], queryFn: () => api.get(`/documents/${id}`) })),
    combine: (queries) => ({
      items: queries.flatMap(({ data }) => data ?? []),
      isFetching: queries.some(({ isFetching }) => isFetching),
    }),
  });

/** For each of the documents that some of these people and groups cannot open: `{ title, count, names }`. */
export function useUnableToOpen(documentIds, principalIds) {
  const { data } = useQuery({
    queryKey: ['/documents/readers-check', documentIds, principalIds],
    queryFn: () => api.post('/documents/readers-check', { documentIds, principalIds }),
    enabled: documentIds.length > 0 && principalIds.length > 0,
  });
  return data?.items ?? [];
}
