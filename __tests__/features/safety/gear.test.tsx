import { launch, screen, tap, type } from '../../support/app';
import { saveForm, seen } from '../../support/upkeep';

test('ticks, dates and items of the skipper’s own are kept across zones and a restart', async () => {
  jest.setSystemTime(new Date(2027, 5, 12, 9));
  await launch();
  await tap('Safety gear');
  await tap('Coastal', 'radio');
  await tap('Lifejackets aboard');
  await tap(/^Red hand flares/, 'button');
  await saveForm({ Quantity: '2' });
  await tap('Red hand flares aboard');
  expect(seen('Too few: 3 needed')).toBeTruthy();
  await tap(/^Red hand flares/, 'button');
  await type('Expiry date', '06/2027');
  expect(seen('Wednesday 30 June 2027')).toBeTruthy();
  await saveForm({ Quantity: '4' });

  await tap('Add item');
  await tap('Calendar for Expiry date');
  await tap('Previous year');
  await tap('Next month');
  await tap('Tuesday 14 July 2026');
  await saveForm({ Name: 'Blue jacket' });

  await launch();
  expect(seen('1 expired item · 1 item expires within 30 days')).toBeTruthy();
  await tap('Safety gear');
  expect(seen('Quantity 4 · At least three')).toBeTruthy();
  expect(seen('Expires soon: 30 Jun 2027')).toBeTruthy();
  await tap('Basic', 'radio');
  expect(seen('1 item from a further zone has expired.')).toBeTruthy();
  await tap('Offshore', 'radio');
  expect(screen.getByRole('checkbox', { name: 'Lifejackets aboard', checked: true })).toBeTruthy();
  expect(seen(/level 150/)).toBeTruthy();
  expect(seen('2 of 23 required items ready')).toBeTruthy();

  await tap(/^Blue jacket/, 'button');
  await tap('Delete item');
  await tap('Cancel');
  expect(seen('Tuesday 14 July 2026')).toBeTruthy();
  await tap('Delete item');
  await tap('Delete');
  expect(screen.queryByText('Blue jacket')).toBeNull();
});
