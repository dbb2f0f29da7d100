import { useTranslation } from 'react-i18next';
import { Inline, Row, StatusChip } from '../../components/ui';
import { useFormat } from '../../i18n/format';
import { useIsWide } from '../../theme';
import { ANSWER_TONES, timeSpan } from './wording';

export function MeetingRow({ meeting, withDay }) {
  const { t } = useTranslation('meetings');
  const format = useFormat();
  const isWide = useIsWide();
  const { id, title, location, answer, can } = meeting;
  const subtitle = [timeSpan(format, meeting, withDay), location].filter(Boolean).join(' · ');
  // An organiser is not nagged to answer their own invitation.
  const showsAnswer = can.answer && !(can.edit && answer === 'none');
  const chip = showsAnswer && <StatusChip label={t(`answers.${answer}`)} tone={ANSWER_TONES[answer]} />;
  return (
    <Row title={title} subtitle={subtitle} href={`/meetings/${id}`} aside={isWide && <Inline>{chip}</Inline>}>
      {!isWide && chip}
    </Row>
  );
}
