import { dropAnchor, openAnchorTab, typeTackle } from '../../support/anchoring';
import { launch, nextFix, reboot, screen, setAppState, tap, wait } from '../../support/app';
import { breakCall, loopsPlaying, mendCalls, phone } from '../../support/phone';

const comeBack = () => setAppState('background').then(() => setAppState('active'));

test('arming asks for what is missing, lists each shortfall with its mend, and keeps them in sight', async () => {
  phone.notifications.permission = phone.location.background = 'undetermined';
  phone.promptAnswer = 'denied';
  phone.battery = { percent: 25, plugged: false, restricted: true };
  phone.volume.alarm = 2;
  await openAnchorTab();
  await typeTackle();
  await tap('Drop anchor here');

  expect([phone.prompts, phone.location.task.stalled]).toEqual([['notifications', 'background'], false]);
  for (const text of [
    /storm alerts will not sound when the app is closed/,
    /anchor watch works in the foreground only/,
    'Not charging, 25%',
    /set Battery to Unrestricted/,
    'It was at 29%, and goes back when the watch ends.',
    'Good, ±5 m.',
  ])
    expect(screen.getByText(text)).toBeTruthy();
  await tap('Open settings');
  expect(phone.settingsOpened).toBe(1);
  await tap('Done');
  expect(screen.getByRole('button', { name: 'Notifications off' })).toBeTruthy();
  expect(screen.getByRole('button', { name: 'Foreground only, and 2 more' })).toBeTruthy();

  phone.notifications.permission = phone.location.background = 'granted';
  phone.battery = { percent: 26, plugged: true, restricted: false };
  phone.volume.alarm = 1;
  await comeBack();
  await tap('Alarm volume low');
  await tap('Turn it up');
  expect([phone.volume.alarm, screen.queryByText('Alarm volume low')]).toEqual([7, null]);
  await tap('Done');

  phone.notifications.channels.get('alarm-warble-1').importance = 4;
  await wait(5);
  expect(screen.getByRole('button', { name: 'Alarm notifications muted' })).toBeTruthy();
  phone.notifications.channels.get('alarm-warble-1').importance = 7;
  phone.doNotDisturb = true;
  await wait(5);
  expect(screen.getByRole('button', { name: 'Do Not Disturb is on' })).toBeTruthy();
});

test('the rehearsal rings a locked phone after 10 s, and the watch goes on', async () => {
  await openAnchorTab();
  await typeTackle();
  await tap('Drop anchor here');
  await tap('Rehearse the alarm');
  expect(screen.getByText('Lock the phone; the alarm will ring in 10 seconds.')).toBeTruthy();
  await setAppState('background');
  await nextFix();
  expect(phone.heard).toEqual([]);
  await nextFix();
  expect(new Set(phone.heard.map(({ sound, by }) => `${sound} by ${by}`))).toEqual(
    new Set(['foghorn by notification', 'foghorn by loop']),
  );
  await setAppState('active');
  await tap('Stop the test');
  expect([loopsPlaying(), [...phone.notifications.pending.keys()]]).toEqual([[], ['alarm.gpsLost.repeat']]);
});

test('a task that delivers nothing, and a watch that is not being saved, each show until they are mended', async () => {
  phone.location.startsDead = true;
  await dropAnchor();
  for (let i = 0; i < 7; i++) await nextFix();
  await tap('No background GPS');
  phone.location.startsDead = false;
  await tap('Restart GPS');
  await nextFix();
  expect(screen.queryByText('No background GPS')).toBeNull();
  await tap('Done');

  breakCall('sqlite.write');
  await nextFix();
  await tap('Acknowledge');
  await tap('Watch not being saved');
  mendCalls();
  await tap('Try again');
  expect(screen.queryByText('Watch not being saved')).toBeNull();
});

test('a watch found two days dead asks before it rings, and resumes with its gap on record', async () => {
  await dropAnchor();
  reboot(48 * 3600);
  await launch();
  await nextFix({ metres: 20 });
  expect([screen.getByText('The anchor watch stopped'), loopsPlaying()]).toEqual([expect.anything(), []]);
  await tap('Resume the watch');
  await nextFix({ metres: 90 });
  expect(loopsPlaying()).toEqual(['foghorn']);
  expect(screen.queryByText('The anchor watch stopped')).toBeNull();
});
