import { api } from './client';
import { useList, useResource } from './queries';

export const useProcesses = () => useList('/processes', {}, { all: true });
export const useProcess = (id) => useResource(`/processes/${id}`);
export const createProcess = (body) => api.post('/processes', body);
export const updateProcess = (id, changes) => api.patch(`/processes/${id}`, changes);
export const deleteProcess = (id) => api.delete(`/processes/${id}`);
