import { launch, screen, tap } from '../support/app';
import { choosePort, openTides, tableRows } from '../support/tides';

const minutesOf = (row) => {
  const [, hours, minutes] = /(\d\d):(\d\d)/.exec(row);
  return 60 * hours + Number(minutes);
};

test('check 6: toggling UTC shifts a French port’s table by the zone offset, and the badge reads UTC', async () => {
  await launch();
  await openTides();
  await choosePort('brest', /^Brest/);
  expect(screen.getByText('Saturday 12 June 2027')).toBeTruthy();
  expect(screen.getByText('Local, UTC+2')).toBeTruthy();
  expect(screen.queryByText('UTC')).toBeNull();
  const local = tableRows();
  expect(local.length).toBeGreaterThanOrEqual(3);

  await tap('Show times in UTC');
  expect(tableRows().map((row) => (minutesOf(row) + 120) % 1440)).toEqual(local.map(minutesOf));
  expect(screen.getAllByText('UTC')).toHaveLength(2);
  expect(screen.queryByText(/^Local/)).toBeNull();
});
