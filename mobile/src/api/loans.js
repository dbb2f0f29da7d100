import { api } from './client';
import { useList, useResource } from './queries';

export const useLoans = (filters) => useList('/loans', filters);
export const useFirstRequests = (enabled) => useList(enabled ? '/loans' : null, { stage: 'waiting', limit: 3 });
export const useLoan = (id) => useResource(`/loans/${id}`);
export const useCatalogue = (q) => useList('/loans/catalogue', { q }, { keepPrevious: true });
export const useBorrowers = (q) => useList('/loans/borrowers', { q }, { keepPrevious: true });
export const useBorrower = (id) => useResource(`/loans/borrowers/${id}`);

export const requestLoan = (body) => api.post('/loans', body);

/** `action` is `approve`, `reject`, `withdraw` or `return`. */
export const actOnLoan = ({ id }, action, body) => api.post(`/loans/${id}/${action}`, body);
