import { useTranslation } from 'react-i18next';
import { markRead, useNotifications, useUnreadCount } from '../../api/notifications';
import { useAction } from '../../api/useAction';
import { IconButton, PagedList, Row, Screen, Text } from '../../components/ui';
import { useFormat } from '../../i18n/format';
import { space, useTheme } from '../../theme';
import { openNotification } from './openNotification';
import { PermissionBanner } from './PermissionBanner';
import { describeNotification } from './wording';

const ICONS = {
  task: 'checkbox-marked-circle-outline',
  meeting: 'calendar-outline',
  loan: 'book-clock-outline',
  goal: 'flag-outline',
};

function NotificationRow({ notification }) {
  const { t } = useTranslation('notifications');
  const format = useFormat();
  const { tint } = useTheme();
  const { id, refType, readAt, sentAt } = notification;
  const { title, body, href } = describeNotification(notification);
  const read = useAction(() => markRead([id]));
  return (
    <Row
      icon={ICONS[refType]}
      iconTone={readAt ? 'muted' : 'primary'}
      title={title}
      subtitle={body}
      style={!readAt && { backgroundColor: tint('primary', 0.07) }}
      onPress={href ? () => openNotification({ id, href }) : undefined}
      right={!readAt && <IconButton icon="check" label={t('markRead')} onPress={() => read.run()} />}
    >
      <Text variant="meta" tone="muted">
        {format.ago(sentAt)}
      </Text>
    </Row>
  );
}

const renderNotification = (notification) => <NotificationRow notification={notification} />;

export function NotificationsScreen() {
  const { t } = useTranslation('notifications');
  const query = useNotifications();
  const hasUnread = useUnreadCount() > 0;
  const readAll = useAction(() => markRead());
  return (
    <Screen
      title={t('title')}
      back
      scroll={false}
      query={query}
      actions={[hasUnread && { label: t('markAllRead'), icon: 'check-all', onPress: () => readAll.run() }]}
    >
      <PagedList
        query={query}
        header={<PermissionBanner style={{ margin: space.sm }} />}
        renderItem={renderNotification}
        empty={{ icon: 'bell-outline', title: t('empty'), message: t('emptyHint') }}
      />
    </Screen>
  );
}
