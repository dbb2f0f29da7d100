import { useTranslation } from 'react-i18next';
import { NOTIFICATION_KINDS } from '../../../../domain/notifications.js';
import { updatePreferences, usePreferences } from '../../api/notifications';
import { useAction } from '../../api/useAction';
import { usePermission } from '../../auth/session';
import { Card, QueryState, Section, Toggle } from '../../components/ui';
import { PermissionBanner } from './PermissionBanner';

function KindToggle({ kind, isOn }) {
  const { t } = useTranslation('notifications');
  const { run, busy } = useAction((value) => updatePreferences({ [kind]: value }));
  return <Toggle label={t(`kinds.${kind}`)} value={isOn} disabled={busy} onChange={run} />;
}

export function NotificationSettings() {
  const { t } = useTranslation('notifications');
  const query = usePreferences();
  const isLibrarian = usePermission('loans.approve');
  const kinds = NOTIFICATION_KINDS.filter((kind) => isLibrarian || kind !== 'loan_request');
  return (
    <Section title={t('title')}>
      <PermissionBanner />
      <QueryState query={query}>
        {(preferences) => (
          <Card style={{ gap: 0 }}>
            {kinds.map((kind) => (
              <KindToggle key={kind} kind={kind} isOn={preferences[kind]} />
            ))}
          </Card>
        )}
      </QueryState>
    </Section>
  );
}
