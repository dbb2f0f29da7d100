const BLANK = '—';

/** How the PDF writes each kind of value in one language. */
export function formatsOf(locale, timeZone) {
  const number = (options) => {
    const { format } = new Intl.NumberFormat(locale, options);
    return (value) => (value == null ? BLANK : format(value));
  };
  const dates = (options) => new Intl.DateTimeFormat(locale, { timeZone: 'UTC', ...options });
  const fullDay = dates({ day: 'numeric', month: 'short', year: 'numeric' });
  const [dayTick, monthTick] = [dates({ day: 'numeric', month: 'short' }), dates({ month: 'short', year: 'numeric' })];
  return {
    count: number({ maximumFractionDigits: 1 }),
    rate: number({ style: 'percent', maximumFractionDigits: 1 }),
    days: number({ minimumFractionDigits: 1, maximumFractionDigits: 1 }),
    period: (from, to) => fullDay.formatRange(new Date(from), new Date(to)),
    tick: (day, interval) => (interval === 'month' ? monthTick : dayTick).format(new Date(day)).replace(/\sг\.$/, ''),
    time: (instant) => dates({ dateStyle: 'medium', timeStyle: 'short', timeZone }).format(new Date(instant)),
  };
}
