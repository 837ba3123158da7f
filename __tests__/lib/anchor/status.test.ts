import { accountOf, groundAt, withLastGap } from '../../../src/lib/anchor/account';
import { inNoGoSector } from '../../../src/lib/anchor/ground';
import { moveToOffer } from '../../../src/lib/anchor/offer';
import { firstSector, fitSector } from '../../../src/lib/anchor/sector';
import { statusOf } from '../../../src/lib/anchor/status';
import { beginWatch } from '../../../src/lib/anchor/watch';
import { pointAt } from '../../../src/lib/geo/sphere';

const ANCHOR = { lat: 47.5, lon: -2.9 };
const GROUND = { anchorLat: 47.5, anchorLon: -2.9 };
const watch = beginWatch(0);
const calm = { watch, fix: { t: 0, accuracyM: 5 }, proven: true, earlyWarning: true };
const drifting = (drift) => ({ watch: { ...watch, drift: { ...watch.drift, ...drift } } });
const creeping = { watch: { ...watch, creep: { beyondM: 9 } } };

test.each([
  ['holding', {}, 15_000],
  ['waiting', {}, 15_001],
  ['waiting', {}, 59_999],
  ['gpsLost', {}, 60_000],
  ['waiting', { fix: null }, 0],
  ['waiting', { proven: false }, 0],
  ['gpsWeak', { fix: { t: 0, accuracyM: 31 } }, 0],
  ['outside', drifting({ fixesOutside: 1 }), 0],
  ['dragging', drifting({ dragging: true }), 90_000],
  ['inSector', drifting({ inSector: true }), 0],
  ['creep', creeping, 0],
  ['holding', { ...creeping, earlyWarning: false }, 0],
])('the status is %s (case %#)', (status, change, now) =>
  expect(statusOf({ ...calm, ...change }, now)).toBe(status),
);

test('a move is offered only past 5 m and past the estimate’s own doubt', () => {
  const offer = (metres, withinM) => moveToOffer(GROUND, { ...pointAt(ANCHOR, 45, metres), withinM });
  expect([offer(4.9, 2), offer(8, 8.1), moveToOffer(GROUND, null)]).toEqual([null, null, null]);
  expect(offer(14, 6)).toEqual({ distanceM: expect.closeTo(14), bearingDeg: expect.closeTo(45) });
});

test('a new sector lies away from the boat, and none can shrink to nothing', () => {
  const sector = firstSector(ANCHOR, pointAt(ANCHOR, 180, 30), 40);
  expect([0, 180].map((deg) => inNoGoSector({ ...GROUND, sector }, pointAt(ANCHOR, deg, 30), 30))).toEqual([
    true,
    false,
  ]);
  expect(fitSector({ fromDeg: 355, toDeg: 356, fromM: 70 }, 40)).toEqual({
    fromDeg: 355,
    toDeg: 5,
    fromM: 36,
  });
});

test('the account counts an outage that the watch ended in, and knows the numbers of each moment', () => {
  const session = { armedAt: 0, endedAt: 1_000_000, rodeM: 45 };
  const events = [
    { kind: 'gap', t: 100_000, untilT: 200_000 },
    { kind: 'adjust', t: 300_000, before: { rodeM: 30 }, after: { rodeM: 45 } },
    { kind: 'drag', t: 400_000 },
  ];
  expect(accountOf(session, withLastGap(session, events, 700_000), 0)).toEqual({
    watchedMs: 600_000,
    unwatchedMs: 400_000,
    gaps: 2,
    alarms: 1,
  });
  expect(withLastGap(session, events, 940_000)).toBe(events);
  expect([299_999, 300_000].map((t) => groundAt(session, events, t).rodeM)).toEqual([30, 45]);
});
