import {
  giveFix,
  giveLocations,
  killApp,
  locationOf,
  moveClock,
  nextFix,
  runTask,
  setAppState,
  settle,
  wait,
} from '../support/app';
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
import { sensors } from '../support/native/expo-sensors';
import { breakCall, loopsPlaying, phone, resetPhone } from '../support/phone';

const position = () => service('fixes/pipeline').ownPosition.getState();
/** Only the task's fixes can be held up on their way. */
const byTaskAlone = () => phone.location.watchers.clear();
const gaps = () => anchor().events.filter(({ kind }) => kind === 'gap');

describe.each(BOTH)('on %s', (os) => {
  beforeEach(async () => {
    await anchorFor(os);
    await lock();
  });

  test('fixes stop: "GPS lost" rings at 60 s, stops when they return, and the gap is recorded', async () => {
    const lastT = Date.now();
    await wait(59);
    expect(heard()).toEqual([]);
    await wait(1);
    expect(heard()).toEqual(['warble']);
    await wait(55);
    await nextFix();
    expect(loopsPlaying()).toEqual([]);
    expect([...phone.notifications.tray.keys()]).toEqual([]);
    expect(gaps()).toEqual([{ kind: 'gap', t: lastT, untilT: lastT + 120_000 }]);
    heard();
    await lieFor(120);
    expect(heard()).toEqual([]);
  });

  test.each([
    ['weak', { accuracy: 31 }],
    ['of accuracy -1', { accuracy: -1 }],
    ['of accuracy 0', { accuracy: 0 }],
    ['at 0°, 0°', { from: { lat: 0, lon: 0 } }],
    ['all 20 s late', { ageS: 20 }],
    ['dated an hour ahead', { ageS: -3600 }],
  ])('fixes that are %s do not hold back "GPS lost"', async (_, where) => {
    if (where.ageS) byTaskAlone();
    await lieFor(60, where);
    expect(heard()).toEqual(['warble']);
    expect(loopsPlaying()).toEqual(['warble']);
  });

  test('one cached fix, passed off again and again, does not hold back "GPS lost"', async () => {
    const cached = locationOf();
    for (let i = 0; i < 12; i++) await wait(5).then(() => giveLocations([cached]));
    expect(heard()).toEqual(['warble']);
  });

  test('fixes that come 10 s late ring "GPS lost" a minute after the last was taken', async () => {
    await wait(10);
    await lieFor(90, { ageS: 10 });
    killApp();
    await wait(49);
    expect(heard()).toEqual([]);
    await wait(1);
    expect(heard()).toEqual(['warble']);
  });

  test('a future-dated fix blocks none of those after it', async () => {
    await nextFix({ ageS: -3600 });
    expect(position().misdated).toBe(true);
    await nextFix({ ageS: -14 });
    expect(position().misdated).toBe(false);
    await drag();
    expect(heard()).toEqual(['foghorn']);
  });

  test('fixes at 2 Hz are judged once in 5 s, so a short excursion is one fix', async () => {
    for (let i = 1; i <= 40; i++) await wait(0.5).then(() => giveFix({ metres: i >= 9 && i < 17 ? 45 : 20 }));
    expect(heard()).toEqual([]);
    expect(stored('SELECT count(*) FROM trackPoints')).toEqual([[5]]);
  });

  test('a late batch rings for a drag inside it and counts as unwatched', async () => {
    byTaskAlone();
    await wait(120);
    heard();
    // Only iOS passes on fixes that are out of order.
    const agesS = os === 'ios' ? [0, 100, 105, 5] : [105, 100, 5, 0];
    await giveLocations(agesS.map((ageS) => locationOf({ ageS, metres: ageS > 5 ? 45 : 20 })));
    expect(loopsPlaying()).toEqual(['foghorn']);
    expect(stored('SELECT count(*) FROM trackPoints')).toEqual([[5]]);
    expect(gaps().map(({ t, untilT }) => untilT - t)).toEqual([115_000]);
  });

  test('location permission is withdrawn at night', async () => {
    phone.location.permission = 'denied';
    killApp();
    await lieFor(60);
    expect(heard()).toEqual(['warble']);
    await open();
    expect(service('fixes/supply').fixSupply.getState().access).toBe('denied');
    expect(loopsPlaying()).toEqual(['warble']);
  });

  test('the clock goes back an hour: the watch goes on, and so does the dead-man', async () => {
    await nextFix({ metres: 45 });
    moveClock(-3600);
    await nextFix({ metres: 45 });
    expect(heard()).toEqual(['foghorn']);
    await answer('drag');
    await nextFix();
    expect(gaps()).toEqual([]);
    await wait(60);
    expect(heard()).toEqual(['warble']);
  });

  test('the clock goes back during a silence, which still lasts a minute', async () => {
    await drag();
    await answer('drag');
    await lieFor(30, { metres: 50 });
    heard();
    moveClock(-3600);
    await lieFor(25, { metres: 50 });
    expect(heard()).toEqual([]);
    await lieFor(10, { metres: 50 });
    expect(heard()).toEqual(['foghorn']);
  });

  test('the clock goes forward an hour: the next fix quiets the watch, and a drag still rings', async () => {
    moveClock(3600);
    await nextFix();
    expect(loopsPlaying()).toEqual([]);
    await drag();
    expect(loopsPlaying()).toEqual(['foghorn']);
  });

  test('a start that delivers nothing rings once the screen stops covering for it', async () => {
    await anchorFor(os, () => (phone.location.startsDead = true));
    await lieFor(90);
    expect([position().taskFixT, heard()]).toEqual([null, []]);
    await lock();
    await lieFor(60);
    expect(heard()).toEqual(['warble']);

    phone.location.startsDead = false;
    await unlock();
    await lieFor(10);
    expect([position().taskFixT, loopsPlaying()]).toEqual([Date.now(), []]);
  });

  test('a track is stopped while the watch runs, and the watch while a track runs', async () => {
    let recording = true;
    service('duty').duties.push({ wantsFixes: () => recording });
    await unlock();
    recording = false;
    await call('fixes/supply', 'refreshFixSupply');
    await lock();
    await drag();
    expect(heard()).toEqual(['foghorn']);
    recording = true;
    await command('raiseAnchor');
    expect(phone.location.task).not.toBeNull();
  });

  test('another duty that hangs on each fix delays no alarm', async () => {
    service('duty').duties.unshift({ onFix: () => new Promise(() => {}) });
    await lieFor(90);
    expect(heard()).toEqual([]);
    await drag();
    expect(heard()).toEqual(['foghorn']);
  });
});

test.each([0, -10])('a stray fix that comes by both ways counts once, though %d s old', async (ageS) => {
  await anchorFor('android');
  await lock();
  await lieFor(30, { metres: 20, ageS });
  await wait(5);
  const stray = locationOf({ metres: 45, ageS });
  await settle(() => phone.location.watchers.forEach((watcher) => watcher(stray)));
  expect(anchor().fix.lat).toBe(stray.coords.latitude);
  await wait(4.6);
  await settle(() => runTask({ data: { locations: [stray] } }));
  expect(heard()).toEqual([]);
  await nextFix({ metres: 45, ageS });
  expect(loopsPlaying()).toEqual(['foghorn']);
});

describe('a locked Android has a second way in for fixes', () => {
  const lockedWatch = async (prepare) => {
    await anchorFor('android', prepare);
    await lock();
  };

  test('so the watch goes on with no jobs, each time it is locked, and the barometer with it', async () => {
    await lockedWatch(() => (sensors().pressureHpa = 1013));
    await unlock();
    await lock();
    phone.location.jobsRefused = true;
    await lieFor(610);
    expect([heard(), gaps(), phone.location.watchers.size, sensors().listening]).toEqual([[], [], 1, 0]);
    expect(service('barometer/state').pressureOutlook.getState().latest.t).toBeGreaterThan(
      Date.now() - 600_000,
    );
    await drag();
    expect(heard()).toEqual(['foghorn']);
  });

  test('without which a clock that is put back leaves it silent for as long', async () => {
    await lockedWatch();
    byTaskAlone();
    await nextFix();
    moveClock(-120);
    await lieFor(120, { metres: 80 });
    expect(heard()).toEqual([]);
    await nextFix({ metres: 80 });
    expect(heard()).toEqual(['foghorn']);
  });

  test('without which fixes that keep GPS time ring "GPS lost" when the clock is put back', async () => {
    await lockedWatch();
    byTaskAlone();
    moveClock(-3600);
    await lieFor(65, { ageS: -3600 });
    expect(heard()).toEqual(['warble']);
  });

  test('which follows fixes that keep GPS time when the clock is put back', async () => {
    await lockedWatch();
    moveClock(-3600);
    await lieFor(90, { ageS: -3600 });
    expect(heard()).toEqual([]);
    await nextFix({ ageS: -3600, metres: 80 });
    expect(heard()).toEqual(['foghorn']);
  });

  test('and the job stays open, with its timers, until the fix that came first has been dealt with', async () => {
    await lockedWatch();
    breakCall('volume', 'hang');
    await nextFix({ metres: 80 });
    await wait(1);
    expect(phone.notifications.shown.map(({ id }) => id)).toEqual(['alarm.drag.now']);
  });

  test('but not for a screen that only shows the position', async () => {
    await anchorFor('android');
    await call('fixes/supply', 'showPosition');
    await lock();
    await command('raiseAnchor');
    expect(phone.location.watchers.size).toBe(0);
  });
});

test('iOS fires the task with an error and no fix, on a muted phone', async () => {
  await anchorFor('ios', () => (phone.muted = true));
  await lock();
  await wait(30);
  await settle(() => runTask({ data: null, error: { code: 0 } }));
  await wait(30);
  expect(phone.heard).toEqual([{ t: Date.now(), sound: 'warble', by: 'loop' }]);
});

test('the clock goes back with no fixes coming and the app in front', async () => {
  await anchorFor('android');
  await wait(40);
  moveClock(-3600);
  await wait(19);
  expect(heard()).toEqual([]);
  await wait(6);
  expect(phone.heard.map(({ by }) => by)).toEqual(expect.arrayContaining(['notification', 'loop']));
});

test('armed from behind a dialog, Android starts the task on the return to the front', async () => {
  await open();
  await setAppState('background');
  await command('armWatch', PLAN);
  expect([phone.location.task, pendingIds()]).toEqual([null, ['alarm.gpsLost.repeat']]);
  await setAppState('active');
  expect(phone.location.task.stalled).toBe(false);
});

test.each([new Error('refused'), 'hang'])(
  'a start that fails (%s) is tried again, and the screen still feeds the watch',
  async (how) => {
    await anchorFor('android', () => breakCall('location.start', how, { times: 1 }));
    expect(anchor().usableFix.t).toBe(Date.now());
    await wait(8);
    expect(phone.location.task.stalled).toBe(false);
  },
);

test('a stop that fails is made by the next fix', async () => {
  await anchorFor('android');
  breakCall('location.stop', undefined, { times: 1 });
  await command('raiseAnchor');
  killApp();
  await nextFix();
  expect(phone.location.task).toBeNull();
});

test.each(BOTH)('on %s, prompts left unanswered hold up neither arming nor their caller', async (os) => {
  resetPhone(os);
  phone.notifications.permission = phone.location.background = 'undetermined';
  phone.promptAnswer = 'ignored';
  await open();
  await command('armWatch', PLAN);
  const done = jest.fn();
  void service('anchor/askForTheNight').askForTheNight().then(done);
  await wait(8);
  expect(done).toHaveBeenCalled();
  expect(board().gpsLost.ringing).toBe(false);

  phone.promptAnswer = 'denied';
  await call('anchor/askForTheNight', 'askForTheNight');
  await call('anchor/askForTheNight', 'askForTheNight');
  expect(phone.prompts).toEqual(['notifications', 'notifications', 'background']);
  expect(phone.location.task.stalled).toBe(false);
});

test('iOS ends the screen’s fixes at an error, and they are started again', async () => {
  await anchorFor('ios');
  await settle(() => [...phone.location.watchers][0].fail());
  expect(phone.location.watchers.size).toBe(0);
  await wait(3);
  expect(phone.location.watchers.size).toBe(1);
});
