import fc from 'fast-check';
import { nearestWind, writeBearing, writePosition } from '../../../src/lib/geo/notation';
import {
  bearingTo,
  metresBetween,
  offsetBy,
  offsetFrom,
  pointAt,
  wrapSigned,
} from '../../../src/lib/geo/sphere';

const between = (min, max) => fc.double({ min, max, noNaN: true });

test('a degree of latitude is 111.195 km on a 6,371 km Earth', () =>
  expect(metresBetween({ lat: 48, lon: -4 }, { lat: 49, lon: -4 })).toBeCloseTo(111194.93, 1));

test('180° is crossed the short way', () => {
  const [west, east] = [
    { lat: 0, lon: 179.9999 },
    { lat: 0, lon: -179.9999 },
  ];
  expect(metresBetween(west, east)).toBeCloseTo(22.24, 2);
  expect(bearingTo(west, east)).toBeCloseTo(90);
});

test('going out by bearing and distance, or by offset, measures the same anywhere', () =>
  fc.assert(
    fc.property(
      between(-89, 89),
      between(-180, 180),
      between(0, 360),
      between(1, 5000),
      (lat, lon, deg, m) => {
        const from = { lat, lon };
        const to = pointAt(from, deg, m);
        expect(metresBetween(from, to)).toBeCloseTo(m, 3);
        expect(wrapSigned(bearingTo(from, to) - deg)).toBeCloseTo(0, 2);
        expect(metresBetween(offsetBy(from, offsetFrom(from, to)), to)).toBeLessThan(0.001);
      },
    ),
    { seed: 1 },
  ));

test('minutes never read 60, nor a bearing 360', () => {
  expect(writePosition({ lat: 47.999999, lon: -0.5 })).toBe('48°00.000′N 000°30.000′W');
  expect(writePosition({ lat: -33.8568, lon: 151.2153 })).toBe('33°51.408′S 151°12.918′E');
  expect([359.6, 45, -10].map(writeBearing)).toEqual(['000°', '045°', '350°']);
  expect([22, 23, 225, 350].map(nearestWind)).toEqual(['N', 'NE', 'SW', 'N']);
});
