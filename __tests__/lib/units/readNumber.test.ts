import { readNumber } from '../../../src/lib/units/readNumber';

test.each([
  ['5,5', 5.5],
  ['5.5', 5.5],
  [' 5 ', 5],
  ['5.', 5],
  [',5', 0.5],
  ['0,125', 0.125],
  ['-3', -3],
  ['−3,5', -3.5],
  ['-0', 0],
  ['１２', 12],
  ['1 234,50', 1234.5],
  ['1\u202f234,50', 1234.5],
  ['1,234.50', 1234.5],
  ['1.234,50', 1234.5],
  ["1'234.50", 1234.5],
  ['1,234,567', 1234567],
  ['1 234', 1234],
  ['1013.250', 1013.25],
])('%j is %d', (typed, value) => expect(readNumber(typed)).toEqual({ kind: 'number', value }));

test.each(['abc', '.', '-', '1e3', '0x10', '5 5', '1,2,3', '1,234,5', '⚓', 'Infinity'])(
  '%j is unreadable',
  (typed) => expect(readNumber(typed)).toEqual({ kind: 'unreadable' }),
);

test('three digits after a lone separator are questioned', () =>
  expect(readNumber('1,234')).toEqual({ kind: 'ambiguous', small: 1.234, large: 1234 }));

test('blank is empty, not 0', () => expect(readNumber('  ')).toEqual({ kind: 'empty' }));
