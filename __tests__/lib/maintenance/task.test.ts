import fc from 'fast-check';
import { dayAfter } from '../../../src/lib/calendar/day';
import { judgeReceipt } from '../../../src/lib/maintenance/receipt';
import { isDue, lastDone, outlookOf } from '../../../src/lib/maintenance/task';

const OIL = { intervalDays: 365, intervalHours: 100, lastDoneOn: '2026-06-12', lastDoneHours: 200 };

describe('whether a task is due', () => {
  test.each([
    ['the day before, an hour short', {}, '2027-06-11', 299.9, 'inHand'],
    ['exactly on its day', {}, '2027-06-12', 200, 'due'],
    ['exactly on its hour', {}, '2026-06-13', 300, 'due'],
    [
      'on an hour that floats add badly',
      { lastDoneHours: 0.1, intervalHours: 0.2 },
      '2026-06-13',
      0.3,
      'due',
    ],
    [
      'counted from a new engine',
      { lastDoneOn: null, intervalDays: null, lastDoneHours: 0 },
      '2026-06-13',
      100,
      'due',
    ],
    ['by days alone, whatever the meter', { intervalHours: null }, '2026-06-13', 9000, 'inHand'],
    ['by hours alone, whatever the day', { intervalDays: null }, '2040-01-01', 250, 'inHand'],
    ['on its day with no meter', {}, '2027-06-12', null, 'due'],
    ['never done', { lastDoneOn: null, lastDoneHours: null }, '2026-06-13', 0, 'neverDone'],
    ['with no meter', {}, '2026-06-13', null, 'noMeter'],
    ['with no date', { lastDoneOn: null }, '2026-06-13', 250, 'noDate'],
    ['with no hours', { lastDoneHours: null }, '2026-06-13', 250, 'noHours'],
    ['just done', {}, '2026-06-12', 200, 'inHand'],
    ['with the meter set back', {}, '2026-06-13', 199, 'meterBehind'],
  ])('%s', (_, change, today, meterHours, standing) => {
    const outlook = outlookOf({ ...OIL, ...change }, today, meterHours);
    expect(outlook.standing).toBe(standing);
    expect(isDue(outlook)).toBe(['due', 'neverDone'].includes(standing));
  });

  test('both limits are given', () => {
    expect(outlookOf(OIL, '2026-07-01', 210)).toMatchObject({ dueOn: '2027-06-12', dueHours: 300 });
  });
});

describe('when it was last done', () => {
  const given = { givenOn: '2026-06-12', givenHours: 200 };
  const work = (doneOn, engineHours) => ({ doneOn, engineHours });
  const after = (terms, ...records) => Object.values(lastDone(terms, records));

  test('a later record moves it on, and an earlier one does not move it back', () => {
    expect(after(given, work('2026-06-12', 201))).toEqual(['2026-06-12', 201]);
    expect(after(given, work('2026-06-11', 190))).toEqual(['2026-06-12', 200]);
    expect(after(given, work('2027-01-01', 300), work('2026-09-01', 250))).toEqual(['2027-01-01', 300]);
  });

  test('hours given with no date are not moved back by an old record', () => {
    expect(after({ givenOn: null, givenHours: 200 }, work('2020-01-01', 50))).toEqual(['2020-01-01', 200]);
  });

  test('a record with no hours keeps the last known, and a new meter starts again', () => {
    expect(after(given, work('2027-01-01', null))).toEqual(['2027-01-01', 200]);
    expect(after(given, work('2027-01-01', 0))).toEqual(['2027-01-01', 0]);
  });

  test('the order of entry makes no difference', () => {
    const anyWork = fc
      .tuple(fc.nat(20), fc.option(fc.nat(400)))
      .map(([days, hours]) => work(dayAfter('2026-06-01', days), hours));
    const agrees = (records) =>
      expect(lastDone(given, records.toReversed())).toEqual(lastDone(given, records));
    fc.assert(fc.property(fc.array(anyWork), agrees), { seed: 1 });
  });
});

test.each([
  [{ name: 'a.pdf', mime: 'application/pdf', bytes: 20 * 1024 ** 2 }, { mime: 'application/pdf' }],
  [{ name: 'a.pdf', mime: 'application/pdf', bytes: 20 * 1024 ** 2 + 1 }, { fault: 'tooLarge' }],
  [{ name: 'SCAN.JPEG', mime: '', bytes: 1 }, { mime: 'image/jpeg' }],
  [{ name: 'a.pdf', mime: 'application/pdf', bytes: 0 }, { fault: 'empty' }],
  [{ name: 'a.svg', mime: 'image/svg+xml', bytes: 1 }, { fault: 'wrongKind' }],
])('a receipt %j gives %j', (picked, verdict) => expect(judgeReceipt(picked)).toEqual(verdict));
