import { useScopes } from '../../api/reports';

export const SCOPE_ICONS = {
  me: 'account-circle-outline',
  user: 'account-outline',
  group: 'account-group-outline',
  project: 'briefcase-outline',
  workspace: 'domain',
};

/** For a picker of the people, groups or projects whose report the user may see. `known` names one already chosen. */
export const scopeSource = (type, known) => ({
  useSearch: (q, params) => useScopes(type, { q, ...params }),
  useChosen: () => ({ items: known ? [known] : [] }),
  labelOf: (scope) => scope.name,
});
