import { forceStop, giveFix, killApp, moveClock, nextFix, reboot, settle, wait } from '../support/app';
import { tapNotification } from '../support/native/expo-notifications';
import {
  anchor,
  anchorFor,
  answer,
  board,
  BOTH,
  call,
  command,
  drag,
  heard,
  lieFor,
  lock,
  open,
  pendingIds,
  PLAN,
  service,
  stored,
  unlock,
} from '../support/night';
import { breakCall, loopsPlaying, phone } from '../support/phone';

const HOUR_S = 3600;
const lapsed = () => service('anchor/state').hasLapsed(anchor().session);

describe.each(BOTH)('on %s', (os) => {
  beforeEach(() => anchorFor(os));

  test('the app dies at 01:00: a notification rings and repeats, and launch resumes the watch and shows the gap', async () => {
    const { id } = anchor().session;
    const diedT = Date.now();
    killApp();
    await wait(HOUR_S);
    expect(phone.heard.map(({ t }) => (t - diedT) / 60_000)).toEqual(
      Array.from({ length: 60 }, (_, i) => i + 1),
    );
    await open();
    expect(anchor()).toMatchObject({ session: { id, state: 'watching' }, usableFix: { t: diedT } });
    expect(loopsPlaying()).toEqual(['warble']);
    await giveFix();
    expect(anchor().events).toEqual([{ kind: 'gap', t: diedT, untilT: Date.now() }]);
    expect([loopsPlaying(), pendingIds()]).toEqual([[], ['alarm.gpsLost.repeat']]);
  });

  test('a reboot: the dead-man rings until the app is opened, which starts the task again', async () => {
    reboot(90);
    await lieFor(60);
    expect(heard()).toEqual(['warble']);
    await open();
    await lock();
    await drag();
    expect(loopsPlaying()).toEqual(['foghorn']);
  });

  test('a relaunch does not put off a dead-man that is already running', async () => {
    await wait(40);
    await open();
    killApp();
    await wait(20);
    expect(heard()).toEqual(['warble']);
  });

  test('killed while ringing, the alarm repeats by itself and is there at launch', async () => {
    await drag();
    killApp();
    heard();
    await wait(os === 'ios' ? 60 : 30);
    expect(heard()).toContain('foghorn');
    await open();
    expect(loopsPlaying()).toEqual(['foghorn']);
  });

  test('killed during a silence, the alarm returns on time', async () => {
    await drag();
    await answer('drag');
    await lieFor(10);
    await lieFor(20, { metres: 50 });
    killApp();
    heard();
    await wait(29);
    expect(heard()).toEqual([]);
    await wait(1);
    expect(heard()).toEqual(['foghorn']);
  });

  test('a watch dead for more than 12 h asks, and does not ring, however far away the phone is', async () => {
    const diedT = Date.now();
    await wait(60);
    reboot(12 * HOUR_S);
    heard();
    await open();
    await lieFor(15, { metres: 90_000 });
    await wait(HOUR_S);
    expect([lapsed(), heard(), pendingIds(), phone.location.task]).toEqual([true, [], [], null]);
    await open();
    expect([lapsed(), pendingIds()]).toEqual([true, []]);
    await command('raiseAnchor');
    expect(stored('SELECT state, endedAt FROM anchorSessions')).toEqual([['ended', diedT]]);
    expect(stored('SELECT count(*) FROM trackPoints')).toEqual([[1]]);
  });

  test('a new drop ends a lapsed watch where it lay, and begins a stay with its own reminder', async () => {
    reboot(13 * HOUR_S);
    await open();
    await command('markAnchor', { ...PLAN, anchorLat: 48 });
    expect(stored('SELECT state, anchorLat FROM anchorSessions ORDER BY droppedAt')).toEqual([
      ['ended', 47.5],
      ['setting', 48],
    ]);
    expect([lapsed(), board().unarmed.ringing, phone.location.task.stalled]).toEqual([false, false, false]);
  });

  test('a watch restored from a backup asks, and resumes with its gap if the skipper says so', async () => {
    const { armedAt } = anchor().session;
    killApp();
    phone.location.task = null;
    phone.notifications.pending.clear();
    await wait(HOUR_S);
    await open();
    expect([lapsed(), heard()]).toEqual([true, []]);
    await command('armWatch', anchor().session);
    expect(anchor()).toMatchObject({
      session: { armedAt },
      events: [{ kind: 'gap', t: armedAt, untilT: Date.now() }],
    });
    await drag();
    expect(heard()).toEqual(['foghorn']);
  });

  test.each([
    ['its task', () => (phone.location.task = null)],
    ['its notifications', () => phone.notifications.pending.clear()],
    ['its stored alarms', () => stored("DELETE FROM runningState WHERE name LIKE 'alarm.%'")],
    [
      'the sense of what it has learnt',
      () => stored(`UPDATE runningState SET json = json_set(json, '$.swing', 1) WHERE name = 'anchorWatch'`),
    ],
    ['the sense of its stored state', () => stored("UPDATE runningState SET json = '{oops'")],
  ])('a watch that has lost %s is repaired at launch', async (_, lose) => {
    killApp();
    lose();
    await open();
    await lock();
    expect([lapsed(), phone.location.task.stalled, pendingIds()]).toEqual([
      false,
      false,
      ['alarm.gpsLost.repeat'],
    ]);
    await drag();
    expect(heard()).toEqual(['foghorn']);
  });

  test('the button on a notification silences its own alarm, from a dead app too, and an old one silences nothing', async () => {
    await drag();
    const first = phone.notifications.tray.get('alarm.drag.now');
    await settle(() => tapNotification(first, 'expo.modules.notifications.actions.DEFAULT'));
    expect(loopsPlaying()).toEqual(['foghorn']);
    killApp();
    tapNotification(first);
    await open();
    expect([loopsPlaying(), phone.notifications.lastResponse]).toEqual([[], null]);
    await lieFor(60, { metres: 50 });
    const second = phone.notifications.tray.get('alarm.drag.now');
    await settle(() => tapNotification(first));
    expect(loopsPlaying()).toEqual(['foghorn']);
    await settle(() => tapNotification(second));
    expect(loopsPlaying()).toEqual([]);
  });

  test('the drop is marked and the numbers never entered: "Not watching yet" rings until it is armed', async () => {
    await command('raiseAnchor');
    await command('markAnchor', PLAN);
    await wait(300);
    await command('markAnchor', { ...PLAN, rodeM: 40 });
    killApp();
    await wait(299);
    expect(heard()).toEqual([]);
    await wait(1);
    expect(phone.notifications.shown.at(-1).title).toBe('Not watching yet');
    await open();
    expect(anchor().session).toMatchObject({ state: 'setting', rodeM: 40 });
    await answer('unarmed');
    heard();
    await wait(599);
    expect(heard()).toEqual([]);
    await wait(1);
    expect(loopsPlaying()).toEqual(['chime']);
    await command('armWatch', PLAN);
    expect([loopsPlaying(), pendingIds()]).toEqual([[], ['alarm.gpsLost.repeat']]);
  });

  test('a mark whose reminder was lost gets another at launch', async () => {
    await command('reAnchor');
    killApp();
    stored("DELETE FROM runningState WHERE name LIKE 'alarm.%'");
    await open();
    expect(board().unarmed.dueT).toBe(Date.now() + 600_000);
  });

  test('every alarm at once stays within the 50 requests that the app allows itself', async () => {
    const { ALARM_KINDS } = require('../../src/lib/alarms/board');
    for (const kind of ALARM_KINDS)
      await call('alarms/alarms', 'setAlarm', { kind, sound: 'chime' }, Date.now() + 600_000);
    expect(pendingIds()).toHaveLength(42);
  });
});

describe('on Android, with a new runtime for every fix', () => {
  beforeEach(async () => {
    await anchorFor('android');
    killApp();
  });

  test('a quiet night is quiet, and the second fix outside rings', async () => {
    await lieFor(90);
    await nextFix({ metres: 45 });
    await wait(3);
    expect([phone.process, heard()]).toEqual([null, []]);
    await wait(2).then(() => giveFix({ metres: 45 }));
    expect(phone.heard).toContainEqual({ t: Date.now(), sound: 'foghorn', by: 'notification' });
  });

  test('fixes half a second apart are not two in a row', async () => {
    await nextFix({ metres: 45 });
    killApp();
    await wait(0.5).then(() => giveFix({ metres: 45 }));
    expect(heard()).toEqual([]);
  });

  test('later fixes neither put off the repeat of a ringing alarm nor post it again', async () => {
    await drag();
    const rangT = Date.now();
    await lieFor(60);
    const notified = phone.heard.filter(({ by }) => by === 'notification');
    expect(notified.map(({ t }) => t - rangT)).toEqual([0, 30_000, 60_000]);
  });

  test('an alarm that was saved but never posted is posted by the next runtime', async () => {
    breakCall('notifications.schedule', 'hang');
    await nextFix({ metres: 70 });
    killApp();
    phone.faults.clear();
    await nextFix();
    expect(phone.notifications.tray.get('alarm.drag.now').sound).toBe('foghorn');
  });

  test('a watch that wakes after 12 h with no screen to ask on goes on watching', async () => {
    await wait(13 * HOUR_S);
    await drag();
    expect(loopsPlaying()).toEqual(['foghorn']);
  });
});

test('after a force stop, launch makes the requests again that Android still lists', async () => {
  await anchorFor('android');
  await drag();
  forceStop();
  await open();
  killApp();
  heard();
  await wait(60);
  expect(heard()).toEqual(['foghorn', 'warble']);
});

test('requests that no alarm owns are taken away, and the skipper is told that no watch runs', async () => {
  await anchorFor('android');
  await drag();
  killApp();
  phone.databases.clear();
  await open();
  expect(pendingIds()).toEqual([]);
  expect([...phone.notifications.tray.values()].map(({ content }) => content.title)).toEqual([
    'No anchor watch is running',
  ]);
  await lock();
  await unlock();
  expect(phone.notifications.shown.filter(({ id }) => id === 'notice.forgotten')).toHaveLength(1);
});

test('the clock goes back between two runtimes: a silence still ends', async () => {
  await anchorFor('android');
  await drag();
  await answer('drag');
  killApp();
  moveClock(-3600);
  heard();
  await lieFor(65, { metres: 50 });
  expect(heard()).toEqual(['foghorn']);
});

test('launch takes away only the orphans, even if the OS will not list what is on show', async () => {
  await anchorFor('android');
  await call('alarms/alarms', 'setAlarm', { kind: 'timer', sound: 'bell' }, Date.now() + 600_000);
  await drag();
  killApp();
  stored("DELETE FROM runningState WHERE name = 'alarm.timer'");
  await open();
  expect(pendingIds()).toEqual(['alarm.drag.repeat', 'alarm.gpsLost.repeat']);
  expect([...phone.notifications.tray.keys()]).toEqual(['alarm.drag.now']);
  breakCall('notifications.list');
  await open();
  expect(service('restore').storageState.getState().restored).toBe(true);
});

test('a deadline that falls between two fixes rings the loop on time', async () => {
  await anchorFor('ios', () => (phone.muted = true));
  await call('alarms/soundTest', 'testSound', 'bell', 7000);
  await wait(7);
  expect(heard()).toEqual(['bell']);
});
