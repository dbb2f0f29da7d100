import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWorkspace } from '../../auth/session';
import { Screen, SearchBox, SegmentedTabs } from '../../components/ui';
import { useParam } from '../../navigation/useParam';
import { adminOnly } from './adminOnly';
import { InviteDialog, InviteList } from './invites';
import { LinkDialog } from './LinkDialog';
import { GroupList, RoleList, UserList } from './lists';

const TABS = ['users', 'groups', 'roles', 'invites'];

export const AdminScreen = adminOnly(function Admin() {
  const { t } = useTranslation('admin');
  const [asked] = useParam('tab');
  const tab = TABS.includes(asked) ? asked : 'users';
  const [q, setQ] = useParam('q');
  const [inviting, setInviting] = useState(false);
  const [link, setLink] = useState(null);

  const invite = { label: t('invite'), icon: 'account-plus-outline', onPress: () => setInviting(true), writes: true };
  const mainActions = {
    users: invite,
    invites: invite,
    groups: { label: t('newGroup'), href: '/admin/groups/new', writes: true },
    roles: { label: t('newRole'), href: '/admin/roles/new', writes: true },
  };

  function showInviteLink({ token, email, expiresAt }) {
    setInviting(false);
    setLink({ title: t('inviteLink'), path: '/invite', token, expiresAt, recipient: email });
  }

  const toolbar = (
    <>
      <SegmentedTabs
        value={tab}
        options={TABS.map((value) => ({ value, label: t(`tabs.${value}`) }))}
        onChange={(chosen) => router.setParams({ tab: chosen, q: undefined })}
      />
      {['users', 'groups'].includes(tab) && (
        <SearchBox key={tab} label={t(`searchIn.${tab}`)} value={q} onSearch={setQ} />
      )}
    </>
  );
  const editWorkspace = {
    label: t('workspace'),
    icon: 'office-building-cog-outline',
    href: '/admin/workspace',
    writes: true,
  };

  return (
    <Screen
      title={t('nav.admin')}
      subtitle={useWorkspace().name}
      back
      scroll={false}
      links={[
        editWorkspace,
        { label: t('search:synonyms.title'), icon: 'approximately-equal-box', href: '/admin/synonyms' },
      ]}
      toolbar={toolbar}
      fab={mainActions[tab]}
    >
      {tab === 'users' && <UserList q={q} />}
      {tab === 'groups' && <GroupList q={q} />}
      {tab === 'roles' && <RoleList />}
      {tab === 'invites' && <InviteList onRenewed={showInviteLink} />}
      {inviting && <InviteDialog onCreated={showInviteLink} onClose={() => setInviting(false)} />}
      {link && <LinkDialog {...link} onClose={() => setLink(null)} />}
    </Screen>
  );
});
