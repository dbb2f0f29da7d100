import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { cancelMeeting, useMeeting } from '../../api/meetings';
import { useAction } from '../../api/useAction';
import { Button, ButtonRow, Card, LabelValue, Notice, QueryState, Screen, Section, Text } from '../../components/ui';
import { useFormat } from '../../i18n/format';
import { goBack } from '../../navigation/goBack';
import { AttachmentList } from '../documents/attachments/AttachmentList';
import { reminderLabel } from '../tasks/reminders';
import { Answers, OwnAnswer } from './Answers';
import { clashMessage, timeSpan } from './wording';

const WEB_LINK = /https?:\/\/[^\s,;)]+/i;

function MeetingDetails({ meeting }) {
  const { t } = useTranslation('meetings');
  const format = useFormat();
  const [link] = WEB_LINK.exec(meeting.location) ?? [];
  return (
    <>
      <Card>
        <Text role="heading" aria-level={2} variant="title" selectable>
          {meeting.title}
        </Text>
        <Text variant="item">{timeSpan(format, meeting, true)}</Text>
        <LabelValue label={t('location')} value={meeting.location} />
        {link && (
          <ButtonRow>
            <Button label={t('openLink')} icon="open-in-new" variant="outline" onPress={() => Linking.openURL(link)} />
          </ButtonRow>
        )}
        {meeting.can.answer && <OwnAnswer meeting={meeting} />}
      </Card>
      {meeting.conflicts.length > 0 && <Notice tone="warning" message={clashMessage(t, meeting.conflicts)} />}
      <Card>
        <LabelValue label={t('agenda')} value={meeting.agenda} />
        <LabelValue label={t('organiser')} value={meeting.creatorName} />
        <LabelValue label={t('groups')} value={meeting.groups.map((group) => group.name).join(', ')} />
        <LabelValue label={t('reminder')} value={reminderLabel(t, meeting.reminderMinutes)} />
      </Card>
      {meeting.documents.length > 0 && (
        <Section title={t('documents')}>
          <Card padded={false}>
            <AttachmentList documents={meeting.documents} />
          </Card>
        </Section>
      )}
      <Answers meeting={meeting} />
    </>
  );
}

export function MeetingScreen() {
  const { t } = useTranslation('meetings');
  const { id } = useLocalSearchParams();
  const query = useMeeting(id);
  const cancel = useAction(() => cancelMeeting(id), {
    confirm: {
      title: t('cancelling.title'),
      message: t('cancelling.message'),
      confirmLabel: t('cancelMeeting'),
      cancelLabel: t('cancelling.keep'),
      danger: true,
    },
    success: t('cancelled'),
    onSuccess: () => goBack('/meetings'),
  });
  const ownActions = [
    { label: t('editMeeting'), icon: 'pencil-outline', href: `/meetings/${id}/edit`, writes: true },
    { label: t('cancelMeeting'), icon: 'calendar-remove-outline', danger: true, onPress: cancel.run },
  ];
  return (
    <Screen title={t('meeting')} back="/meetings" query={query} actions={query.data?.can.edit ? ownActions : []}>
      <QueryState query={query}>{(meeting) => <MeetingDetails meeting={meeting} />}</QueryState>
    </Screen>
  );
}
