import fc from 'fast-check';
import assert from 'node:assert';
import { giveFix, killApp, moveClock, reboot, wait } from '../support/app';
import { anchorFor, answer, board, command, lock, service, unlock } from '../support/night';
import { breakCall, fillDisk, loopIsAudible, loopsPlaying, mendCalls, phone } from '../support/phone';

// The judge below keeps its own time and its own drift rule, and knows only what the phone was given and has played.

const NIGHTS = Number(process.env.NIGHTS ?? 1000);
const SEED = Number(process.env.SEED ?? 20270612);
const RADIUS_M = 39.4;
const LIMIT_S = 65;
const DRAG_SOUNDS = ['foghorn', 'bell'];

const FAULTS = {
  'audio throws': () => breakCall('audio'),
  'notifications throw': () => breakCall('notifications'),
  'notifications hang': () => breakCall('notifications', 'hang'),
  'volume hangs': () => breakCall('volume', 'hang'),
  'disk fills': fillDisk,
  'database hangs': () => breakCall('sqlite', 'hang'),
  'database throws': () => breakCall('sqlite'),
};
const HICCUPS = {
  'one write fails': () => breakCall('sqlite.begin', undefined, { times: 1 }),
  'handle dies': () => (phone.sqliteHandles += 1),
  'one request fails': () => breakCall('notifications.schedule', undefined, { times: 1 }),
};
const broken = (group) => phone.faults.has(group);
const storageBroken = () => [...phone.faults.keys()].some((name) => /^(sqlite|storage)/.test(name));

function createJudge() {
  const judge = {
    nowS: 0,
    provedS: 0,
    /** When something last sounded, was answered, or could not have been heard. */
    excusedS: 0,
    outside: 0,
    dragOwed: false,
    /** Heard since it was last silenced. */
    dragSounding: false,
    silencedS: -Infinity,
    mayRing: false,
    storageInDoubt: false,
  };

  /** Takes in the last `seconds`, and measures each silence in them. */
  judge.listen = (seconds) => {
    const sounds = phone.heard
      .splice(0)
      .map(({ t, sound }) => ({ sound, s: judge.nowS + seconds - (Date.now() - t) / 1000 }));
    const looping = loopIsAudible() ? loopsPlaying() : [];
    const endS = (judge.nowS += seconds);
    // A request made again with 2 s to go is sent at once.
    if (endS - judge.provedS >= 58) judge.mayRing = true;
    assert(judge.mayRing || !(sounds.length || looping.length), `It cried wolf by ${endS} s`);

    // A muted iPhone has only the loop, which needs an app that is awake.
    const awake = phone.process && (phone.appState === 'active' || phone.location.task?.stalled === false);
    const stillSilent = phone.os === 'ios' && phone.muted && (!awake || broken('audio') || storageBroken());
    const owedS = () => (judge.dragOwed ? judge.excusedS : Math.max(judge.excusedS, judge.provedS)) + LIMIT_S;
    for (const { s } of sounds) {
      assert(stillSilent || s <= owedS(), `Silent from ${owedS() - LIMIT_S} s to ${s} s`);
      judge.excusedS = Math.max(judge.excusedS, s);
    }
    if (looping.length || stillSilent) judge.excusedS = endS;
    assert(endS <= owedS(), `Silent since ${owedS() - LIMIT_S} s`);
    const names = [...sounds.map(({ sound }) => sound), ...looping];
    judge.dragSounding ||= names.some((sound) => DRAG_SOUNDS.includes(sound));
  };
  return judge;
}

async function pass(judge, seconds) {
  await wait(seconds);
  judge.listen(seconds);
}

async function fix(judge, where) {
  await pass(judge, 5);
  const { task, watchers, on } = phone.location;
  const arrives = on && (task?.stalled === false || (phone.appState === 'active' && watchers.size > 0));
  // A misdated fix has a stuck time. A steady error would be the phone's clock, which clockOffset.test.ts covers.
  await giveFix({ ...where, ageS: where.ageS && where.ageS + judge.nowS });
  const counts = arrives && where.accuracy === 5 && where.ageS === 0;
  if (counts) judge.provedS = judge.nowS;
  // With storage unreadable nothing is judged, and the dead-man is what rings.
  const judged = counts && service('restore').storageState.getState().restored;
  if (counts) judge.outside = judged && where.metres > RADIUS_M ? judge.outside + 1 : 0;
  if (judge.outside && judge.storageInDoubt) judge.mayRing = true;
  if (judged && !judge.outside && judge.nowS < judge.silencedS + 60) judge.dragOwed = false;
  const dragging = judged && (judge.outside >= 2 || where.metres > RADIUS_M + 20);
  const begins = dragging && !judge.dragOwed;
  if (begins) Object.assign(judge, { mayRing: true, dragOwed: true, excusedS: judge.nowS });

  judge.listen(0);
  if (!begins || judge.dragSounding || judge.nowS < judge.silencedS + 60) return;
  const loopWorks = loopIsAudible() && !broken('audio');
  const notificationWorks =
    !(phone.os === 'ios' && phone.muted) &&
    ![...phone.faults.keys()].some((name) => name.startsWith('notif'));
  if (!loopWorks && (!notificationWorks || judge.hung)) return;
  // Within the fix, but for the second that a hung volume call may take.
  await pass(judge, 1);
  assert(judge.dragSounding, 'The drag alarm did not ring with the fix');
}

/** What a process held only in memory dies with it. */
function die(judge) {
  if (judge.storageInDoubt) judge.outside = 0;
  if (judge.storageInDoubt && judge.notificationsInDoubt) judge.dragOwed = false;
}

const STEPS = {
  fixes: async (judge, { count, ...where }) => {
    for (let i = 0; i < count; i++) await fix(judge, where);
  },
  wait: (judge, seconds) => pass(judge, seconds),
  lock,
  async unlock(judge) {
    if (phone.process?.headless) die(judge);
    await unlock();
  },
  kill(judge) {
    die(judge);
    killApp();
  },
  reboot(judge) {
    die(judge);
    reboot();
  },
  async silence(judge) {
    await STEPS.unlock(judge);
    const [alarm] = require('../../src/lib/alarms/board').ringingOn(board());
    if (!alarm) return;
    judge.listen(0);
    await answer(alarm.kind);
    judge.excusedS = judge.nowS;
    if (alarm.kind === 'drag')
      Object.assign(judge, { silencedS: judge.nowS, dragSounding: false, dragOwed: judge.outside > 0 });
  },
  async changeSound(judge) {
    await STEPS.unlock(judge);
    await command('chooseAlarmSound', 'bell');
  },
  fault(judge, name) {
    FAULTS[name]();
    if (/database|disk/.test(name)) judge.storageInDoubt = judge.mayRing = true;
    if (/notifications/.test(name)) judge.notificationsInDoubt = judge.mayRing = true;
    if (name === 'notifications hang') judge.hung = true;
  },
  hiccup: (judge, name) => HICCUPS[name](),
  mend: mendCalls,
  toggleLocation: () => (phone.location.on = !phone.location.on),
  /** With the app in front: on Android, a clock put back behind a sleeping app is one of the cases still silent. */
  async clockBack(judge) {
    await STEPS.unlock(judge);
    if (phone.faults.size || judge.hung || judge.storageInDoubt) return;
    judge.listen(0);
    moveClock(-3600);
    await fix(judge, { metres: 20, accuracy: 5, ageS: 0 });
  },
};

const step = (weight, name, argument = fc.constant(null)) => ({
  weight,
  arbitrary: fc.tuple(fc.constant(name), argument),
});
const fixes = (weight, metres, { accuracy = [5], ageS = [0], most = 3 } = {}) =>
  step(
    weight,
    'fixes',
    fc.record({
      metres: fc.constantFrom(...metres),
      accuracy: fc.constantFrom(...accuracy),
      ageS: fc.constantFrom(...ageS),
      count: fc.integer({ min: 1, max: most }),
    }),
  );

const CALM = [
  fixes(8, [0, 20, 39]),
  fixes(2, [45], { most: 1 }),
  fixes(2, [20, 90], { accuracy: [31, 0, -1] }),
  fixes(1, [90], { ageS: [-3600, 7200] }),
  step(2, 'wait', fc.integer({ min: 1, max: 40 })),
  step(3, 'lock'),
  step(1, 'unlock'),
  step(1, 'kill'),
  step(1, 'clockBack'),
  step(2, 'hiccup', fc.constantFrom(...Object.keys(HICCUPS))),
];
const ROUGH = [
  ...CALM,
  fixes(7, [40, 50, 60]),
  step(4, 'wait', fc.integer({ min: 40, max: 130 })),
  step(5, 'silence'),
  step(5, 'fault', fc.constantFrom(...Object.keys(FAULTS))),
  step(2, 'mend'),
  step(1, 'reboot'),
  step(1, 'changeSound'),
  step(1, 'toggleLocation'),
];
const stepsOf = (kinds) => fc.array(fc.oneof(...kinds), { minLength: 3, maxLength: 9, size: 'max' });

const night = fc.record({
  os: fc.constantFrom('android', 'ios'),
  muted: fc.boolean(),
  steps: fc.oneof({ weight: 1, arbitrary: stepsOf(CALM) }, { weight: 3, arbitrary: stepsOf(ROUGH) }),
});

test(`on ${NIGHTS} random nights, a drag or a loss of fixes is heard within 65 s, and nothing else is`, async () => {
  const seen = { quiet: 0, dragged: 0, silenced: 0 };
  await fc.assert(
    fc.asyncProperty(night, async ({ os, muted, steps }) => {
      await anchorFor(os, () =>
        Object.assign(phone, { muted, volume: { alarm: muted ? 0 : 7, music: muted ? 0 : 7 } }),
      );
      const judge = createJudge();
      for (const [name, argument] of steps) {
        await STEPS[name](judge, argument);
        judge.listen(0);
      }
      seen.quiet += !judge.mayRing;
      seen.dragged += judge.dragOwed;
      seen.silenced += judge.silencedS >= 0;
      // Every night ends with the fixes stopping.
      await pass(judge, LIMIT_S + 1);
    }),
    { numRuns: NIGHTS, seed: SEED, includeErrorInReport: true },
  );
  expect(Math.min(...Object.values(seen))).toBeGreaterThan(NIGHTS / 50);
});
