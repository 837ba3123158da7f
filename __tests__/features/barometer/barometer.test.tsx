import { giveFix, killApp, launch, screen, setAppState, settle, tap, type, wait } from '../../support/app';
import { rowsOf } from '../../support/logbook';
import { sensors } from '../../support/native/expo-sensors';
import { fillDisk, phone, resetPhone } from '../../support/phone';
import { enterReading, notified, openModule } from '../../support/watchkeeping';

const stored = () => rowsOf('pressureReadings');

test('a phone carried 30 m uphill warns once, and says that it may be the height', async () => {
  sensors().pressureHpa = 1015;
  await launch();
  await wait(5);
  sensors().pressureHpa = 1011.4;
  await wait(1800);
  expect(stored().map(({ t }) => (t - stored()[0].t) / 60_000)).toEqual([0, 10, 20, 30]);
  expect(sensors().listening).toBe(0);
  expect(screen.getByText(/fell 3.6 hPa.*may be a change of height/)).toBeTruthy();

  await launch();
  await wait(600);
  expect(notified('Storm warning')).toEqual([
    expect.objectContaining({ body: expect.stringContaining('may be a change of height') }),
  ]);

  await settle(() => require('../../../src/services/settings').changeSettings({ stormDropHpa: 4 }));
  expect(screen.queryByText('Storm warning')).toBeNull();
});

test('a storm watch reads on with the phone locked and the app killed, and stops with its switch', async () => {
  sensors().pressureHpa = 1015;
  await openModule('Barometer');
  await wait(5);
  expect(screen.getByText('Watching only while the app is on screen')).toBeTruthy();
  await tap('Storm watch');
  expect(screen.getByText(/until GPS has a fix/)).toBeTruthy();
  await giveFix();
  expect(screen.getByText('Watching, also while the phone is locked')).toBeTruthy();

  async function tenMinutesOn(hPa) {
    await wait(590);
    sensors().pressureHpa = hPa;
    for (let fix = 0; fix < 2; fix++) await giveFix({ accuracy: 80 }).then(() => wait(5));
  }
  await setAppState('background');
  await tenMinutesOn(1014);
  killApp();
  await tenMinutesOn(1013);
  await tenMinutesOn(1012);
  expect(stored().map(({ hPa }) => hPa)).toEqual([1015, 1014, 1013, 1012]);
  expect(notified('Storm warning')).toHaveLength(1);

  await openModule('Barometer');
  await tap('Storm watch');
  expect(phone.location.task).toBeNull();
});

test('an iPhone is asked for motion only from the barometer, and a silent sensor is reported', async () => {
  resetPhone('ios');
  Object.assign(sensors(), { pressureHpa: 0, motionPermission: 'undetermined' });
  await openModule('Barometer');
  expect(sensors().listening).toBe(0);
  await tap('Allow the barometer');
  await wait(11);
  expect(screen.getByText(/The sensor gave no reading/)).toBeTruthy();
  expect(screen.getByRole('button', { name: 'Enter a reading' })).toBeTruthy();

  sensors().pressureHpa = 1009.26;
  await tap('Try again');
  await wait(5);
  expect(screen.getByLabelText('Pressure 1009.3 hPa')).toBeTruthy();
  expect(screen.queryByText('Not watching')).toBeNull();
});

test('a reading by hand is refused with the reason, taken in inHg, and shown as old later', async () => {
  await openModule('Barometer');
  await enterReading('101');
  expect(screen.getByText(/never been under 870.0 hPa or over 1085.0 hPa/)).toBeTruthy();
  await type('Pressure', '29,92');
  expect(screen.getByText(/That looks like inHg/)).toBeTruthy();
  await tap('inHg');
  await type('Time', '25:00');
  expect(screen.getByText(/Type a time/)).toBeTruthy();
  await type('Date', 'today');
  await type('Time', '23:59');
  expect(screen.getByText(/still to come/)).toBeTruthy();
  await type('Date', '1 Jun 2027');
  expect(screen.getByText(/shows the last 72 h/)).toBeTruthy();
  expect(stored()).toEqual([]);

  await type('Date', 'yesterday');
  await type('Time', '0600');
  await tap('Save');
  expect(screen.getByLabelText('Pressure 1013.2 hPa')).toBeTruthy();
  expect(screen.getByText(/ h \d* ?(min )?ago$/)).toBeTruthy();
  expect(screen.getByText('No readings in the last 12 h.')).toBeTruthy();
  await tap('72 h');
  expect(screen.getByText('Low 1013.2 hPa, high 1013.2 hPa')).toBeTruthy();

  fillDisk();
  await enterReading('1010');
  expect(screen.getByText(/storage is full/)).toBeTruthy();
  expect(screen.getByDisplayValue('1010')).toBeTruthy();
});
