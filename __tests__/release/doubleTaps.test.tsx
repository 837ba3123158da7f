import { launch, screen, settle, tap } from '../support/app';
import { installFixture, RELEASES } from '../support/fixture';
import { inTurn, more, tab } from '../support/forms';
import { rowsOf } from '../support/logbook';
import { sensors } from '../support/native/expo-sensors';
import { phone } from '../support/phone';

// The buttons of forms are double-tapped in badInput.test.tsx. Here are the ones that end, delete or switch.

/** Both taps come before the screen has been drawn again. */
function doubleTap(name, role = 'button') {
  const { fireEvent } = require('@testing-library/react-native/pure');
  const control = screen.getAllByRole(role, { name }).at(-1);
  return settle(() => [1, 2].forEach(() => fireEvent.press(control)), 200);
}

const count = (table, state) => () => rowsOf(table).filter((row) => !state || row.state === state).length;
const openPassages = () => rowsOf('passages').filter(({ status }) => status === 'open').length;

/** The way there from the last one, the button, its "yes", and what must then fall by exactly one. */
const ENDINGS = [
  [inTurn(tab('Anchor')), 'Raise anchor', 'Raise anchor', count('anchorSessions', 'watching')],
  [inTurn(), /^Delete/, 'Delete', count('anchorSessions')],
  [more('Tracks'), 'Stop track', 'Stop and save', count('tracks', 'recording')],
  [inTurn(/^Into Houat/), 'Delete track', 'Delete', count('tracks')],
  [inTurn(tab('Logbook'), /^Houat to Gijón/), 'Close passage', 'Close passage', openPassages],
  [inTurn('Back', /^Brest to Houat/, /Dolphins/), 'Delete entry', 'Delete', count('logEntries')],
  [inTurn(), 'Delete passage', 'Delete', count('passages')],
  [
    inTurn(more('Safety gear'), /^Spare lifejacket(?! aboard)/),
    'Delete item',
    'Delete',
    count('safetyItems'),
  ],
  [
    inTurn(more('Maintenance'), /^Change the oil/, /Cost 84/),
    'Delete record',
    'Delete',
    count('serviceRecords'),
  ],
  [inTurn(), 'Delete task', 'Delete', count('maintenanceTasks')],
  [more('Barometer'), /^Delete .*inHg/, 'Delete', count('pressureReadings')],
  [more('Chart areas'), /^Delete/, 'Delete', count('chartAreas')],
  [inTurn(more('Chart sources'), /^Seamarks/), 'Delete address', 'Delete', count('tileAddresses')],
];

beforeEach(async () => {
  installFixture(RELEASES.at(-1));
  sensors().pressureHpa = 1015;
  await launch();
});

test('a double tap ends or deletes one thing, once', async () => {
  for (const [open, button, yes, left] of ENDINGS) {
    await open();
    const before = left();
    await doubleTap(button);
    expect([button, left()]).toEqual([button, before]);
    await doubleTap(yes);
    expect([button, left(), screen.queryByText(/did not work/)]).toEqual([button, before - 1, null]);
  }
});

test('after a double tap, a switch or a tick box shows what is stored', async () => {
  const setting = (name) => () => JSON.parse(phone.storage.get(`settings.${name}`));
  const toggles = [
    [more('Safety gear'), 'Spare lifejacket aboard', 'checkbox', () => !!rowsOf('safetyItems')[0].checked],
    [more('Barometer'), 'Storm watch', 'switch', setting('stormWatch')],
    [more('Settings'), /night/i, 'switch', setting('nightMode')],
    [inTurn(tab('Anchor'), 'Sound'), 'Early warning', 'switch', setting('earlyWarning')],
  ];
  for (const [open, name, role, stored] of toggles) {
    await open();
    const before = stored();
    await doubleTap(name, role);
    expect([name, stored()]).toEqual([name, !before]);
    expect(screen.getByRole(role, { name, checked: !before })).toBeTruthy();
    await tap(name, role);
    expect([name, stored()]).toEqual([name, before]);
  }
});
