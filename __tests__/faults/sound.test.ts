import { killApp, nextFix, wait } from '../support/app';
import {
  anchorFor,
  answer,
  board,
  BOTH,
  call,
  command,
  drag,
  failedRoutes,
  heard,
  lieFor,
  lock,
  open,
  pendingIds,
  PLAN,
  service,
} from '../support/night';
import { breakCall, loopsPlaying, mendCalls, phone } from '../support/phone';

const routesUsed = () =>
  [...new Set(phone.heard.map(({ by }) => by)), ...(phone.vibrating ? ['vibration'] : [])].sort();
const failed = () => Object.keys(failedRoutes()).filter((route) => failedRoutes()[route]);

describe.each(BOTH)('on %s', (os) => {
  beforeEach(async () => {
    await anchorFor(os);
    await lock();
  });

  test.each([
    ['audio that throws', 'audio.play', undefined, 'sound', ['notification', 'vibration']],
    ['audio that hangs', 'audio.mode', 'hang', 'sound', ['notification', 'vibration']],
    [
      'an audio mode that is refused',
      'audio.mode',
      undefined,
      'sound',
      ['loop', 'notification', 'vibration'],
    ],
    ['notifications that throw', 'notifications', undefined, 'notification', ['loop', 'vibration']],
    ['notifications that hang', 'notifications', 'hang', 'notification', ['loop', 'vibration']],
    ['vibration that throws', 'vibration', undefined, 'vibration', ['loop', 'notification']],
  ])('%s stops no other route, is reported, and is tried again', async (_, name, how, route, working) => {
    breakCall(name, how);
    await drag();
    expect(routesUsed()).toEqual(working);
    await wait(3);
    expect(failed()).toEqual([route]);
    mendCalls();
    await lieFor(10, { metres: 50 });
    expect([routesUsed(), failed()]).toEqual([['loop', 'notification', 'vibration'], []]);
  });

  test('audio that answers only after the anchor is raised does not start the loop', async () => {
    let answerLate;
    breakCall('audio.mode', () => new Promise((resolve) => (answerLate = resolve)), { times: 1 });
    await drag();
    await command('raiseAnchor');
    answerLate();
    await wait(1);
    expect(loopsPlaying()).toEqual([]);
  });

  test('a sound that cannot be loaded is reported at arming', async () => {
    await anchorFor(os, () => breakCall('audio.create'));
    expect(failed()).toEqual(['sound']);
  });

  test.each([true, false])(
    'a headset drops and the system pauses the loop (telling the app: %s)',
    async (tellsApp) => {
      await drag();
      await wait(2);
      phone.players.forEach((player) => player.interrupt({ tellsApp }));
      if (!tellsApp) await nextFix({ metres: 50 });
      expect(loopsPlaying()).toEqual(['foghorn']);
    },
  );

  test('a player that fails is replaced, and reported for as long as none plays', async () => {
    await drag();
    await wait(2);
    breakCall('audio.play', () => {});
    [...phone.players].forEach((player) => player.fail());
    await nextFix({ metres: 50 });
    expect([loopsPlaying(), failed()]).toEqual([[], ['sound']]);
    mendCalls();
    await lieFor(10, { metres: 50 });
    expect([loopsPlaying(), failed(), phone.players.size]).toEqual([['foghorn'], [], 1]);
  });

  test('the player held ready is reported if it fails, and another rings', async () => {
    [...phone.players].forEach((player) => player.fail());
    await lieFor(5);
    expect(failed()).toEqual(['sound']);
    await drag();
    await lieFor(10, { metres: 50 });
    expect([loopsPlaying(), failed()]).toEqual([['foghorn'], []]);
  });

  test('a loop that takes the place of the sound held ready is not cut off', async () => {
    await call('alarms/soundTest', 'testSound', 'bell');
    await wait(1);
    expect(loopsPlaying()).toEqual(['bell']);
  });

  test('notifications are denied: the loop still rings', async () => {
    phone.notifications.permission = 'denied';
    await drag();
    expect(routesUsed()).toEqual(['loop', 'vibration']);
  });

  test('a cancel that fails at "Raise anchor" is made again', async () => {
    await open();
    breakCall('notifications.cancel', undefined, { times: 1 });
    await command('raiseAnchor');
    expect(failed()).toEqual(['notification']);
    await wait(120);
    expect([heard(), pendingIds(), failed(), jest.getTimerCount()]).toEqual([[], [], [], 0]);
  });

  test('a request that cannot be replaced is not cancelled', async () => {
    await call('alarms/alarms', 'setAlarm', { kind: 'timer', sound: 'bell' }, Date.now() + 30_000);
    breakCall('notifications.schedule');
    await call('alarms/alarms', 'setAlarm', { kind: 'timer', sound: 'bell' }, Date.now());
    expect(pendingIds()).toContain('alarm.timer.at0');
  });

  test('a notice that is refused is reported', async () => {
    const notice = () =>
      call('alarms/routes', 'sendNotice', 'storm', { title: 'Storm', body: '', sound: 'chime' });
    breakCall('notifications.schedule', undefined, { times: 1 });
    await notice();
    expect(failed()).toEqual(['notification']);
    await notice();
    expect([failed(), heard(), loopsPlaying(), phone.notifications.shown.at(-1).id]).toEqual([
      [],
      ['chime'],
      [],
      'notice.storm',
    ]);
    breakCall('notifications.schedule', undefined, { times: 1 });
    await call('alarms/alarms', 'setAlarm', { kind: 'battery', sound: 'chime' }, Date.now());
    await notice();
    expect(failed()).toEqual(['notification']);
  });

  test('the watch is set at 25%, unplugged: a notice at 20%, alarms at 10% and 5%, and the charger ends it', async () => {
    const drainTo = async (percent) => {
      phone.battery = { percent, plugged: false };
      await lieFor(10);
      return [heard(), loopsPlaying()].flat();
    };
    expect(await drainTo(21)).toEqual([]);
    expect(await drainTo(20)).toEqual(['chime']);
    expect(phone.notifications.shown.map(({ title }) => title)).toEqual(['Battery at 20%']);
    await open();
    expect(await drainTo(11)).toEqual([]);
    expect(await drainTo(10)).toEqual(['chime', 'chime']);
    await answer('battery');
    expect(await drainTo(6)).toEqual([]);
    expect(await drainTo(5)).toEqual(['chime', 'chime']);
    phone.battery.plugged = true;
    await nextFix();
    expect(board().battery).toBeUndefined();
    expect(await drainTo(null)).toEqual([]);
    expect(await drainTo(9)).toEqual(['chime', 'chime']);
    await command('raiseAnchor');
    expect(await drainTo(4)).toEqual([]);
  });

  test('a rehearsal rings a locked phone after 10 s by the real routes, and leaves nothing running', async () => {
    await open();
    await command('raiseAnchor');
    await call('alarms/soundTest', 'testSound', 'klaxon', service('alarms/soundTest').REHEARSAL_DELAY_MS);
    await lock();
    await nextFix();
    await wait(4);
    expect(heard()).toEqual([]);
    await wait(1);
    await nextFix();
    expect([routesUsed(), heard()]).toEqual([['loop', 'notification', 'vibration'], ['klaxon']]);
    await answer('rehearsal');
    expect([loopsPlaying(), pendingIds(), phone.location.task]).toEqual([[], [], null]);
  });
});

test('a muted iPhone hears the loop', async () => {
  await anchorFor('ios', () => (phone.muted = true));
  await lock();
  await drag();
  expect(routesUsed()).toEqual(['loop', 'vibration']);
});

describe('on Android', () => {
  test('media volume is 0 and the ringer off: the alarm and the volume test both use the alarm channel', async () => {
    await anchorFor('android', () => Object.assign(phone, { muted: true, volume: { alarm: 7, music: 0 } }));
    breakCall('volume.set');
    await call('alarms/soundTest', 'testSound', 'bell');
    await lock();
    await drag();
    expect([routesUsed(), heard()]).toEqual([
      ['notification', 'vibration'],
      ['bell', 'foghorn'],
    ]);
  });

  test('notifications denied and media volume 0: the loop is turned up for as long as it rings', async () => {
    await anchorFor('android', () => (phone.volume.music = 0));
    phone.notifications.permission = 'denied';
    expect(phone.calls['volume.set']).toBeUndefined();
    await drag();
    expect([loopsPlaying(), phone.volume.music]).toEqual([['foghorn'], 7]);
    await answer('drag');
    expect(phone.volume.music).toBe(0);
  });

  test('an alarm volume turned down after arming is up again within a minute, for the dead-man', async () => {
    await anchorFor('android');
    phone.volume.alarm = 0;
    killApp();
    await lieFor(60);
    await wait(60);
    expect(heard()).toEqual(['warble']);
  });

  test('a lesser alarm’s notifications do not cut off the foghorn', async () => {
    await anchorFor('android');
    await wait(60);
    await call('alarms/alarms', 'setAlarm', { kind: 'timer', sound: 'chime' }, Date.now());
    await drag();
    heard();
    await lieFor(55, { metres: 50 });
    expect(heard()).toEqual(['foghorn']);
    await answer('drag');
    expect(heard()).toEqual(['chime']);
  });

  test('a channel that cannot be made stops no notification', async () => {
    await anchorFor('android');
    breakCall('notifications.channel');
    await drag();
    expect([routesUsed(), failed()]).toEqual([['loop', 'notification', 'vibration'], ['notification']]);
  });

  test('a low alarm volume is raised at arming, again when ringing, and put back by a later runtime', async () => {
    await anchorFor('android', () => (phone.volume = { alarm: 3, music: 0 }));
    expect(phone.volume.alarm).toBe(7);
    phone.volume.alarm = 0;
    killApp();
    await nextFix({ metres: 45 });
    expect(phone.volume.alarm).toBe(0);
    await nextFix({ metres: 45 });
    expect(heard()).toEqual(['foghorn']);
    await open();
    await answer('drag');
    expect(phone.volume.alarm).toBe(7);
    await command('raiseAnchor');
    expect(phone.volume.alarm).toBe(3);

    phone.volume.alarm = 7;
    await open();
    expect(phone.volume.alarm).toBe(7);
  });

  test('a volume that is loud enough, or that the skipper has set since, is left alone', async () => {
    await anchorFor('android', () => (phone.volume.alarm = 5));
    await command('raiseAnchor');
    expect([phone.volume.alarm, phone.calls['volume.set']]).toEqual([5, undefined]);
    phone.volume.alarm = 4;
    await command('armWatch', PLAN);
    phone.volume.alarm = 6;
    await command('raiseAnchor');
    expect(phone.volume.alarm).toBe(6);
  });

  test('a volume that could not be put back at the end is put back at launch', async () => {
    await anchorFor('android', () => (phone.volume.alarm = 1));
    breakCall('volume.set', undefined, { times: 1 });
    await command('raiseAnchor');
    await open();
    expect(phone.volume.alarm).toBe(1);
  });

  test('a volume call that hangs holds the notification back for one second at most', async () => {
    await anchorFor('android');
    breakCall('volume', 'hang');
    await drag();
    await wait(1);
    expect(routesUsed()).toContain('notification');
  });
});
