import { execFileSync } from 'node:child_process';
import { buildSync } from 'esbuild';
import { isDay } from '../../../src/lib/calendar/day';
import { monthsAfter, weeksAround } from '../../../src/lib/calendar/month';

// A process has one time zone, which Jest cannot change, so this runs in a process of its own.
const IN_EACH_ZONE = `
  import { dayAfter, daysBetween } from './src/lib/calendar/day';
  const byZone = ['Europe/Paris', 'America/Santiago', 'Pacific/Kiritimati', 'Pacific/Pago_Pago', 'Australia/Lord_Howe'].map((zone) => {
    process.env.TZ = zone;
    const year = Array.from({ length: 366 }, (_, n) => dayAfter('2027-01-01', n));
    return { offset: new Date(2027, 0).getTimezoneOffset(), year, counts: year.map((day) => daysBetween('2027-01-01', day)) };
  });
  console.log(JSON.stringify(byZone));
`;

test('days are unmoved by time zone and summer time', () => {
  const [bundle] = buildSync({
    stdin: { contents: IN_EACH_ZONE, resolveDir: '.' },
    bundle: true,
    write: false,
  }).outputFiles;
  const byZone = JSON.parse(execFileSync(process.execPath, { input: bundle.text, encoding: 'utf8' }));
  const counts = Array.from({ length: 366 }, (_, n) => n);
  const year = counts.map((n) => new Date(Date.UTC(2027, 0, 1 + n)).toISOString().slice(0, 10));
  expect(new Set(byZone.map(({ offset }) => offset)).size).toBe(5);
  for (const seen of byZone) expect(seen).toMatchObject({ year, counts });
});

test('only real days from 1950 to 2099 are days', () => {
  expect(['2028-02-29', '1950-01-01', '2099-12-31'].filter(isDay)).toHaveLength(3);
  expect(['2027-02-29', '1949-12-31', '2100-01-01', '2027-6-1', '03/04/2027'].filter(isDay)).toEqual([]);
});

test('a month is laid out from Monday, and a step from the 31st stays in the next month', () => {
  const weeks = weeksAround('2027-08-15');
  expect([weeks.length, weeks[0][0], weeks[0][6], weeks[5][1]]).toEqual([
    6,
    '2027-07-26',
    '2027-08-01',
    '2027-08-31',
  ]);
  expect(monthsAfter('2027-01-31', 1)).toBe('2027-02-28');
});
