import { anchorOf, lyingOffM, markAt } from '../../../src/lib/anchor/ground';

test('a position becomes a mark, and back', () =>
  expect(anchorOf(markAt({ lat: 47.5, lon: -2.9 }))).toEqual({ lat: 47.5, lon: -2.9 }));

test('a phone amidships lies half a length beyond the reach of the rode', () =>
  expect(lyingOffM({ rodeM: 50, depthM: 29, bowHeightM: 1, lengthM: 10, marginM: 15 })).toBe(45));
