import { isPast } from 'date-fns/isPast';
import { useTranslation } from 'react-i18next';
import { createInvite, useInvites, withdrawInvite } from '../../api/accounts';
import { useAction } from '../../api/useAction';
import { FormDialog, GroupsField, PagedList, RolesField, Row, StatusChip, useForm } from '../../components/ui';
import { useFormat } from '../../i18n/format';
import { EmailField } from '../accounts/entryForm';
import { useMemberRoleId } from './roles';

export function InviteDialog({ onCreated, onClose }) {
  const { t } = useTranslation('admin');
  const form = useForm({
    defaultValues: { email: '', roleIds: [], groupIds: [] },
    save: createInvite,
    onSaved: onCreated,
  });
  return (
    <FormDialog form={form} title={t('inviteTitle')} submitLabel={t('createLink')} onClose={onClose}>
      <EmailField autoComplete="off" autoFocus />
      <RolesField
        name="roleIds"
        label={t('tabs.roles')}
        hint={t('rolesHint')}
        multiple
        params={{ except: [useMemberRoleId()] }}
      />
      <GroupsField name="groupIds" label={t('tabs.groups')} multiple />
    </FormDialog>
  );
}

export function InviteList({ onRenewed }) {
  const { t } = useTranslation('admin');
  const format = useFormat();
  const renew = useAction(({ email, roleIds, groupIds }) => createInvite({ email, roleIds, groupIds }), {
    confirm: { title: t('renewTitle'), message: t('oldLinkStops'), confirmLabel: t('createLink') },
    onSuccess: onRenewed,
  });
  const withdraw = useAction(({ id }) => withdrawInvite(id), {
    confirm: ({ email }) => ({
      title: t('withdrawTitle', { email }),
      message: t('oldLinkStops'),
      confirmLabel: t('withdraw'),
      danger: true,
    }),
  });

  const renderInvite = (invite) => (
    <Row
      icon="email-outline"
      title={invite.email}
      subtitle={
        isPast(invite.expiresAt) ? (
          <StatusChip tone="red" label={t('expired')} />
        ) : (
          t('validUntil', { time: format.dateTime(invite.expiresAt) })
        )
      }
      menu={[
        { label: t('newLink'), icon: 'link-plus', onPress: () => renew.run(invite) },
        { label: t('withdraw'), icon: 'link-off', danger: true, onPress: () => withdraw.run(invite) },
      ]}
    />
  );
  return (
    <PagedList
      query={useInvites()}
      renderItem={renderInvite}
      empty={{ icon: 'email-outline', title: t('noInvites'), message: t('noInvitesHelp') }}
    />
  );
}
