import { giveFix, killApp, launch, nextFix, screen, setAppState, settle, tap, wait } from '../../support/app';
import { database, holdSmallPhone, MOB, rowsOf, startPassage } from '../../support/logbook';
import { fillDisk, loopsPlaying, mendCalls, phone } from '../../support/phone';

const PUT_AWAY = /^Use other screens/;
const isOpen = () => !!screen.queryByLabelText('Man overboard');

async function launchOnPhone() {
  await launch();
  await holdSmallPhone();
}

async function end() {
  await tap('End incident');
  await tap('End and save to the log');
}

test('three taps make one incident, which survives a restart and is logged with no passage open', async () => {
  await launchOnPhone();
  await giveFix();
  await tap(MOB);
  await nextFix({ metres: 30 });
  await tap(MOB);
  await tap(PUT_AWAY);
  expect(isOpen()).toBe(false);
  expect(screen.getByText('Man overboard · 00:05 · 30 m')).toBeTruthy();
  await tap(MOB);
  expect(rowsOf('mobEvents')).toMatchObject([{ lat: expect.closeTo(47.5, 7), cogDeg: null, sogKn: null }]);
  expect(phone.keptAwake).toContain('mob');
  expect(phone.location.task).not.toBeNull();

  await launchOnPhone();
  await nextFix({ metres: 80 });
  expect(screen.getByLabelText('Distance 80 m')).toBeTruthy();
  await wait(20);
  expect(screen.getByText('No GPS for 20 s. Distance and bearing are not live.')).toBeTruthy();

  await tap('End incident');
  await tap('No, keep searching');
  expect(isOpen()).toBe(true);
  await end();
  expect(phone.keptAwake).not.toContain('mob');
  expect(phone.location.task).toBeNull();
  await tap('Logbook');
  await tap(/^Other entries/);
  expect(screen.getByText('Incident ended after 30 s.')).toBeTruthy();
  expect(screen.getByText('47°30.000′N 002°54.000′W')).toBeTruthy();
});

test('a false alarm leaves no entry, and a real one goes into the open passage', async () => {
  await launchOnPhone();
  await tap('Logbook');
  await startPassage();
  await giveFix();
  await tap('Delete passage');
  await tap(MOB);
  expect(screen.queryByText('Delete this passage?')).toBeNull();
  await tap('False alarm');
  await tap('Yes, it was a false alarm');
  expect(isOpen()).toBe(false);
  expect(rowsOf('logEntries')).toEqual([]);

  await tap(MOB);
  await end();
  expect(rowsOf('logEntries')).toMatchObject([{ kind: 'mob', passageId: rowsOf('passages')[0].id }]);
});

test('with location denied it opens, gives placeholders, and marks the first fix that comes', async () => {
  phone.location.permission = 'denied';
  await launchOnPhone();
  await tap(MOB);
  await tap('Open settings');
  expect(phone.settingsOpened).toBe(1);
  expect(screen.getByLabelText('Distance – m')).toBeTruthy();
  await tap('MAYDAY call');
  expect(screen.getByText('THIS IS [boat name], [boat name], [boat name]')).toBeTruthy();
  expect(screen.getByText(/^POSITION \[/)).toBeTruthy();

  await setAppState('background');
  phone.location.permission = 'granted';
  await setAppState('active');
  // The fix comes to a new runtime with no screen.
  killApp();
  await nextFix();
  await nextFix({ metres: 20 });
  await launchOnPhone();
  expect(screen.getByText('The position is from the first fix, taken 5 s after the tap.')).toBeTruthy();
  expect(screen.getByText('47°30.000′N 002°54.000′W')).toBeTruthy();
});

test('an old fix shows its age, and gives way to a real fix nearer the tap, never a practice one', async () => {
  await launchOnPhone();
  await giveFix();
  await wait(120);
  await tap(MOB);
  const practiceFix = { t: Date.now(), lat: 10, lon: 10, accuracyM: 3, sogKn: null, cogDeg: null };
  await settle(() => require('../../../src/services/mob/duty').mobDuty.onFix(practiceFix, 'practice'));
  expect(screen.getByText('The position is from an old fix, taken 2 min before the tap.')).toBeTruthy();
  expect(screen.getByLabelText('Distance – m')).toBeTruthy();

  await nextFix({ metres: 400 });
  await nextFix({ metres: 415 });
  expect(screen.getByText('The position is from the first fix, taken 5 s after the tap.')).toBeTruthy();
  expect(screen.getByLabelText('Distance 15 m')).toBeTruthy();
});

test('a ringing alarm can be answered without leaving the incident', async () => {
  await launchOnPhone();
  await settle(() => require('../../../src/services/alarms/soundTest').testSound('bell'));
  await tap(MOB);
  expect(screen.getAllByRole('button', { name: 'Stop the test' })).toHaveLength(1);
  await tap('Stop the test');
  expect(loopsPlaying()).toEqual([]);
  expect(isOpen()).toBe(true);
});

test('with storage hung and then full, it works from memory and is saved once storage is back', async () => {
  await launchOnPhone();
  await giveFix();
  const { read } = require('../../../src/services/db/connection');
  read(() => new Promise(() => {})).catch(() => {});
  fillDisk();
  await tap(MOB);
  await nextFix({ metres: 25 });
  expect(screen.getByLabelText('Distance 25 m')).toBeTruthy();
  await nextFix({ metres: 50 });
  expect(screen.getByText(/goes on from memory/)).toBeTruthy();
  await end();
  expect(isOpen()).toBe(false);
  expect(screen.getByText(/could not be saved/)).toBeTruthy();

  mendCalls();
  await nextFix();
  expect(rowsOf('logEntries')).toMatchObject([{ kind: 'mob', lat: expect.closeTo(47.5, 7) }]);
});

test('a tap before storage opens works, and loses neither itself nor the stored incident', async () => {
  await launchOnPhone();
  await giveFix();
  await tap(MOB);
  const [stored] = rowsOf('mobEvents');
  const [[version]] = database().exec('PRAGMA user_version')[0].values;
  await wait(10);
  database().exec('PRAGMA user_version = 99');

  await launchOnPhone();
  await tap(MOB);
  await nextFix({ metres: 100 });
  await nextFix({ metres: 130 });
  expect(screen.getByLabelText('Distance 30 m')).toBeTruthy();

  database().exec(`PRAGMA user_version = ${version}`);
  await nextFix({ metres: 130 });
  expect(screen.getByLabelText('Distance 130 m')).toBeTruthy();
  expect(rowsOf('mobEvents').filter(({ endedAt }) => !endedAt)).toEqual([stored]);
  expect(rowsOf('logEntries')).toMatchObject([{ note: expect.stringMatching(/another incident was open/) }]);
});
