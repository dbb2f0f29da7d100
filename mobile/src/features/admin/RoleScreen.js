import { useLocalSearchParams } from 'expo-router';
import xor from 'lodash/xor';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '../../../../domain/limits.js';
import { PERMISSIONS } from '../../../../domain/permissions.js';
import { createRole, deleteRole, updateRole, useRole } from '../../api/accounts';
import {
  Card,
  FormScreen,
  Notice,
  Row,
  Screen,
  TextField,
  Toggle,
  useDeletion,
  useForm,
  WhenLoaded,
} from '../../components/ui';
import { useFormat } from '../../i18n/format';
import { goBack } from '../../navigation/goBack';
import { adminOnly } from './adminOnly';
import { permissionKey } from './roles';

const BACK = '/admin?tab=roles';

function PermissionToggles() {
  const { t } = useTranslation('admin');
  const { value: held, onChange } = useController({ name: 'perms' }).field;
  return (
    <Card>
      {PERMISSIONS.map((permission) => (
        <Toggle
          key={permission}
          label={t(`permissions.${permissionKey(permission)}`)}
          hint={t(`permissionHints.${permissionKey(permission)}`)}
          value={held.includes(permission)}
          onChange={() => onChange(xor(held, [permission]))}
        />
      ))}
    </Card>
  );
}

function RoleForm({ role }) {
  const { t } = useTranslation('admin');
  const form = useForm({
    defaultValues: { name: role?.name ?? '', perms: role?.perms ?? [] },
    record: role,
    save: (body) => (role ? updateRole(role.id, body) : createRole(body)),
    errorFields: { name_taken: 'name' },
    success: t('saved'),
    onSaved: () => goBack(BACK),
  });
  const deletion = useDeletion(form, () => deleteRole(role.id), {
    label: t('deleteRole'),
    name: role?.name,
    consequence: t('deleteRoleHelp'),
    back: BACK,
  });

  return (
    <FormScreen form={form} title={role?.name ?? t('newRole')} back={BACK} actions={[role && deletion]}>
      <TextField name="name" label={t('name')} required maxLength={LIMITS.name} autoFocus={!role} />
      <PermissionToggles />
    </FormScreen>
  );
}

function BuiltInRole({ role }) {
  const { t } = useTranslation('admin');
  return (
    <Screen title={useFormat().roleName(role)} width="form" back={BACK}>
      <Notice message={t('errors:built_in_role')} />
      <Card padded={false}>
        {role.perms.map(permissionKey).map((key) => (
          <Row
            key={key}
            icon="check"
            iconTone="success"
            title={t(`permissions.${key}`)}
            subtitle={t(`permissionHints.${key}`)}
          />
        ))}
        {role.perms.length === 0 && <Row icon="account-multiple-outline" title={t('everyoneHasIt')} />}
      </Card>
    </Screen>
  );
}

export const NewRoleScreen = adminOnly(RoleForm);

export const RoleScreen = adminOnly(function Role() {
  const { t } = useTranslation('admin');
  return (
    <WhenLoaded query={useRole(useLocalSearchParams().id)} title={t('tabs.roles')} back={BACK}>
      {(role) => (role.builtIn ? <BuiltInRole role={role} /> : <RoleForm role={role} />)}
    </WhenLoaded>
  );
});
