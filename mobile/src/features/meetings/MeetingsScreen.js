import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useMeetings } from '../../api/meetings';
import { Card, EmptyState, QueryState, Screen, Section, SegmentedTabs, Stack, Text } from '../../components/ui';
import { useFormat } from '../../i18n/format';
import { space, useIsWide } from '../../theme';
import { dayFromLink, localDay, meetingsByDay, monthSpan } from './agenda';
import { MeetingRow } from './MeetingRow';
import { MonthCalendar } from './MonthCalendar';

function Agenda({ days, byDay }) {
  const { t } = useTranslation('meetings');
  const format = useFormat();
  return days.map((day) => (
    <Section key={day} title={day === localDay() ? `${t('today')} · ${format.weekday(day)}` : format.weekday(day)}>
      {byDay[day] ? (
        <Card padded={false}>
          {byDay[day].map((meeting) => (
            <MeetingRow key={meeting.id} meeting={meeting} />
          ))}
        </Card>
      ) : (
        <Text tone="muted">{t('freeDay')}</Text>
      )}
    </Section>
  ));
}

/** The agenda runs from the chosen day to the end of its month. */
function Month({ day, query, byDay }) {
  const isWide = useIsWide();
  const later = Object.keys(byDay).filter((other) => other > day && other.startsWith(day.slice(0, 7)));
  return (
    <View style={[styles.month, isWide && styles.sideBySide]}>
      <MonthCalendar
        day={day}
        byDay={byDay}
        onChoose={(chosen) => router.setParams({ day: chosen })}
        style={isWide && styles.calendar}
      />
      <Stack style={isWide && styles.agenda}>
        <QueryState query={query} rows={2}>
          {() => <Agenda days={[day, ...later.sort()]} byDay={byDay} />}
        </QueryState>
      </Stack>
    </View>
  );
}

function Week({ query, byDay }) {
  const { t } = useTranslation('meetings');
  const days = Object.keys(byDay).filter((day) => day >= localDay());
  const empty = <EmptyState icon="calendar-blank-outline" title={t('freeWeek')} message={t('freeWeekHelp')} />;
  return (
    <QueryState query={query}>
      {() => (days.length > 0 ? <Agenda days={days.sort()} byDay={byDay} /> : empty)}
    </QueryState>
  );
}

export function MeetingsScreen() {
  const { t } = useTranslation('meetings');
  const params = useLocalSearchParams();
  const isWeek = params.view === 'week';
  const day = isWeek ? localDay() : dayFromLink(params.day);
  const query = useMeetings(isWeek ? { upcoming: true } : monthSpan(day));
  const Body = isWeek ? Week : Month;
  const views = ['month', 'week'].map((value) => ({ value, label: t(`views.${value}`) }));
  return (
    <Screen
      title={t('nav.meetings')}
      query={query}
      fab={{ label: t('newMeeting'), href: `/meetings/new?day=${day}`, writes: true }}
      toolbar={
        <SegmentedTabs
          value={isWeek ? 'week' : 'month'}
          options={views}
          onChange={(view) => router.setParams({ view })}
        />
      }
    >
      <Body day={day} query={query} byDay={meetingsByDay(query.items)} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  month: { gap: space.gap, marginTop: -space.sm },
  sideBySide: { flexDirection: 'row', alignItems: 'flex-start', gap: space.xl },
  calendar: { width: 360 },
  agenda: { flex: 1 },
});
