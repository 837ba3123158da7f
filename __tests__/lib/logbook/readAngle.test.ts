import fc from 'fast-check';
import { writePosition } from '../../../src/lib/geo/notation';
import { readAngle } from '../../../src/lib/logbook/readAngle';

test.each([
  ['48°30.000′N', 'lat', 48.5],
  [" s 33 52,5' ", 'lat', -33.875],
  ['4°29\'42"W', 'lon', -4.495],
  ['−4,495', 'lon', -4.495],
  ['-0 30', 'lon', -0.5],
  ['90', 'lat', 90],
  ['180 E', 'lon', 180],
])('%s is read as a %s', (typed, axis, deg) => expect(readAngle(typed, axis)).toBeCloseTo(deg, 9));

test.each([
  '',
  'N',
  '90.1',
  '48 60 N',
  '48 21 60 N',
  '48.5 21 N',
  '48 21 E',
  '-48 N',
  '48 21.5',
  '4.8.2',
  '1 2 3 4 N',
  '1e1',
])('"%s" is no latitude', (typed) => expect(readAngle(typed, 'lat')).toBeNull());

test('it reads what the app writes', () => {
  const within = (most) => fc.double({ min: -most, max: most, noNaN: true });
  fc.assert(
    fc.property(within(90), within(180), (lat, lon) => {
      const [latText, lonText] = writePosition({ lat, lon }).split(' ');
      expect(readAngle(latText, 'lat')).toBeCloseTo(lat, 4);
      expect(readAngle(lonText, 'lon')).toBeCloseTo(lon, 4);
    }),
    { seed: 5 },
  );
});
