import { getCalendars } from 'expo-localization';
import upperFirst from 'lodash/upperFirst';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
// The package's index would bring its list and timeline views into the bundle too.
import Calendar from 'react-native-calendars/src/calendar';
import { Button, Card, IconButton, Inline, Text, Touchable } from '../../components/ui';
import { useFormat } from '../../i18n/format';
import { makeStyles, radius, space, TOUCH_TARGET } from '../../theme';
import { localDay, monthStart } from './agenda';

const SUNDAY = 0;
const MONDAY = 1;
// The library's own colours are light only, so the card shows through instead.
const THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };

const NoHeader = () => null;

function Day({ date, marking: { count = 0, selected = false } = {}, onPress }) {
  const { t } = useTranslation('meetings');
  const format = useFormat();
  const styles = useStyles();
  const name = format.weekday(date.dateString);
  return (
    <Touchable
      label={count > 0 ? t('dayWithMeetings', { day: name, count }) : name}
      aria-pressed={selected}
      onPress={() => onPress(date)}
      style={[styles.day, date.dateString === localDay() && styles.today, selected && styles.selected]}
    >
      <Text tone={selected ? 'onFill' : 'text'} bold={count > 0} maxFontSizeMultiplier={1.4}>
        {date.day}
      </Text>
      {count > 0 && <View style={[styles.dot, selected && styles.dotOnFill]} />}
    </Touchable>
  );
}

function Weekdays({ firstDay }) {
  const { t } = useTranslation('meetings');
  const styles = useStyles();
  const names = t('weekdays').split(' ');
  return (
    <View aria-hidden style={styles.weekdays}>
      {[...names.slice(firstDay), ...names.slice(0, firstDay)].map((name) => (
        <Text key={name} variant="meta" tone="muted" numberOfLines={1} style={styles.weekday}>
          {name}
        </Text>
      ))}
    </View>
  );
}

export function MonthCalendar({ day, byDay, onChoose, style }) {
  const { t } = useTranslation('meetings');
  const format = useFormat();
  const styles = useStyles();
  // The device counts weekdays from 1, and the calendar from 0.
  const firstDay = getCalendars()[0].firstWeekday === SUNDAY + 1 ? SUNDAY : MONDAY;
  const marks = Object.fromEntries(Object.entries(byDay).map(([each, meetings]) => [each, { count: meetings.length }]));
  const step = (months) => onChoose(localDay(monthStart(day, months)));
  return (
    <Card padded={false} style={[styles.card, style]}>
      <Inline wrap={false} gap={0}>
        <Text role="heading" aria-level={2} variant="section" style={styles.month}>
          {upperFirst(format.month(day))}
        </Text>
        <Button variant="text" label={t('today')} onPress={() => onChoose(localDay())} />
        <IconButton label={t('previousMonth')} icon="chevron-left" onPress={() => step(-1)} />
        <IconButton label={t('nextMonth')} icon="chevron-right" onPress={() => step(1)} />
      </Inline>
      <Weekdays firstDay={firstDay} />
      <Calendar
        key={day.slice(0, 7)}
        current={day}
        firstDay={firstDay}
        hideExtraDays
        theme={THEME}
        customHeader={NoHeader}
        dayComponent={Day}
        markedDates={{ ...marks, [day]: { ...marks[day], selected: true } }}
        onDayPress={({ dateString }) => onChoose(dateString)}
      />
    </Card>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  card: { paddingVertical: space.xs },
  month: { flex: 1, paddingLeft: space.lg },
  weekdays: { flexDirection: 'row', paddingHorizontal: 5, paddingVertical: space.xs },
  weekday: { flex: 1, textAlign: 'center' },
  day: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  today: { borderWidth: 1, borderColor: colors.primary },
  selected: { borderColor: colors.fill, backgroundColor: colors.fill },
  dot: {
    position: 'absolute',
    bottom: 6,
    width: 5,
    height: 5,
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
  },
  dotOnFill: { backgroundColor: colors.onFill },
}));
