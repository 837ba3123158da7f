import fc from 'fast-check';
import { dayAfter } from '../../../src/lib/calendar/day';
import { readDay } from '../../../src/lib/calendar/readDay';

const TODAY = '2027-06-12';

test.each([
  '2027-04-13',
  '2027/4/13',
  '20270413',
  '13042027',
  '13/04/2027',
  '4/13/2027',
  ' 13.4.27 ',
  '13-04-2027',
  '13 apr 2027',
  '13APR27',
  '13th of April, 2027',
  'April 13, 2027',
  'Tue 13 Apr 2027',
])('"%s" is 13 April 2027', (typed) => {
  expect(readDay(typed, TODAY)).toEqual({ day: '2027-04-13', guesses: [] });
});

test.each([
  ['03/04/2027', false, ['2027-04-03', '2027-03-04']],
  ['3.4.27', false, ['2027-04-03', '2027-03-04']],
  ['25 Sept', false, ['2027-09-25']],
  ['06/28', true, ['2028-06-30', '2027-06-28']],
])('"%s" is asked about, never guessed', (typed, monthEnds, guesses) => {
  expect(readDay(typed, TODAY, monthEnds)).toEqual({ day: null, guesses });
});

test('a day that reads the same both ways round is not in doubt', () => {
  expect(readDay('04/04/2027', TODAY).day).toBe('2027-04-04');
});

test.each([
  ['06/2028', '2028-06-30'],
  ['2028-02', '2028-02-29'],
  ['Feb 2029', '2029-02-28'],
])('the month "%s" ends on %s, where a month is allowed', (typed, day) => {
  expect(readDay(typed, TODAY, true).day).toBe(day);
  expect(readDay(typed, TODAY).day).toBeNull();
});

test.each([
  '',
  'soon',
  '31/02/2027',
  '29 Feb 2027',
  '13/13/2027',
  '13/4/202',
  '13/4/2',
  '3 J 2027',
  '1/1/1949',
  '2027041',
])('"%s" is no date', (typed) => expect(readDay(typed, TODAY, true)).toEqual({ day: null, guesses: [] }));

test('a day in figures is read as itself, or is among the guesses', () => {
  const reads = (days, monthFirst) => {
    const day = dayAfter('2000-01-01', days);
    const [y, m, d] = day.split('-');
    const reading = readDay(monthFirst ? `${m}/${d}/${y}` : `${d}.${m}.${y}`, TODAY, true);
    expect(reading.day ? [reading.day] : reading.guesses).toContain(day);
  };
  fc.assert(fc.property(fc.nat(36_000), fc.boolean(), reads), { seed: 1 });
});
