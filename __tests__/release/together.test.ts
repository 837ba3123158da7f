import { giveFix, killApp, wait } from '../support/app';
import { sensors } from '../support/native/expo-sensors';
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
  service,
  stored,
  unlock,
} from '../support/night';
import { fillDisk, phone } from '../support/phone';
import { notified } from '../support/watchkeeping';

// Anchor watch, track, timer and storm watch share one location task, one database and one list of notifications.

const IOS_MOST_PENDING = 64;
const TIMER_S = 600;

const pointsOf = (parent) => stored(`SELECT count(*) FROM trackPoints WHERE parentType = '${parent}'`)[0][0];
const lastHpa = () => stored('SELECT hPa FROM pressureReadings ORDER BY t DESC')[0][0];
const pendingKinds = () => [...new Set(pendingIds().map((id) => id.split('.')[1]))];

/** Gives a function that tells the most notifications that have been pending at one moment. */
async function startAll(os) {
  let mostPending = 0;
  await anchorFor(os, () => {
    sensors().pressureHpa = 1015;
    const { pending } = phone.notifications;
    pending.set = (...entry) => {
      Map.prototype.set.apply(pending, entry);
      mostPending = Math.max(mostPending, pending.size);
    };
  });
  await call('tracks/recorder', 'startTrack');
  await call('barometer/stormWatch', 'setStormWatch', true);
  await call('timer/commands', 'choosePreset', 10);
  await call('timer/commands', 'startTimer');
  return () => mostPending;
}

/** Which of the four do their job through the next ten minutes or so, in which the glass falls and she then drags. */
async function jobsDone() {
  const [trackPoints, storms] = [pointsOf('track'), notified('Storm warning').length];
  sensors().pressureHpa -= 4;
  await lieFor(TIMER_S + 10);
  const timer = heard().includes('chime') && notified('Watch timer').length > 0;
  await drag();
  return {
    anchor: heard().includes('foghorn'),
    track: pointsOf('track') - trackPoints >= TIMER_S / 5,
    timer,
    storm: lastHpa() === sensors().pressureHpa && notified('Storm warning').length === storms + 1,
  };
}

const ALL = { anchor: true, track: true, timer: true, storm: true };
const STOPS = {
  anchor: () => command('raiseAnchor'),
  track: () => call('tracks/recorder', 'stopTrack'),
  timer: () => call('timer/commands', 'stopTimer'),
  storm: () => call('barometer/stormWatch', 'setStormWatch', false),
};

test.each([
  ['android', 'locked', lock],
  ['ios', 'locked', lock],
  ['android', 'killed', killApp],
])('on %s, %s, all four do their jobs, and an answer to one alarm leaves the other', async (os, _, leave) => {
  const mostPending = await startAll(os);
  await lieFor(15);
  await leave();
  expect(await jobsDone()).toEqual(ALL);
  expect(notified('GPS lost')).toEqual([]);

  await unlock();
  await answer('timer');
  expect(board()).toMatchObject({ drag: { ringing: true }, timer: { ringing: false } });
  await answer('drag');
  expect(pendingKinds()).toEqual(['drag', 'gpsLost', 'timer']);
  expect(mostPending()).toBeLessThanOrEqual(IOS_MOST_PENDING / 2);
});

test('a killed iPhone says that it has stopped, still rings the timer, and resumes all four when opened', async () => {
  await startAll('ios');
  await lieFor(15);
  killApp();
  await wait(60);
  expect(heard()).toEqual(['warble']);
  await wait(TIMER_S - 75);
  expect(heard()).toContain('chime');

  await unlock();
  await giveFix({ metres: 20 });
  await answer('timer');
  await lock();
  heard();
  expect(await jobsDone()).toEqual(ALL);
});

test.each(Object.keys(STOPS))('stopping the %s stops no other', async (stopped) => {
  await startAll('android');
  await lieFor(15);
  await STOPS[stopped]();
  await lock();
  // The barometer is read whenever GPS runs, whoever asked for it.
  expect(await jobsDone()).toEqual({ ...ALL, [stopped]: stopped === 'storm' });
});

describe.each(BOTH)('on %s', (os) => {
  test.each(['anchor', 'track', 'storm'])('GPS runs for the %s alone, and stops with it', async (last) => {
    await startAll(os);
    for (const [name, stop] of Object.entries(STOPS)) if (name !== last) await stop();
    expect(phone.location.task).not.toBeNull();
    await STOPS[last]();
    expect(phone.location.task).toBeNull();
    expect(pendingIds()).toEqual([]);
    expect(anchor().session).toBeNull();
    expect(service('tracks/recorder').recorder.getState().recording).toBeNull();
  });
});

test('on a full disk the storm watch says that it is not saved, and GPS still follows its switch', async () => {
  sensors().pressureHpa = 1015;
  await open();
  fillDisk();
  for (const on of [true, false]) {
    await expect(service('barometer/stormWatch').setStormWatch(on)).rejects.toThrow('No space');
    expect(!!phone.location.task).toBe(on);
  }
});
