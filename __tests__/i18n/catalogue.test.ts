import { t } from '../../src/i18n';
import { writeLength, writeNumber, writeSpan } from '../../src/i18n/write';

test('a value is text, whatever it is called and whatever it holds', () => {
  expect(t('common.measure', { value: '{{unit}} $&', unit: 'm', scope: 'x', locale: 'y' })).toBe(
    '{{unit}} $& m',
  );
});

test('unknown is a dash, never 0, and 0 is never negative', () => {
  expect([writeLength(null, 'm'), writeNumber(NaN), writeLength(0, 'ft'), writeNumber(-0.01, 1)]).toEqual([
    '–',
    '–',
    '0 ft',
    '0.0',
  ]);
});

test('spans change unit at their boundaries', () => {
  expect([59_999, 60_000, 3_600_000, 86_400_000].map(writeSpan)).toEqual([
    '59 s',
    '1 min',
    '1 h 0 min',
    '1 d 0 h',
  ]);
});
