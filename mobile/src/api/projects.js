import { api } from './client';
import { useList, useResource } from './queries';

export const useProjects = (q, params) => useList('/projects', { q, ...params }, { keepPrevious: true, persist: !q });
export const useProjectsById = (ids) => useList(ids.length > 0 ? '/projects' : null, { ids });
export const useProject = (id) => useResource(`/projects/${id}`);
export const createProject = (body) => api.post('/projects', body);
export const updateProject = (id, changes) => api.patch(`/projects/${id}`, changes);

/** Enough of them to tell none from one from several. */
export const useAssignableProjects = () => useResource('/projects', { assignable: true, limit: 2 });

export const useDelegations = (projectId) => useList('/delegations', { projectId }, { all: true });
export const createDelegation = (body) => api.post('/delegations', body);
export const endDelegation = (id) => api.delete(`/delegations/${id}`);
