import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { addCalendarDays, dayOf, startOfDay } from './calendar.js';

const iso = (instant) => new Date(instant).toISOString().replace(':00.000', '');
const later = (instant, days, timeZone) => iso(addCalendarDays(Date.parse(instant), days, timeZone));

for (const machineZone of ['UTC', 'America/New_York', 'Europe/Berlin', 'Australia/Lord_Howe']) {
  test(`days are the named zone's on a machine in ${machineZone}`, () => {
    process.env.TZ = machineZone;
    // A midnight that comes twice, and one that never comes.
    assert.equal(iso(startOfDay('2027-10-31', 'Atlantic/Azores')), '2027-10-31T00:00Z');
    assert.equal(iso(startOfDay('2027-09-05', 'America/Santiago')), '2027-09-05T04:00Z');
    assert.equal(later('2027-03-27T08:00Z', 1, 'Europe/Berlin'), '2027-03-28T07:00Z');
    // 02:30 is skipped in Berlin on the first of these days, and comes twice on the second.
    assert.equal(later('2027-03-27T01:30Z', 1, 'Europe/Berlin'), '2027-03-28T01:30Z');
    assert.equal(later('2027-10-30T00:30Z', 1, 'Europe/Berlin'), '2027-10-31T00:30Z');
    assert.equal(later('2027-03-13T02:30Z', 1, 'UTC'), '2027-03-14T02:30Z');
  });
}

test('a day starts at the first instant that is in it', () => {
  const instants = fc.integer({ min: Date.UTC(2020, 0), max: Date.UTC(2035, 0) });
  const timeZones = fc.constantFrom(...Intl.supportedValuesOf('timeZone'));
  fc.assert(
    fc.property(instants, timeZones, (instant, timeZone) => {
      const day = new Intl.DateTimeFormat('sv', { timeZone }).format(instant);
      const start = startOfDay(day, timeZone);
      assert.deepEqual([dayOf(instant, timeZone), dayOf(start, timeZone)], [day, day]);
      assert.ok(dayOf(start - 1, timeZone) < day);
    }),
    { seed: 1, numRuns: 300 },
  );
});
