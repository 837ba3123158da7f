import { readClock } from '../../../src/lib/calendar/readClock';

test.each([
  ['14:30', 14, 30],
  [' 1430 ', 14, 30],
  ['930', 9, 30],
  ['0005', 0, 5],
  ['9.30', 9, 30],
  ['9,30', 9, 30],
  ['14h30', 14, 30],
  ['14H', 14, 0],
  ['14', 14, 0],
  ['9', 9, 0],
  ['23:59', 23, 59],
  ['2:30 PM', 14, 30],
  ['12 a.m.', 0, 0],
  ['12pm', 12, 0],
  ['１４：３０', 14, 30],
])('reads "%s"', (typed, hours, minutes) => expect(readClock(typed)).toEqual({ hours, minutes }));

test.each(['', '24:00', '12:60', '9:5', '13 pm', '0 am', '-1', '14300', 'noon', '⚓'])(
  'refuses "%s"',
  (typed) => expect(readClock(typed)).toBeNull(),
);
