import { api } from './client';
import { useList, useResource } from './queries';

export const useGoals = (filters) => useList('/goals', filters);
export const useGoal = (id) => useResource(`/goals/${id}`);
export const useGoalHistory = (terms) => useResource('/goals/history', terms, { persist: false });

export const createGoal = (body) => api.post('/goals', body);
export const createMemberGoals = (body) => api.post('/goals/for-members', body);
export const copyGoals = (goalIds) => api.post('/goals/copy', { goalIds });
export const updateGoal = (id, changes) => api.patch(`/goals/${id}`, changes);
export const deleteGoal = (id) => api.delete(`/goals/${id}`);
