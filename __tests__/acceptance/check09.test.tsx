import { launch, screen, setAppState, tap, wait } from '../support/app';
import { sensors } from '../support/native/expo-sensors';
import { enterReading, notified, openModule } from '../support/watchkeeping';

test('1015 and then 1011 hPa from the sensor, three hours apart, show the storm banner', async () => {
  sensors().pressureHpa = 1015;
  await launch();
  await wait(5);
  expect(screen.getByText('1015.0 hPa')).toBeTruthy();
  expect(screen.getByText('No trend yet')).toBeTruthy();
  expect(screen.queryByText('Storm warning')).toBeNull();

  await setAppState('background');
  await wait(3 * 3600);
  sensors().pressureHpa = 1011;
  await setAppState('active');
  await wait(5);
  expect(screen.getByText('Storm warning')).toBeTruthy();
  expect(screen.getByText('Falling quickly')).toBeTruthy();
  expect(notified('Storm warning')).toHaveLength(1);
});

test('so do the same readings entered by hand, until one is deleted', async () => {
  await openModule('Barometer');
  expect(screen.getByText('No pressure sensor')).toBeTruthy();
  await enterReading('1011');
  expect(screen.getByText(/^Saved 1011/)).toBeTruthy();
  await enterReading(' 1015,0 ', 3);
  expect(screen.queryByText(/^Saved/)).toBeNull();
  expect(screen.getByText(/^Pressure fell 4.0 hPa between/)).toBeTruthy();
  expect(screen.getByLabelText('3 h change −4.0 hPa')).toBeTruthy();
  expect(notified('Storm warning')).toHaveLength(1);

  await tap(/^Delete 1015.0 hPa/);
  await tap('Delete');
  expect(screen.queryByText('Storm warning')).toBeNull();
  expect(screen.getByText('No trend yet')).toBeTruthy();
});
