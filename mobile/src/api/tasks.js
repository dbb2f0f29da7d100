import { api } from './client';
import { useList, useResource } from './queries';

export const useTasks = (filters) => useList('/tasks', filters);
export const useTaskCounts = (filters) => useResource('/tasks/counts', filters);
export const useTask = (id) => useResource(`/tasks/${id}`);
export const createTask = (body) => api.post('/tasks', body);
export const updateTask = (id, changes) => api.patch(`/tasks/${id}`, changes);

export const useComments = (taskId) => useList(`/tasks/${taskId}/comments`, {}, { all: true });
export const addComment = (taskId, body) => api.post(`/tasks/${taskId}/comments`, body);
