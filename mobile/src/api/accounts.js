import { useQuery } from '@tanstack/react-query';
import { openSession } from '../auth/session';
import { apiUrl } from './address';
import { api } from './client';
import { useList, useResource } from './queries';
import { send } from './transport';

export const signIn = (body) => openSession('/auth/signin', body);
export const createWorkspace = (body) => openSession('/workspaces', body);
export const acceptInvite = (body) => openSession('/invites/accept', body);
export const resetPassword = (body) => openSession('/auth/reset-password', body);

/** For a visitor, whose server may be one that the app has not settled on yet. */
function usePublicCall(server, path, data) {
  return useQuery({
    queryKey: [server, path, data],
    queryFn: () => send({ method: data ? 'post' : 'get', url: apiUrl(path, server), data }),
    enabled: Boolean(server),
    networkMode: 'always',
    retry: false,
  });
}

export const useServerState = (server) => usePublicCall(server, '/health');
export const useInvitePreview = (server, token) => usePublicCall(server, '/invites/preview', { token });

export const renameMe = ({ displayName }) => api.patch('/me', { displayName });
export const changePassword = (body) => api.post('/me/password', body);
export const updateWorkspace = (changes) => api.patch('/workspace', changes);

export const usePerson = (id) => useResource(`/users/${id}`);
export const updateUser = (id, changes) => api.patch(`/users/${id}`, changes);
export const deleteUser = (id) => api.delete(`/users/${id}`);
export const createResetLink = (id) => api.post(`/users/${id}/reset-link`);

export const useGroup = (id) => useResource(id ? `/groups/${id}` : null);
export const createGroup = (body) => api.post('/groups', body);
export const updateGroup = (id, changes) => api.patch(`/groups/${id}`, changes);
export const deleteGroup = (id) => api.delete(`/groups/${id}`);

export const useRole = (id) => useResource(id ? `/roles/${id}` : null);
export const createRole = (body) => api.post('/roles', body);
export const updateRole = (id, changes) => api.patch(`/roles/${id}`, changes);
export const deleteRole = (id) => api.delete(`/roles/${id}`);

export const useInvites = () => useList('/invites');
export const createInvite = (body) => api.post('/invites', body);
export const withdrawInvite = (id) => api.delete(`/invites/${id}`);
