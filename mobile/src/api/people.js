import { useList } from './queries';

export const usePeople = (ids) => useList(ids.length > 0 ? '/users' : null, { ids }, { all: true, keepPrevious: true });
export const usePeopleSearch = (q, params) => useList('/users', { q, ...params }, { keepPrevious: true, persist: !q });

export const useGroups = () => useList('/groups', {}, { all: true });
export const useGroupSearch = (q, params) => useList('/groups', { q, ...params }, { keepPrevious: true, persist: !q });

export const useRoles = () => useList('/roles', {}, { all: true });
