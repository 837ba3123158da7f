import { offsetMs, spanOfDay, wallTime } from '../../../src/lib/tides/zone';

test.each([
  ['Europe/Paris', '2027-06-12', '2027-06-11T22:00Z', 24],
  ['Europe/Paris', '2027-03-28', '2027-03-27T23:00Z', 23],
  ['Europe/Paris', '2027-03-29', '2027-03-28T22:00Z', 24],
  ['Europe/Paris', '2027-10-31', '2027-10-30T22:00Z', 25],
  ['America/New_York', '2027-03-14', '2027-03-14T05:00Z', 23],
  ['America/Adak', '2027-11-07', '2027-11-07T09:00Z', 25],
  ['Pacific/Guam', '2027-01-01', '2026-12-31T14:00Z', 24],
  // Midnight is skipped, then repeated.
  ['Atlantic/Azores', '2027-03-28', '2027-03-28T01:00Z', 23],
  ['Atlantic/Azores', '2027-10-31', '2027-10-31T00:00Z', 25],
])('in %s, %s starts at %s and lasts %d hours', (tz, day, start, hours) => {
  const { from, to } = spanOfDay(tz, day);
  expect([from, (to - from) / 3600e3]).toEqual([Date.parse(start), hours]);
  expect([from - 1, from, to - 1, to].map((t) => wallTime(tz, t).day === day)).toEqual([
    false,
    true,
    true,
    false,
  ]);
});

test('each time has its own offset, and midnight is 00:00', () => {
  const clocks = ['2027-03-27T23:00Z', '2027-03-28T00:59:59Z', '2027-03-28T01:00Z'].map(
    (t) => wallTime('Europe/Paris', Date.parse(t)).clock,
  );
  expect(clocks).toEqual(['00:00', '01:59', '03:00']);
  expect(offsetMs('UTC', Date.parse('1955-05-05T05:05:05Z'))).toBe(0);
});
