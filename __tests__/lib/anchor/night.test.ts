import { nightOf, nightSchema, replayNight } from '../../../src/lib/anchor/night';
import { fixAt, GROUND, north } from '../../support/anchorage';

const alertsOf = (fixes) => replayNight(nightOf(GROUND, fixes, 0), { ignoreJumps: false }).alerts;
const at = (...seconds) => seconds.map((s) => fixAt(s, north(40)));

test('a shared night holds the numbers and the fixes, timed from its start, and nothing else', () => {
  const sector = { fromDeg: 0, toDeg: 90, fromM: 20 };
  const session = { ...GROUND, sector, id: 'a', note: 'private' };
  const night = nightOf(session, [{ ...fixAt(105, north(40)), id: 7 }], 100_000);
  expect(night).toEqual({ setup: { ...GROUND, sector }, fixes: [{ ...fixAt(0, north(40)), t: 5 }] });
  expect(nightSchema.parse(JSON.parse(JSON.stringify(night)))).toEqual(night);
});

test('"GPS lost" is listed once for each outage, at the moment it falls due', () => {
  const weak = [70, 80].map((s) => fixAt(s, north(40), { accuracyM: s === 70 ? 50 : null }));
  expect(alertsOf([...at(0, 5), ...weak, ...at(90, 150, 300)])).toEqual([
    { t: 65, kind: 'gps-lost' },
    { t: 210, kind: 'gps-lost' },
  ]);
  expect(alertsOf(at(61))).toEqual([{ t: 60, kind: 'gps-lost' }]);
});

test('the replay goes on after an alarm', () => {
  const fixes = [40, 90, 40, 90].map((m, i) => fixAt(5 * i, north(m)));
  expect(alertsOf(fixes)).toEqual([5, 15].map((t) => ({ t, kind: 'drag' })));
});
