import { useTranslation } from 'react-i18next';
import { Row, StatusChip } from '../../components/ui';
import { useFormat } from '../../i18n/format';
import { ANSWER_TONES, timeSpan } from './wording';

export function MeetingRow({ meeting, withDay }) {
  const { t } = useTranslation('meetings');
  const format = useFormat();
  const { id, title, location, answer, can } = meeting;
  const subtitle = [timeSpan(format, meeting, withDay), location].filter(Boolean).join(' · ');
  // An organiser is not nagged to answer their own invitation.
  const showsAnswer = can.answer && !(can.edit && answer === 'none');
  return (
    <Row title={title} subtitle={subtitle} href={`/meetings/${id}`}>
      {showsAnswer && <StatusChip label={t(`answers.${answer}`)} tone={ANSWER_TONES[answer]} />}
    </Row>
  );
}
