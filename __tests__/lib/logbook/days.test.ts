import fc from 'fast-check';
import { daysUnderWay, logByDay } from '../../../src/lib/logbook/days';
import { localDayOf, restamp, zoneOf } from '../../../src/lib/logbook/stamp';

const at = (utc, hoursAhead) => ({ t: Date.parse(utc), utcOffsetMin: hoursAhead * 60 });
const counts = (days) => days.map(({ day, entries }) => [day, entries.length]);

test('a day runs from 00:00 to 24:00 local, also when it is 23 hours long', () => {
  const entries = [
    at('2027-03-28T22:00:00Z', 2),
    at('2027-03-28T21:59:59.999Z', 2),
    at('2027-03-27T23:00:00Z', 1),
    at('2027-03-27T22:59:59.999Z', 1),
  ];
  expect(counts(logByDay(entries, []))).toEqual([
    ['2027-03-29', 1],
    ['2027-03-28', 2],
    ['2027-03-27', 1],
  ]);
});

test('a day lived twice across the date line is one day', () => {
  const entries = [at('2027-06-12T15:00Z', -12), at('2027-06-12T13:00Z', 12), at('2027-06-12T01:00Z', 12)];
  expect(counts(logByDay(entries, []))).toEqual([
    ['2027-06-13', 1],
    ['2027-06-12', 2],
  ]);
});

test('only days under way are expected, however far off an entry is dated', () => {
  const expected = daysUnderWay({ startedOn: '2028-02-28', closedOn: '2028-03-01' }, '2028-06-01');
  expect(counts(logByDay([at('1999-01-01T12:00Z', 0)], expected))).toEqual([
    ['2028-03-01', 0],
    ['2028-02-29', 0],
    ['2028-02-28', 0],
    ['1999-01-01', 1],
  ]);
  expect(daysUnderWay({ startedOn: '2028-02-28', closedOn: null }, '2028-02-27')).toEqual(['2028-02-28']);
});

test('every entry is listed once, under its own day', () => {
  const stamp = fc.record({
    t: fc.integer({ min: 1.8e12, max: 1.801e12 }),
    utcOffsetMin: fc.integer({ min: -720, max: 840 }),
  });
  fc.assert(
    fc.property(fc.array(stamp), (stamps) => {
      const listed = logByDay(stamps, []).flatMap(({ day, entries }) =>
        entries.map((entry) => localDayOf(entry) === day),
      );
      expect(listed).toEqual(stamps.map(() => true));
    }),
    { seed: 5 },
  );
});

test('a corrected time stays in the zone where the entry was made', () => {
  const marquesas = at('2027-06-12T18:00:42Z', -9.5);
  expect(restamp(marquesas, '2027-06-12', { hours: 8, minutes: 30 })).toEqual(marquesas);
  expect(restamp(marquesas, '2027-06-11', { hours: 23, minutes: 0 })).toEqual(at('2027-06-12T08:30Z', -9.5));
  expect([-9.5, 0, 5.75].map((hours) => zoneOf(at('2027', hours)))).toEqual(['UTC-9:30', 'UTC', 'UTC+5:45']);
});
