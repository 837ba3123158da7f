import fc from 'fast-check';
import { changeAt, NO_OUTLOOK, reviewReadings, warningAt } from '../../../src/lib/barometer/outlook';
import { steadyHpa } from '../../../src/lib/barometer/reading';
import { presentFall } from '../../../src/lib/barometer/storm';
import { changeIn3h, tendencyOf } from '../../../src/lib/barometer/tendency';
import { spanHpa, tracesOf } from '../../../src/lib/barometer/trace';
import { fromUnit } from '../../../src/lib/units/measures';
import { HOUR_MS, MINUTE_MS } from '../../../src/lib/units/time';

const at = (min, hPa, source = 'sensor') => ({ t: min * MINUTE_MS, hPa, source });
const every = (min, values) => values.map((hPa, i) => at(i * min, hPa));
const changeOf = (...readings) => changeIn3h(readings.at(-1), readings);

/** The minutes at which a warning is announced, as the readings come in one by one. */
function warningsIn(readings, stormDropHpa = 3) {
  let outlook = NO_OUTLOOK;
  return readings.flatMap(({ t }, i) => {
    const review = reviewReadings(outlook, readings.slice(0, i + 1), stormDropHpa, t);
    outlook = review.outlook;
    return review.announce ? [t / MINUTE_MS] : [];
  });
}

describe('the 3 h change', () => {
  test.each([
    [0.04, 'steady'],
    [-0.04, 'steady'],
    [0.1, 'risingSlowly'],
    [-1.5, 'fallingSlowly'],
    [-1.55, 'falling'],
    [1.55, 'rising'],
    [-3.5, 'falling'],
    [-3.6, 'fallingQuickly'],
    [6, 'risingQuickly'],
    [6.1, 'risingVeryRapidly'],
    [-6.1, 'fallingVeryRapidly'],
  ])('of %d hPa is %s', (change, word) => {
    expect(tendencyOf(changeOf(at(0, 1013.3), at(180, 1013.3 + change)))).toBe(word);
  });

  test.each([
    [149, null],
    [150, -2],
    [210, -2],
    [211, null],
  ])('from a reading %d min before is %s', (min, change) => {
    expect(changeOf(at(0, 1015), at(min, 1013))).toBe(change);
  });

  test('uses the nearest reading of the same source', () => {
    expect(changeOf(at(0, 1020), at(20, 1000, 'manual'), at(30, 1016), at(200, 1015))).toBe(-1);
  });
});

describe('the storm rule', () => {
  test.each([
    ['3 hPa that floating point makes less', [at(0, 1024.1), at(180, 1021.1)], [180]],
    ['2.9 hPa', [at(0, 1015), at(180, 1012.1)], []],
    ['a rise', [at(0, 1005), at(180, 1015)], []],
    ['a drop that has not taken 3 h yet', every(60, [1015, 1011]), [60]],
    ['a drop that follows a rise', every(60, [1010, 1012, 1014, 1011]), [180]],
    ['a slow fall', every(60, [1015, 1014.1, 1013.2, 1012.3, 1011.4, 1010.5]), []],
    ['a drop across a night with no readings', [at(0, 1015), at(480, 1005)], []],
    ['a ship’s barometer that reads lower than the phone', [at(0, 1015), at(180, 1008, 'manual')], []],
    [
      'a fall that hovers round the threshold',
      every(180, [1015, 1012, 1009.2, 1006, 1004.5, 1003, 999]),
      [180],
    ],
    ['a fall that ends, and a new one', every(180, [1015, 1012, 1010.6, 1007]), [180, 540]],
  ])('%s', (_, readings, minutes) => expect(warningsIn(readings)).toEqual(minutes));

  test('follows the set threshold, also one that was typed in inHg', () => {
    const readings = every(180, [1015, 1012]);
    expect(warningsIn(readings, 3.1)).toEqual([]);
    expect(warningsIn(readings, fromUnit(0.09, 'inHg'))).toEqual([180]);
  });

  test('calls a step sudden, and the same drop over an hour not', () => {
    expect(presentFall(every(10, [1015, 1015, 1011.4]), 3)).toEqual({
      sinceT: 20 * MINUTE_MS,
      fromT: 10 * MINUTE_MS,
      toT: 20 * MINUTE_MS,
      dropHpa: 3.6,
      sudden: true,
    });
    expect(presentFall(every(60, [1015, 1011.4]), 3).sudden).toBe(false);
  });

  test('neither a warning nor a trend outlives its readings by more than 3 h', () => {
    const readings = every(180, [1015, 1011]);
    const { outlook } = reviewReadings(NO_OUTLOOK, readings, 3, 3 * HOUR_MS);
    expect([warningAt(outlook, 6 * HOUR_MS).dropHpa, changeAt(outlook, 6 * HOUR_MS)]).toEqual([4, -4]);
    expect([warningAt(outlook, 6 * HOUR_MS + 1), changeAt(outlook, 6 * HOUR_MS + 1)]).toEqual([null, null]);
    expect(reviewReadings(NO_OUTLOOK, readings, 3, 7 * HOUR_MS).announce).toBeNull();
  });

  test('a warning given before the clock was put back silences no other', () => {
    const before = { ...NO_OUTLOOK, warnedT: 99 * HOUR_MS };
    expect(reviewReadings(before, every(180, [1015, 1011]), 3, 3 * HOUR_MS).announce).not.toBeNull();
  });

  const walks = (stepTenths) =>
    fc.array(stepTenths, { minLength: 20, maxLength: 60 }).map((steps) => {
      let tenths = 10_150;
      return every(
        10,
        steps.map((step) => (tenths += step) / 10),
      );
    });

  test('any drop of the threshold in exactly 3 h shows a warning, and has been announced', () => {
    const property = fc.property(walks(fc.integer({ min: -8, max: 5 })), (readings) => {
      const last = readings.at(-1);
      fc.pre(Math.round(10 * (readings.at(-19).hPa - last.hPa)) >= 30);
      const fall = presentFall(readings, 3);
      expect(fall.toT).toBe(last.t);
      expect(warningsIn(readings).at(-1)).toBe(fall.sinceT / MINUTE_MS);
    });
    fc.assert(property, { seed: 1, numRuns: 40 });
  });

  test('an unbroken steep fall is announced exactly once', () => {
    const property = fc.property(walks(fc.integer({ min: -9, max: -2 })), (readings) => {
      expect(warningsIn(readings)).toHaveLength(1);
    });
    fc.assert(property, { seed: 2, numRuns: 15 });
  });
});

test('a burst gives its median, without what cannot be a pressure', () => {
  expect(steadyHpa([1013.204, 1019, 0, NaN, 1013.1])).toBe(1013.2);
  expect(steadyHpa([0, -1])).toBeNull();
});

test('a trace bridges one missed reading, breaks at two, and never joins sensor to hand', () => {
  const readings = [
    at(0, 1),
    at(20, 2),
    at(25, 3, 'manual'),
    at(50, 4),
    at(235, 5, 'manual'),
    at(446, 6, 'manual'),
  ];
  expect(tracesOf(readings).map((run) => run.map(({ hPa }) => hPa))).toEqual([[1, 2], [4], [3, 5], [6]]);
});

test('a graph spans its readings, and 6 hPa at least', () => {
  expect(spanHpa([at(0, 1013)])).toEqual([1010, 1016]);
  expect(spanHpa(every(60, [1000, 970]))).toEqual([967, 1003]);
});
