import { router, useLocalSearchParams } from 'expo-router';
import isEqual from 'lodash/isEqual';
import pick from 'lodash/pick';
import { useRef } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '../../../../domain/limits.js';
import { DEFAULT_MEETING_REMINDER, slotProblem } from '../../../../domain/meetings.js';
import { createMeeting, findConflicts, updateMeeting, useMeeting } from '../../api/meetings';
import { useUser } from '../../auth/session';
import {
  confirm,
  DateTimeField,
  FormScreen,
  GroupsField,
  PeopleField,
  Refused,
  TextField,
  useForm,
  WhenLoaded,
} from '../../components/ui';
import { goBack } from '../../navigation/goBack';
import { DocumentsField } from '../documents/attachments/DocumentsField';
import { ReminderField } from '../tasks/reminders';
import { dayFromLink, suggestedSlot } from './agenda';
import { clashMessage } from './wording';

const BOOKING = ['startAt', 'endAt', 'participantIds', 'groupIds'];
const FIELDS = [...BOOKING, 'title', 'location', 'agenda', 'documentIds', 'reminderMinutes'];

function TimeFields({ hint }) {
  const { t } = useTranslation('meetings');
  const { getValues, setValue } = useFormContext();
  const lastStart = useRef(getValues('startAt'));

  // The end follows the start, so that the meeting keeps its length.
  function moveEnd(startAt) {
    if (!startAt) return;
    const endAt = Date.parse(getValues('endAt')) + Date.parse(startAt) - Date.parse(lastStart.current);
    lastStart.current = startAt;
    if (endAt) setValue('endAt', new Date(endAt).toISOString(), { shouldDirty: true, shouldValidate: true });
  }

  function checkEnd(endAt, { startAt }) {
    const code = slotProblem({ startAt: Date.parse(startAt), endAt: Date.parse(endAt) });
    return code && t(`errors.${code}`, { limit: LIMITS.meetingDays });
  }

  return (
    <>
      <DateTimeField name="startAt" label={t('start')} hint={hint} required onChange={moveEnd} />
      <DateTimeField name="endAt" label={t('end')} required validate={checkEnd} />
    </>
  );
}

function Attachments({ meeting }) {
  const { t } = useTranslation('meetings');
  const recipientIds = useWatch({ name: ['participantIds', 'groupIds'] }).flat();
  return (
    <DocumentsField name="documentIds" label={t('documents')} known={meeting?.documents} recipientIds={recipientIds} />
  );
}

function MeetingForm({ meeting, defaultValues = pick(meeting, FIELDS), ...screen }) {
  const { t } = useTranslation('meetings');

  async function warnOfClashes(values) {
    const booking = pick(values, BOOKING);
    if (meeting && isEqual(booking, pick(meeting, BOOKING))) return true;
    const { conflicts } = await findConflicts({ id: meeting?.id, ...booking });
    if (conflicts.length === 0) return true;
    return confirm({
      title: t('clash.title'),
      message: clashMessage(t, conflicts),
      confirmLabel: t('clash.saveAnyway'),
      cancelLabel: t('keepEditing'),
    });
  }

  const form = useForm({
    defaultValues,
    record: meeting,
    beforeSave: warnOfClashes,
    save: (body) => (meeting ? updateMeeting(meeting.id, body) : createMeeting(body)),
    success: t('saved'),
    onSaved: ({ id }) => (meeting ? goBack(screen.back) : router.replace(`/meetings/${id}`)),
  });
  return (
    <FormScreen form={form} {...screen}>
      <TextField name="title" label={t('title')} required maxLength={LIMITS.title} autoFocus={!meeting} />
      <TimeFields hint={meeting && t('startHint')} />
      <TextField name="location" label={t('location')} hint={t('locationHint')} maxLength={LIMITS.title} />
      <PeopleField name="participantIds" label={t('participants')} multiple />
      <GroupsField name="groupIds" label={t('groups')} multiple />
      <TextField name="agenda" label={t('agenda')} multiline maxLength={LIMITS.description} />
      <Attachments meeting={meeting} />
      <ReminderField t={t} saved={meeting?.reminderMinutes} />
    </FormScreen>
  );
}

export function NewMeetingScreen() {
  const { t } = useTranslation('meetings');
  const defaultValues = {
    ...suggestedSlot(dayFromLink(useLocalSearchParams().day)),
    title: '',
    location: '',
    participantIds: [useUser().id],
    groupIds: [],
    agenda: '',
    documentIds: [],
    reminderMinutes: DEFAULT_MEETING_REMINDER,
  };
  return <MeetingForm defaultValues={defaultValues} title={t('newMeeting')} back="/meetings" />;
}

export function EditMeetingScreen() {
  const { t } = useTranslation('meetings');
  const { id } = useLocalSearchParams();
  const screen = { title: t('editMeeting'), back: `/meetings/${id}` };
  return (
    <WhenLoaded query={useMeeting(id)} {...screen}>
      {(meeting) => (meeting.can.edit ? <MeetingForm meeting={meeting} {...screen} /> : <Refused {...screen} />)}
    </WhenLoaded>
  );
}
