import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '../../../../domain/limits.js';
import { createGroup, deleteGroup, updateGroup, useGroup } from '../../api/accounts';
import { FormScreen, PeopleField, TextField, useDeletion, useForm, WhenLoaded } from '../../components/ui';
import { goBack } from '../../navigation/goBack';
import { adminOnly } from './adminOnly';

const BACK = '/admin?tab=groups';

function GroupForm({ group }) {
  const { t } = useTranslation('admin');
  const form = useForm({
    defaultValues: { name: group?.name ?? '', leadId: group?.leadId ?? null, memberIds: group?.memberIds ?? [] },
    record: group,
    save: (body) => (group ? updateGroup(group.id, body) : createGroup(body)),
    errorFields: { name_taken: 'name' },
    success: t('saved'),
    onSaved: () => goBack(BACK),
  });
  const deletion = useDeletion(form, () => deleteGroup(group.id), {
    label: t('deleteGroup'),
    name: group?.name,
    consequence: t('deleteGroupHelp'),
    back: BACK,
  });

  return (
    <FormScreen form={form} title={group?.name ?? t('newGroup')} back={BACK} actions={[group && deletion]}>
      <TextField name="name" label={t('name')} required maxLength={LIMITS.name} autoFocus={!group} />
      <PeopleField name="leadId" label={t('lead')} hint={t('leadHint')} />
      <PeopleField name="memberIds" label={t('members')} multiple />
    </FormScreen>
  );
}

export const NewGroupScreen = adminOnly(GroupForm);

export const GroupScreen = adminOnly(function Group() {
  const { t } = useTranslation('admin');
  return (
    <WhenLoaded query={useGroup(useLocalSearchParams().id)} title={t('tabs.groups')} back={BACK}>
      {(group) => <GroupForm group={group} />}
    </WhenLoaded>
  );
});
