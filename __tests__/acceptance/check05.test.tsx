import { giveFix, launch, screen, tap } from '../support/app';
import { startPassage } from '../support/logbook';

test('check 5: with no network, Log now adds an entry with position, COG and SOG', async () => {
  const fetch = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new TypeError('Network request failed'));
  await launch();
  await tap('Logbook');
  await startPassage();
  await giveFix({ from: { lat: 48.358667, lon: -4.495 }, speed: 3.09, heading: 245 });
  await tap('Log now');

  await launch();
  await tap('Logbook');
  await tap(/^Brest to Falmouth/);
  expect(screen.getByText('48°21.520′N 004°29.700′W')).toBeTruthy();
  expect(screen.getByText('COG 245° · SOG 6.0 kn')).toBeTruthy();
  expect(fetch).not.toHaveBeenCalled();
});
