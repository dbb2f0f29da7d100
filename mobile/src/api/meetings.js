import { api } from './client';
import { useList, useResource } from './queries';

export const useMeetings = (span) => useList('/meetings', span, { all: true });
export const useMeeting = (id) => useResource(`/meetings/${id}`);
export const createMeeting = (body) => api.post('/meetings', body);
export const updateMeeting = (id, changes) => api.patch(`/meetings/${id}`, changes);
export const cancelMeeting = (id) => api.delete(`/meetings/${id}`);
export const findConflicts = (slot) => api.post('/meetings/conflicts', slot);

export const useAnswers = (id) => useList(`/meetings/${id}/rsvps`);
export const answerMeeting = (id, answer) => api.put(`/meetings/${id}/rsvp`, { answer });
