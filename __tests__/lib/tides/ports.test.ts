import { statSync } from 'node:fs';
import countBy from 'lodash/countBy';
import { tides as words } from '../../../src/i18n/en/tides';
import { metresBetween } from '../../../src/lib/geo/sphere';
import { tideTable } from '../../../src/lib/tides/table';
import { isTideless } from '../../../src/lib/tides/turns';
import { offsetMs } from '../../../src/lib/tides/zone';
import { daysFrom, portNamed, ports } from './support';

const namesWhere = (wrong) => ports.filter(wrong).map(({ name }) => name);

test('the asset is under 1 MB and covers the seven countries', () => {
  expect(statSync('assets/tides/ports.json').size).toBeLessThan(1e6);
  const counts = countBy(ports, 'country');
  expect(Object.keys(counts).sort()).toEqual(['DE', 'ES', 'FR', 'GB', 'IE', 'PT', 'US']);
  expect(Math.min(...Object.values(counts))).toBeGreaterThanOrEqual(8);
});

test('every port can be told from the others, and credits a licence that allows commercial use', () => {
  expect(new Set(ports.map(({ name, state, country }) => [name, state, country].join())).size).toBe(
    ports.length,
  );
  expect(namesWhere(({ state }) => state && !words.state[state])).toEqual([]);
  expect(namesWhere(({ credit }) => !/Licensed CC BY 4\.0|public domain/.test(credit))).toEqual([]);
});

test('European gauges are at least 2 km apart', () => {
  const europe = ports.filter(({ country }) => country !== 'US');
  const crowded = europe.filter((a) => europe.some((b) => a !== b && metresBetween(a, b) < 2000));
  expect(crowded.map(({ name }) => name)).toEqual([]);
});

test('every time zone is a real place’s, a whole number of hours from UTC', () => {
  const offsetH = ({ tz }) => offsetMs(tz, Date.UTC(2027, 0, 1)) / 3600e3;
  expect(namesWhere((port) => port.tz.startsWith('Etc/') || !Number.isInteger(offsetH(port)))).toEqual([]);
});

test('at every port heights are finite, and highs and lows alternate from one day to the next', () => {
  const faulty = (port, i) => {
    // Each port gets other days of the lunar month.
    const days = [0, 1].map((day) => {
      const { to } = daysFrom('2027-03-01', (i % 29) + day);
      return tideTable(port, { from: to, to: to + 86_400_000 });
    });
    const rows = days.flatMap((day) => day.rows);
    const follows = (row, before) =>
      row.t > before.t && row.kind !== before.kind && row.heightM > before.heightM === (row.kind === 'HW');
    return !(
      days.every(
        ({ curve }) => curve.length >= 145 && curve.every(({ heightM }) => Math.abs(heightM) < 16),
      ) &&
      rows.every((row, at) => at === 0 || follows(row, rows[at - 1])) &&
      rows.every(({ coefficient }) => coefficient === null || (coefficient >= 20 && coefficient <= 120)) &&
      (isTideless(port) ? rows.length === 0 : rows.length > 0 || port.meanSpringRangeM < 0.2)
    );
  };
  expect(namesWhere(faulty)).toEqual([]);
});

test.each([
  ['Brest', 'chart', 4.2],
  ['Liverpool (Gladstone Dock)', 'chart', 5.38],
  ['Cuxhaven', 'chart', 2.18],
  ['Helgoland', 'estimatedLAT', 1.71],
  ['Dublin Port', 'estimatedLAT', 2.46],
  ['Kiel-Holtenau', 'estimatedMSL', 0],
  ['Boston', 'MLLW', 1.59],
])('%s has its source’s datum', (name, datum, datumM) => {
  expect(portNamed(name)).toMatchObject({ datum, datumM: expect.closeTo(datumM, 1.7) });
});

test('only French Channel and Atlantic ports have the almanac’s coefficient', () => {
  const hasIt = (name) => portNamed(name).afterBrestMin !== null;
  expect(['Dunkerque', 'Brest', 'Saint-Jean-de-Luz (Socoa)'].every(hasIt)).toBe(true);
  expect(['Marseille', 'Dover', 'St Helier (Jersey)', 'Santander'].some(hasIt)).toBe(false);
});
