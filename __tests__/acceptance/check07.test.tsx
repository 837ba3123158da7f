import { PALETTES } from '../../src/theme/palettes';
import { launch, screen, tap } from '../support/app';
import { saveForm } from '../support/upkeep';

test('a lifejacket that expired yesterday shows red, and the overdue count rises by 1', async () => {
  jest.setSystemTime(new Date(2027, 5, 12, 9));
  await launch();
  expect(screen.getByText('0 overdue')).toBeTruthy();
  await tap('Safety gear');
  await tap(/^Lifejackets/, 'button');
  await saveForm({ 'Expiry date': '11 June 2027' });
  expect(screen.getByText('Expired 11 Jun 2027').props.style).toContainEqual({
    color: PALETTES.light.danger,
  });

  // The same jacket is listed for a further zone, and counts once.
  await tap('Offshore', 'radio');
  expect(screen.getByText('Expired 11 Jun 2027')).toBeTruthy();
  await tap('Back');
  await tap(/1 overdue/);
  expect(screen.getByText('Lifejackets')).toBeTruthy();
  expect(screen.getByText('Expired 11 Jun 2027')).toBeTruthy();
});
