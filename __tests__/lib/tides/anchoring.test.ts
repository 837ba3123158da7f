import fc from 'fast-check';
import { adviceFor, outlookAt } from '../../../src/lib/tides/anchoring';
import { waterAt } from '../../../src/lib/tides/height';
import { HOUR_MS, MINUTE_MS } from '../../../src/lib/units/time';
import { portNamed, ports } from './support';

const outlook = { highest: { heightM: 6 }, lowest: { heightM: 1 } };
const advise = (rodeM, depthM, draughtM = null) =>
  adviceFor(outlook, { rodeM, depthM, bowHeightM: 1 }, 2, draughtM);

test('depths move with the tide from its height at the sounding', () => {
  expect(advise(39, 5, 1.5)).toEqual({
    scope: 3.9,
    poorScope: false,
    goodRodeM: 50,
    spareM: 2.5,
    aground: false,
  });
});

test('scope is poor under 3:1, and never rounded up to it', () => {
  expect(advise(30, 5)).toMatchObject({ scope: 3, poorScope: false });
  expect(advise(29.9, 5)).toMatchObject({ scope: 2.9, poorScope: true });
});

test('she is aground with nothing under the keel; with no draught, when the anchorage dries', () => {
  expect([3.01, 3].map((depthM) => advise(30, depthM, 2).aground)).toEqual([false, true]);
  expect([1.01, 1].map((depthM) => advise(30, depthM).aground)).toEqual([false, true]);
});

test('at a diurnal port the most water may be now, and the least at the end of the 12 hours', () => {
  const { highest, lowest } = outlookAt(portNamed('Pensacola'), Date.parse('2026-08-20T10:00Z'));
  expect([highest.kind, lowest.kind]).toEqual(['now', 'end']);
});

test('no water in the coming 12 hours lies outside the outlook by more than a ripple', () => {
  const covers = (i, minutes) => {
    const [port, now] = [ports[i], Date.UTC(2027, 0, 1) + minutes * MINUTE_MS];
    const { highest, lowest } = outlookAt(port, now);
    const { heightM } = waterAt(port);
    const heightsM = Array.from({ length: 145 }, (_, step) => heightM(now + (step * HOUR_MS) / 12));
    expect(highest.heightM).toBeGreaterThan(Math.max(...heightsM) - 0.05);
    expect(lowest.heightM).toBeLessThan(Math.min(...heightsM) + 0.05);
  };
  fc.assert(fc.property(fc.nat(ports.length - 1), fc.nat(525_600), covers), { seed: 6, numRuns: 150 });
});
