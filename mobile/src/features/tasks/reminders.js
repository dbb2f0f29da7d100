const [HOUR, DAY] = [60, 24 * 60];

export const REMINDER_CHOICES = [0, 15, 30, HOUR, 2 * HOUR, DAY, 2 * DAY, 7 * DAY];

export function reminderLabel(t, minutes) {
  if (minutes === 0) return t('reminders.whenDue');
  if (minutes % DAY === 0) return t('reminders.days', { count: minutes / DAY });
  if (minutes % HOUR === 0) return t('reminders.hours', { count: minutes / HOUR });
  return t('reminders.minutes', { count: minutes });
}
