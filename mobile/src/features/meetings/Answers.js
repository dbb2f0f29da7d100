import { useTranslation } from 'react-i18next';
import { RSVP_ANSWERS } from '../../../../domain/meetings.js';
import { answerMeeting, useAnswers } from '../../api/meetings';
import { useAction } from '../../api/useAction';
import {
  Avatar,
  Button,
  Card,
  FilterChip,
  Inline,
  LabelValue,
  QueryState,
  Row,
  Section,
  StatusChip,
  Text,
} from '../../components/ui';
import { ANSWER_TONES } from './wording';

/** Pressing the chosen answer again takes it back. */
export function OwnAnswer({ meeting }) {
  const { t } = useTranslation('meetings');
  const reply = useAction((answer) => answerMeeting(meeting.id, answer === meeting.answer ? 'none' : answer));
  return (
    <LabelValue label={t('areYouGoing')}>
      <Inline>
        {['yes', 'maybe', 'no'].map((answer) => (
          <FilterChip
            key={answer}
            label={t(`replies.${answer}`)}
            selected={answer === meeting.answer}
            onPress={() => reply.run(answer)}
          />
        ))}
      </Inline>
    </LabelValue>
  );
}

export function Answers({ meeting }) {
  const { t } = useTranslation('meetings');
  const answers = useAnswers(meeting.id);
  const given = RSVP_ANSWERS.filter((answer) => meeting.answerCounts[answer] > 0);
  const tally = given.map((answer) => `${t(`answers.${answer}`)}: ${meeting.answerCounts[answer]}`).join(' · ');
  return (
    <Section title={t('participants')}>
      <Text tone="muted">{tally || t('nobodyInvited')}</Text>
      {given.length > 0 && (
        <Card padded={false}>
          <QueryState query={answers} rows={2}>
            {() =>
              answers.items.map(({ userId, displayName, answer }) => (
                <Row
                  key={userId}
                  title={displayName}
                  left={<Avatar name={displayName} size={32} />}
                  right={<StatusChip label={t(`answers.${answer}`)} tone={ANSWER_TONES[answer]} />}
                />
              ))
            }
          </QueryState>
          {answers.hasNextPage && (
            <Button
              variant="text"
              label={t('tasks:showMore')}
              busy={answers.isFetchingNextPage}
              onPress={answers.fetchNextPage}
            />
          )}
        </Card>
      )}
    </Section>
  );
}
