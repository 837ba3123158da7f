import { PALETTES } from '../../src/theme/palettes';

const channels = (hex) => [1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16) / 255);

/** WCAG 2. */
function contrast(...pair) {
  const [darker, lighter] = pair
    .map((hex) => channels(hex).map((c) => (c <= 0.04045 ? c / 12.92 : ((c + 0.055) / 1.055) ** 2.4)))
    .map(([r, g, b]) => 0.2126 * r + 0.7152 * g + 0.0722 * b)
    .sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

const TONES = ['accent', 'good', 'caution', 'danger'];
const GROUNDS = ['page', 'panel'];
const on = (inks, grounds) => inks.flatMap((ink) => grounds.map((ground) => [ink, ground]));
const TEXT_PAIRS = [
  ...on(['text', 'quiet'], [...GROUNDS, ...TONES.map((tone) => `${tone}Tint`)]),
  ...TONES.flatMap((tone) => on([tone], [...GROUNDS, `${tone}Tint`])),
  ...on(['onFill'], TONES),
  ['onMob', 'mob'],
];

test.each(Object.entries(PALETTES))('in %s, text has a contrast of 4.5 and outlines of 3', (_, palette) => {
  const under =
    (least) =>
    ([ink, ground]) =>
      contrast(palette[ink], palette[ground]) < least;
  expect([...TEXT_PAIRS.filter(under(4.5)), ...on(['outline'], GROUNDS).filter(under(3))]).toEqual([]);
});

test('night has no green and no blue', () =>
  expect(Object.values(PALETTES.night).filter((hex) => hex.slice(3, 7) !== '0000')).toEqual([]));
