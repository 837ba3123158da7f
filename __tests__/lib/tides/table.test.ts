import fc from 'fast-check';
import { createTidePredictor } from '../../../node_modules/@neaps/tide-predictor/dist/index.js';
import { coefficientOf } from '../../../src/lib/tides/coefficient';
import { waterAt } from '../../../src/lib/tides/height';
import { heightOnCurveM, tideAt } from '../../../src/lib/tides/reading';
import { tideTable } from '../../../src/lib/tides/table';
import { HOUR_MS, MINUTE_MS } from '../../../src/lib/units/time';
import { daysFrom, portNamed, ports, portWith } from './support';

const rowsAt = (name, day, days = 1) => tideTable(portNamed(name), daysFrom(day, days)).rows;
const highsAt = (...where) => rowsAt(...where).filter(({ kind }) => kind === 'HW');
const kindsOf = (rows) => rows.map(({ kind }) => kind).join(' ');
const anyPort = fc.nat(ports.length - 1).map((i) => ports[i]);
const anyDay = fc.integer({ min: -20 * 365, max: 129 * 365 }).map((days) => daysFrom('1970-01-01', days).to);

// NOAA CO-OPS predictions (public domain), in UTC and metres above MLLW.
test.each([
  ['Honolulu', '2026-08-15', ['HW 03:22 0.635', 'LW 10:01 0.037', 'HW 16:06 0.451', 'LW 21:41 0.132']],
  ['Galveston', '2026-08-16', ['HW 00:04 0.389', 'LW 06:00 0.196', 'HW 12:27 0.376', 'LW 18:57 0.148']],
  ['Pensacola', '2026-08-20', ['HW 09:50 0.475', 'LW 22:05 0.099']],
])('%s agrees with NOAA within 6 minutes and 2 cm', (name, day, published) => {
  const rows = rowsAt(name, day);
  expect(rows).toHaveLength(published.length);
  for (const [i, [kind, clock, heightM]] of published.map((row) => row.split(' ')).entries()) {
    expect(rows[i].kind).toBe(kind);
    expect(Math.abs(rows[i].t - Date.parse(`${day}T${clock}Z`))).toBeLessThanOrEqual(6 * MINUTE_MS);
    expect(Math.abs(rows[i].heightM - heightM)).toBeLessThan(0.02);
  }
});

test('heights are within 5 mm of the predictor’s, nodal corrections included, from 1950 to 2099', () => {
  const agrees = (port, midnight) => {
    const waves = port.constituents.map(({ name, ampM, phaseDeg }) => ({
      name,
      amplitude: ampM,
      phase: phaseDeg,
    }));
    const noon = midnight + 12 * HOUR_MS;
    const { level } = createTidePredictor(waves).getWaterLevelAtTime({ time: new Date(noon) });
    expect(Math.abs(tideAt(port, noon).heightM - port.datumM - level)).toBeLessThan(0.005);
  };
  const hardest = fc.constantFrom('Saint-Malo', 'Avonmouth', 'Anchorage', 'Cuxhaven').map(portNamed);
  fc.assert(fc.property(fc.oneof(anyPort, hardest), anyDay, agrees), { seed: 6, numRuns: 200 });
});

test('each turn is the extreme of the minutes around it, and the curve follows the sum within 1.5 cm', () => {
  const holds = (port, from) => {
    const { rows, curve } = tideTable(port, { from, to: from + 24 * HOUR_MS });
    const { heightM } = waterAt(port);
    const minutes = Array.from({ length: 1441 }, (_, minute) => heightM(from + minute * MINUTE_MS));
    for (const row of rows) {
      const minute = (row.t - from) / MINUTE_MS;
      const around = minutes.slice(Math.max(0, minute - 20), minute + 21);
      expect(row.heightM).toBe(row.kind === 'HW' ? Math.max(...around) : Math.min(...around));
      expect(heightOnCurveM(curve, row.t)).toBeCloseTo(row.heightM, 9);
    }
    const errorsM = minutes.map((trueM, minute) =>
      Math.abs(heightOnCurveM(curve, from + minute * MINUTE_MS) - trueM),
    );
    expect(Math.max(...errorsM)).toBeLessThan(0.015);
  };
  fc.assert(fc.property(anyPort, anyDay, holds), { seed: 6, numRuns: 25 });
});

test.each(['Brest', 'Bournemouth', 'Weymouth', 'Galveston', 'Pensacola', 'Kiel-Holtenau'])(
  'a month at %s lists the turns of its days',
  (name) => {
    const days = Array.from({ length: 30 }, (_, i) => rowsAt(name, `2027-04-${`${i + 1}`.padStart(2, '0')}`));
    expect(days.flat()).toEqual(rowsAt(name, '2027-04-01', 30));
  },
);

test('the water rises before high water and falls after it', () => {
  const [high] = highsAt('Saint-Malo', '2027-03-10');
  expect(
    [-5, 5].map((minutes) => tideAt(portNamed('Saint-Malo'), high.t + minutes * MINUTE_MS).rising),
  ).toEqual([true, false]);
});

test('at a port with 0.1 m of range, ripples are not listed as tides', () => {
  const port = portWith({ M2: [0.05, 0], M8: [0.006, 180] }, 0.1);
  const { rows, curve } = tideTable(port, daysFrom('2027-03-01', 7));
  const bends = curve.filter(
    (at, i) => i > 0 && (at.heightM - curve[i - 1].heightM) * (curve[i + 1]?.heightM - at.heightM) < 0,
  );
  expect(bends.length).toBeGreaterThan(50);
  // Seven days hold 27.05 half periods of M2.
  expect([27, 28]).toContain(rows.length);
});

test('a tideless port has a curve and no turns', () => {
  const { rows, curve } = tideTable(portNamed('Stralsund'), daysFrom('2027-03-01', 1));
  expect([rows.length, curve.length]).toEqual([0, 145]);
});

test('both halves of a double high water are listed, and measured from the true lows', () => {
  const rows = rowsAt('Bournemouth', '2026-07-15').slice(1, 6);
  expect(kindsOf(rows)).toBe('LW HW LW HW LW');
  expect(rows[3].t - rows[1].t).toBeLessThan(5 * HOUR_MS);
  expect(Math.min(rows[1].coefficient, rows[3].coefficient)).toBeGreaterThan(100);
});

test('the hump in a double low water has no coefficient', () => {
  expect(highsAt('Weymouth', '2026-07-15').map(({ coefficient }) => coefficient !== null)).toEqual([
    true,
    false,
    true,
  ]);
});

test('the stand at Le Havre is given as a span, and Brest has none', () => {
  const [{ t, stand }] = highsAt('Le Havre', '2026-07-15');
  expect(stand.from).toBeLessThan(t - HOUR_MS);
  expect(stand.to).toBeGreaterThan(t);
  expect(rowsAt('Brest', '2026-07-01', 30).filter((row) => row.stand)).toEqual([]);
});

test.each([
  [4, 100],
  [2.82, 71],
  [0.8, 20],
  [0.1, 20],
  [4.8, 120],
  [9, 120],
])('a range of %d m where springs are 4 m has coefficient %d', (rangeM, coefficient) => {
  expect(coefficientOf(rangeM, 4)).toBe(coefficient);
});

test('a tide of the mean spring range has coefficient 100 in the table', () => {
  const { rows } = tideTable(portWith({ S2: [2, 90] }, 4, 3), daysFrom('2027-03-01', 1));
  expect(rows.map(({ coefficient }) => coefficient)).toEqual([100, null, 100, null]);
});

test('the almanac gives one tide one figure along the coast, though it reaches Dunkerque nearer Brest’s next', () => {
  const figures = (name) => highsAt(name, '2026-07-10', 6).map((row) => row.almanacCoefficient);
  const [first] = highsAt('Brest', '2026-07-10');
  const dunkerque = highsAt('Dunkerque', '2026-07-10', 7).filter(({ t }) => t > first.t);
  expect(dunkerque[0].t - first.t).toBeGreaterThan(7 * HOUR_MS);
  expect(dunkerque.slice(0, 8).map((row) => row.almanacCoefficient)).toEqual(figures('Brest').slice(0, 8));
  expect(figures('Dover').every((figure) => figure === null)).toBe(true);
});

test('the great tide of 21 March 2015 is within 2 of its coefficient, 119', () => {
  expect(
    Math.abs(Math.max(...highsAt('Saint-Malo', '2015-03-21').map((row) => row.almanacCoefficient)) - 119),
  ).toBeLessThanOrEqual(2);
});
