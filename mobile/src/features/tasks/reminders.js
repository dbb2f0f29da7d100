// How long before a task or a meeting its reminder goes out. `t` is that feature's, and words `reminder` and `noLead`.
import { SelectField } from '../../components/ui';

const [HOUR, DAY] = [60, 24 * 60];
const CHOICES = [0, 10, 15, 30, HOUR, 2 * HOUR, DAY, 2 * DAY, 7 * DAY];

export function reminderLabel(t, minutes) {
  if (minutes === 0) return t('noLead');
  if (minutes % DAY === 0) return t('tasks:reminders.days', { count: minutes / DAY });
  if (minutes % HOUR === 0) return t('tasks:reminders.hours', { count: minutes / HOUR });
  return t('tasks:reminders.minutes', { count: minutes });
}

/** `saved` is offered even if it is not among the usual choices. */
export function ReminderField({ t, saved = 0 }) {
  const options = [...new Set([...CHOICES, saved])]
    .sort((a, b) => a - b)
    .map((value) => ({ value, label: reminderLabel(t, value) }));
  return <SelectField name="reminderMinutes" label={t('reminder')} options={options} />;
}
