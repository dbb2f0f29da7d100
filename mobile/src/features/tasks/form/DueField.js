import { addDays } from 'date-fns/addDays';
import { isFuture } from 'date-fns/isFuture';
import { setHours } from 'date-fns/setHours';
import { startOfToday } from 'date-fns/startOfToday';
import { useTranslation } from 'react-i18next';
import { DateTimeInput, FilterChip, Inline, Stack, useField } from '../../../components/ui';

const END_OF_WORK = 17;
const DAYS_AHEAD = { today: 0, tomorrow: 1, nextWeek: 7 };

const endOfWork = (daysAhead) => setHours(addDays(startOfToday(), daysAhead), END_OF_WORK).toISOString();

/** The due time, with the usual ones a tap away. */
export function DueField(props) {
  const { t } = useTranslation('tasks');
  const field = useField({ name: 'dueAt', label: t('due'), ...props });
  const usual = Object.entries(DAYS_AHEAD).map(([name, days]) => ({ name, time: endOfWork(days) }));
  return (
    <Stack gap={0}>
      <DateTimeInput {...field} />
      <Inline rowGap={0}>
        {usual
          .filter(({ time }) => isFuture(time))
          .map(({ name, time }) => (
            <FilterChip
              key={name}
              label={t(`usualDue.${name}`)}
              selected={time === field.value}
              onPress={() => field.onChange(time)}
            />
          ))}
      </Inline>
    </Stack>
  );
}
