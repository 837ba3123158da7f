import { anchorOf, rodeReachM } from '../../../src/lib/anchor/ground';
import { nightSchema } from '../../../src/lib/anchor/night';
import { bearingTo, metresBetween, wrapSigned } from '../../../src/lib/geo/sphere';
import { simulateNight, VARIATIONS } from '../../../src/lib/simulator/nights';
import { createPracticeBoat, PRACTICE_GROUND } from '../../../src/lib/simulator/practice';
import { follow } from '../../support/anchorage';

const nightS = 9000;
const take = (boat, count) => Array.from({ length: count }, () => boat.next());

test('a seed always gives the same night, and another seed another', () => {
  const [first, again, other] = [1, 1, 2].map((seed) =>
    JSON.stringify(simulateNight(seed, { drags: true, nightS })),
  );
  expect(again === first).toBe(true);
  expect(other === first).toBe(false);
});

test.each(VARIATIONS)('on a %s night she lies about a rode from an anchor that holds', (variation) => {
  const { night, truth } = simulateNight(3, { drags: false, variation, nightS });
  const rangesM = night.fixes.map((fix) => metresBetween(truth.anchor, fix)).sort((a, b) => a - b);
  const usualM = rangesM[Math.floor(rangesM.length / 2)];
  expect(usualM).toBeGreaterThan(rodeReachM(night.setup) - night.setup.depthM);
  expect(usualM).toBeLessThan(1.1 * night.setup.rodeM + 1.5 * night.setup.lengthM);
  expect(truth.draggedM.at(-1)).toBe(0);
  expect(nightSchema.safeParse(night).success).toBe(true);
});

describe.each([1, 2, 3])('practice boat %d', (seed) => {
  function afterAnHour() {
    const boat = createPracticeBoat(seed, 0);
    const hour = take(boat, 720);
    return { boat, hour, ...follow(hour, { ground: PRACTICE_GROUND }) };
  }

  test('draws a wide arc in her first hour, with no alert, and swings quietly when the wind shifts', () => {
    const { boat, hour, alerts, watch } = afterAnHour();
    const [firstDeg, lastDeg] = [hour[0], hour.at(-1)].map((fix) =>
      bearingTo(anchorOf(PRACTICE_GROUND), fix),
    );
    expect([hour[0].t, hour[1].t]).toEqual([0, 5000]);
    expect(wrapSigned(lastDeg - firstDeg)).toBeGreaterThan(100);
    boat.shiftWind();
    const shifted = take(boat, 120);
    expect(metresBetween(hour.at(-1), shifted[11])).toBeGreaterThan(15);
    expect([...alerts, ...follow(shifted, { ground: PRACTICE_GROUND, watch }).alerts]).toEqual([]);
  });

  test('drags out of her circle within a minute, warned of first and not taken for a jump', () => {
    const { boat, watch } = afterAnHour();
    boat.setDragging(true);
    const { timesOf, watches } = follow(take(boat, 12), { ground: PRACTICE_GROUND, watch });
    expect(timesOf('creep')[0]).toBeLessThan(timesOf('drag')[0]);
    expect(watches.some(({ looksLikeJump }) => looksLikeJump)).toBe(false);
  });
});

test('time goes on while the practice boat has lost GPS', () => {
  const boat = createPracticeBoat(1, 1000);
  boat.setGpsLost(true);
  expect(take(boat, 2)).toEqual([null, null]);
  boat.setGpsLost(false);
  expect(boat.next().t).toBe(11_000);
});
