import { headingInField, headingOf } from '../../../src/lib/mob/heading';

test.each([
  ['android', 0, 2, { deg: 0, north: 'true' }],
  ['android', -8, 3, { deg: 352, north: 'true' }],
  ['android', -1, 3, { deg: 4, north: 'magnetic' }],
  ['ios', -8, 3, { deg: 4, north: 'magnetic' }],
  ['ios', 90, 1, null],
])('on %s, a true heading of %d with accuracy %d', (os, trueHeading, accuracy, expected) =>
  expect(headingOf({ trueHeading, magHeading: 4, accuracy }, os)).toEqual(expected),
);

test('a flat phone with north to its left faces east', () => {
  const fields = [
    [0, 20],
    [-20, 0],
    [0, -20],
    [20, 0],
    [0, 0],
    [NaN, 1],
  ];
  const headings = fields.map(([x, y]) => headingInField({ x, y })?.deg);
  expect(headings).toEqual([0, 90, 180, 270, undefined, undefined]);
});
