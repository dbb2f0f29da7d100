import { useList, useResource } from './queries';

export const useReport = (query) => useResource('/reports', query, { keepPrevious: true });

/** `records` is `tasks` or `loans`. */
export const useReportRecords = (records, query) => useList(`/reports/${records}`, query);

export const useScopeTypes = () => useResource('/reports/scopes');

export const useScopes = (type, params) => useList(`/reports/scopes/${type}`, params, { persist: !params.q });
