import { api } from './client';
import { useList, useResource } from './queries';

/** How often an open app asks for news. */
export const NEWS_INTERVAL = 30_000;

const polling = { refetchInterval: NEWS_INTERVAL };

export const useNotifications = () => useList('/notifications', {}, polling);
export const useUnreadCount = () => useResource('/notifications/unread', {}, polling).data?.count ?? 0;
export const getNotifications = async (params) => (await api.get('/notifications', params)).items;

/** Without `ids`, all of them. */
export const markRead = (ids) => api.post('/notifications/read', { ids });

export const usePreferences = () => useResource('/notifications/preferences');
export const updatePreferences = (changes) => api.patch('/notifications/preferences', changes);

export const registerDevice = (token) => api.put(`/notifications/devices/${token}`, {});
