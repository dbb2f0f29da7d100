import { dayFromLink, localDay, meetingsByDay, monthSpan, suggestedSlot } from './agenda';

const at = (day, hour, minute = 0) => new Date(2027, 2, day, hour, minute).toISOString();

test('a meeting is under each day that it reaches into', () => {
  const untilMidnight = { startAt: at(1, 22), endAt: at(2, 0) };
  const retreat = { startAt: at(1, 23), endAt: at(3, 1) };
  expect(meetingsByDay([untilMidnight, retreat])).toEqual({
    '2027-03-01': [untilMidnight, retreat],
    '2027-03-02': [retreat],
    '2027-03-03': [retreat],
  });
});

test("a month runs between the device's midnights", () => {
  expect(monthSpan('2027-03-31')).toEqual({ from: at(1, 0), to: at(32, 0) });
});

test('a link with no real day opens today', () => {
  expect(['2027-02-30', 'soon', undefined, '2027-02-28'].map(dayFromLink)).toEqual([
    localDay(),
    localDay(),
    localDay(),
    '2027-02-28',
  ]);
});

test('a new meeting starts at the next whole hour today, and at nine on another day', () => {
  const now = new Date(at(1, 14, 20));
  expect(suggestedSlot('2027-03-01', now)).toEqual({ startAt: at(1, 15), endAt: at(1, 16) });
  expect(suggestedSlot('2027-03-05', now)).toEqual({ startAt: at(5, 9), endAt: at(5, 10) });
});
