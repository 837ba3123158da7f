import { ANCHORAGE, fire, giveFix, launch, screen, tap, type, wait } from '../../support/app';
import { BREST, choosePort, launchAt, openTides, tableRows } from '../../support/tides';

const sees = (text) => expect(screen.getAllByText(text).length).toBeGreaterThan(0);
const textOf = (node) => (typeof node === 'string' ? node : node.children.map(textOf).join(''));
const curve = () => screen.getByRole('slider', { name: 'Height through the day' });

test('the nearest port is offered first; starred, it is on Home after a restart', async () => {
  await launchAt('2027-06-12T18:00Z');
  await openTides();
  await giveFix({ from: ANCHORAGE });
  expect(textOf(screen.getAllByRole('button', { name: /France/ })[0])).toMatch(/^Le Crouesty.*2\.6 NM$/);
  await type('Port or country', 'atlantis');
  sees('No port matches');
  await choosePort('united kingdom lymington', /^Lymington/);
  sees('Estimated datum');
  sees(/above an estimated chart datum/);
  sees(/TICON-4.*CC BY 4\.0/);
  expect(screen.queryByText('Almanac')).toBeNull();

  await tap('Change port');
  await choosePort('brest', /^Brest/);
  sees('Heights are above chart datum.');
  expect(screen.getByLabelText('Now 2.91 m, rising')).toBeTruthy();
  await tap('Make this the favourite port');
  await launch();
  const summary = () => textOf(screen.getByRole('button', { name: /Next tides/ }));
  expect(summary()).toMatch(/Brest · Local timeHigh water00:405\.96 min 4 h 40 minLow water07:09/);
  jest.setSystemTime(Date.parse('2027-06-12T22:40Z'));
  await wait(60);
  expect(summary()).toMatch(/Local timeLow water07:09.*High water13:/);
});

test('days are stepped or typed, each with its own offsets, and half a date loses nothing', async () => {
  await launchAt('2027-03-27T12:00Z', { favouritePortId: BREST });
  await openTides();
  sees('Local, UTC+1');
  await tap('Next day');
  sees('The clocks change: this day has 23 hours.');
  expect(tableRows().every((row) => row.endsWith('UTC+2'))).toBe(true);

  await type('Date', '31 oct 2027');
  sees('The clocks change: this day has 25 hours.');
  const rows = tableRows();
  await type('Date', '31 oc 20x');
  sees('Not a date yet. Still showing 31 Oct 2027.');
  expect(tableRows()).toEqual(rows);

  // High water at 00:40 is on the day before in UTC.
  await type('Date', '2027-06-13');
  await tap('Show times in UTC');
  expect(tableRows()[0]).toMatch(/^High water 22:40, 5\.96 m, Coefficient \d+, Almanac \d+, 12 Jun 2027$/);
  await tap('Back to today');
  sees('Saturday 27 March 2027');
});

test('the curve reads in feet where it is moved, and works out no tide', async () => {
  await launchAt('2027-06-12T18:00Z', { favouritePortId: BREST, units: { length: 'ft', pressure: 'hPa' } });
  await openTides();
  expect(tableRows()[0]).toBe('Low water 06:04, 7.1 ft');
  sees('9.6 ft at 20:00');
  const waterAt = jest.spyOn(require('../../../src/lib/tides/height'), 'waterAt');
  for (let step = 0; step < 3; step++)
    await fire(curve(), 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } });
  sees('7.7 ft at 18:30');
  expect(waterAt).not.toHaveBeenCalled();
  await tap('Next day');
  expect(waterAt).toHaveBeenCalled();
});

test('a favourite that is no longer bundled leads to the search; a tideless port says so', async () => {
  await launchAt('2027-06-12T18:00Z', { favouritePortId: 'gone' });
  sees(/Choose a port and star it/);
  await openTides();
  await choosePort('stralsund', /^Stralsund/);
  sees(/almost no tide here/);
  expect(tableRows()).toEqual([]);
});
