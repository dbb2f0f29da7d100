import { useGroups, useGroupSearch, usePeople, usePeopleSearch, useRoles } from '../../../api/people';
import { i18n } from '../../../i18n';
import { formatsFor } from '../../../i18n/format';
import { PickerField } from './Picker';

const roleName = (role) => formatsFor(i18n.language).roleName(role);

// Roles are few, and the built-in ones go by their translated names, so they are searched here.
function useRoleSearch(q, { except = [] } = {}) {
  const roles = useRoles();
  const matches = (role) => roleName(role).toLowerCase().includes(q.toLowerCase()) && !except.includes(role.id);
  return { ...roles, items: roles.items.filter(matches) };
}

export const peopleSource = {
  useSearch: usePeopleSearch,
  useChosen: usePeople,
  labelOf: (person) => person.displayName,
  detailOf: (person) => person.email,
};
export const groupsSource = { useSearch: useGroupSearch, useChosen: useGroups, labelOf: (group) => group.name };
export const rolesSource = { useSearch: useRoleSearch, useChosen: useRoles, labelOf: roleName };

export const PeopleField = (props) => <PickerField source={peopleSource} {...props} />;
export const GroupsField = (props) => <PickerField source={groupsSource} {...props} />;
export const RolesField = (props) => <PickerField source={rolesSource} {...props} />;
