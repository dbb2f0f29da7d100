import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '../../../../domain/limits.js';
import { createResetLink, deleteUser, updateUser, usePerson } from '../../api/accounts';
import { useRoles } from '../../api/people';
import { useAction } from '../../api/useAction';
import {
  FormScreen,
  GroupsField,
  RolesField,
  SwitchField,
  TextField,
  useDeletion,
  useForm,
  WhenLoaded,
} from '../../components/ui';
import { goBack } from '../../navigation/goBack';
import { adminOnly } from './adminOnly';
import { LinkDialog } from './LinkDialog';
import { useMemberRoleId } from './roles';

const BACK = '/admin';

function UserForm({ user }) {
  const { t } = useTranslation('admin');
  const memberRoleId = useMemberRoleId();
  const [link, setLink] = useState(null);
  const { displayName, groupIds, active } = user;

  const form = useForm({
    defaultValues: { displayName, groupIds, active, roleIds: user.roleIds.filter((id) => id !== memberRoleId) },
    record: user,
    save: (changes) => updateUser(user.id, changes),
    success: t('saved'),
    onSaved: () => goBack(BACK),
  });
  const resetPassword = useAction(() => createResetLink(user.id), { onSuccess: setLink });
  const deletion = useDeletion(form, () => deleteUser(user.id), {
    label: t('deleteUser'),
    name: displayName,
    consequence: t('deleteUserHelp'),
    back: BACK,
  });

  const links = [active && { label: t('resetLink'), icon: 'key-outline', onPress: resetPassword.run }, deletion];
  return (
    <FormScreen form={form} title={displayName} subtitle={user.email} back={BACK} links={links}>
      <TextField name="displayName" label={t('personName')} required maxLength={LIMITS.name} />
      <RolesField
        name="roleIds"
        label={t('tabs.roles')}
        hint={t('rolesHint')}
        multiple
        params={{ except: [memberRoleId] }}
      />
      <GroupsField name="groupIds" label={t('tabs.groups')} multiple />
      <SwitchField name="active" label={t('active')} hint={t('activeHint')} />
      {link && (
        <LinkDialog
          title={t('resetLink')}
          path="/reset-password"
          recipient={displayName}
          {...link}
          onClose={() => setLink(null)}
        />
      )}
    </FormScreen>
  );
}

export const UserScreen = adminOnly(function User() {
  const { t } = useTranslation('admin');
  const user = usePerson(useLocalSearchParams().id);
  const roles = useRoles();
  return (
    <WhenLoaded query={roles.data && !roles.hasNextPage ? user : roles} title={t('tabs.users')} back={BACK}>
      {() => user.data && <UserForm user={user.data} />}
    </WhenLoaded>
  );
});
