import { pointAt } from '../../src/lib/geo/sphere';
import {
  ANCHORAGE,
  giveFix,
  giveLocations,
  killApp,
  locationOf,
  nextFix,
  runTask,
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
} from '../support/night';
import { loopsPlaying, phone } from '../support/phone';

const markAt = (bearing, metres) => {
  const { lat, lon } = pointAt(ANCHORAGE, bearing, metres);
  return { ...PLAN, anchorLat: lat, anchorLon: lon };
};
const quiet = () =>
  expect([loopsPlaying(), phone.vibrating, pendingIds(), [...phone.notifications.tray]]).toEqual([
    [],
    false,
    [],
    [],
  ]);

describe.each(BOTH)('on %s', (os) => {
  beforeEach(async () => {
    await anchorFor(os);
    await lock();
  });

  test('a quiet fix costs one transaction and one notification call, and a surplus fix nothing', async () => {
    await drag();
    await answer('drag');
    await lieFor(70);
    phone.calls = {};
    await nextFix();
    const notificationCalls = Object.entries(phone.calls).filter(([name]) =>
      name.startsWith('notifications'),
    );
    expect([phone.calls['sqlite.begin'], notificationCalls]).toEqual([1, [['notifications.schedule', 1]]]);
    expect(Object.keys(phone.calls).filter((name) => /storage|audio|volume|vibration/.test(name))).toEqual(
      [],
    );
    phone.calls = {};
    await wait(0.5).then(giveFix);
    expect(phone.calls).toEqual({});
  });

  test('fixes at 35, 45, 35 m are quiet; 45, 45 m rings, and stays on when she swings back', async () => {
    for (const metres of [35, 45, 35, 45]) await nextFix({ metres });
    expect(heard()).toEqual([]);
    await nextFix({ metres: 45 });
    expect(anchor().session).toMatchObject({ state: 'alarming', furthestM: expect.closeTo(45) });
    expect(phone.notifications.shown).toMatchObject([
      {
        title: 'Anchor dragging',
        body: 'The boat is outside her swing circle.',
        interruptionLevel: 'timeSensitive',
      },
    ]);
    await lieFor(120);
    expect([loopsPlaying(), anchor().events.map(({ kind }) => kind)]).toEqual([['foghorn'], ['drag']]);
  });

  test('outside for 10 min, untouched: one loop, never stacked and never timing out', async () => {
    await lieFor(600, { metres: 50 });
    expect([loopsPlaying(), phone.players.size, phone.vibrating]).toEqual([['foghorn'], 1, true]);
    expect([...phone.players][0]).toMatchObject({ loop: true, volume: 1 });
    expect(phone.heard.filter(({ by }) => by === 'loop')).toHaveLength(1);
  });

  test('"Silence" stops every sound for 60 s, then it rings again if she is still outside', async () => {
    await lieFor(70, { metres: 50 });
    await answer('drag');
    expect([loopsPlaying(), phone.vibrating, [...phone.notifications.tray]]).toEqual([[], false, []]);
    heard();
    await lieFor(55, { metres: 50 });
    expect(heard()).toEqual([]);
    await nextFix({ metres: 50 });
    expect(loopsPlaying()).toEqual(['foghorn']);
  });

  test('a silence ends in nothing if she is back inside, and the rule then starts afresh', async () => {
    await drag();
    await answer('drag');
    heard();
    await lieFor(60);
    await nextFix({ metres: 45 });
    expect([heard(), pendingIds()]).toEqual([[], ['alarm.gpsLost.repeat']]);
  });

  test('a silence that ends with her outside on one fix only rings again', async () => {
    await drag();
    await answer('drag');
    heard();
    await lieFor(50);
    await nextFix({ metres: 45 });
    await wait(5);
    expect(heard()).toEqual(['foghorn']);
  });

  test('"GPS lost" is silenced, and 10 s later two fixes at 50 m ring the drag alarm at once', async () => {
    await wait(60);
    await answer('gpsLost');
    await wait(5);
    heard();
    await drag();
    expect([heard(), loopsPlaying()]).toEqual([['foghorn'], ['foghorn']]);
  });

  test('"GPS lost" never replaces dragging, and silencing one leaves the other', async () => {
    await drag();
    await lieFor(70, { accuracy: 80 });
    expect(loopsPlaying()).toEqual(['foghorn']);
    await answer('drag');
    expect(loopsPlaying()).toEqual(['warble']);
    await answer('gpsLost');
    killApp();
    heard();
    await wait(60);
    expect(heard().sort()).toEqual(['foghorn', 'warble']);
  });

  test('a new sound reaches an alarm that rings, and one that is silenced', async () => {
    await drag();
    await command('chooseAlarmSound', 'bell');
    expect([loopsPlaying(), phone.notifications.tray.get('alarm.drag.now').sound]).toEqual([
      ['bell'],
      'bell',
    ]);
    await answer('drag');
    await lieFor(30, { metres: 50 });
    await command('chooseAlarmSound', 'klaxon');
    killApp();
    heard();
    await wait(30);
    expect(heard()).toEqual(['klaxon']);
  });

  test('two fixes in the no-go sector ring, and its silence is its own', async () => {
    await command('adjustAnchor', { ...PLAN, sector: { fromDeg: 80, toDeg: 100, fromM: 10 } });
    await nextFix({ metres: 20, bearing: 90 });
    expect(heard()).toEqual([]);
    await nextFix({ metres: 20, bearing: 90 });
    expect(board().sector.ringing).toBe(true);
    await answer('sector');
    await drag();
    expect(board().drag.ringing).toBe(true);
  });

  test('set ten minutes late, lying 35 m from the anchor, she swings 90° with no alarm', async () => {
    await command('raiseAnchor');
    await open();
    const plan = markAt(0, 35);
    await command('armWatch', plan);
    for (let bearing = 180; bearing <= 270; bearing += 3)
      await nextFix({ from: { lat: plan.anchorLat, lon: plan.anchorLon }, metres: 35, bearing });
    expect(heard()).toEqual([]);
  });

  test('the mark is moved 15 m while she sheers: the trail is kept and the watch never pauses', async () => {
    for (let i = 0; i < 20; i++) await nextFix({ metres: 30, bearing: i % 2 ? 8 : 352 });
    await command('adjustAnchor', markAt(180, 15));
    expect(pendingIds()).toEqual(['alarm.gpsLost.repeat']);
    await lieFor(10, { metres: 30 });
    expect([heard(), stored('SELECT count(DISTINCT parentId), count(*) FROM trackPoints')]).toEqual([
      ['foghorn'],
      [[1, 23]],
    ]);
  });

  test('the rode goes from 30 to 45 m: a radius of 54.6 m, on record', async () => {
    await command('adjustAnchor', { ...PLAN, rodeM: 45 });
    await open();
    await drag();
    expect(anchor().session.radiusM).toBeCloseTo(54.6, 1);
    expect([heard(), anchor().events]).toMatchObject([[], [{ before: { rodeM: 30 }, after: { rodeM: 45 } }]]);
  });

  test('re-anchoring 300 m away keeps the earlier anchorage and its trail, and reminds until armed', async () => {
    const { id } = anchor().session;
    await drag();
    await command('reAnchor');
    heard();
    await lieFor(120, { metres: 300 });
    expect([heard(), pendingIds()]).toEqual([[], ['alarm.unarmed.at0', 'alarm.unarmed.repeat']]);
    await command('armWatch', markAt(0, 300));
    await lieFor(10, { metres: 310 });
    expect([heard(), anchor().session.previousId]).toEqual([[], id]);
    expect(
      stored(
        'SELECT state, count(*) FROM anchorSessions s JOIN trackPoints ON parentId = s.id GROUP BY s.id ORDER BY droppedAt',
      ),
    ).toEqual([
      ['ended', 3],
      ['watching', 26],
    ]);
  });

  test('after "Raise anchor" nothing rings and nothing is pending, even with a fix in hand', async () => {
    await drag();
    await wait(65);
    await settle(() => {
      runTask({ data: { locations: [locationOf({ metres: 90 })] } });
      void Promise.resolve()
        .then(() => Promise.resolve())
        .then(service('anchor/commands').raiseAnchor);
    });
    quiet();
    heard();
    await open();
    await giveLocations([locationOf({ metres: 90 })]);
    await wait(600);
    expect([heard(), anchor().session, phone.location.task]).toEqual([[], null, null]);
  });

  test('raising the anchor with GPS lost records the gap, and leaves the watch timer alone', async () => {
    await call('alarms/alarms', 'setAlarm', { kind: 'timer', sound: 'bell' }, Date.now() + 600_000);
    await wait(90);
    await command('raiseAnchor');
    expect(JSON.parse(stored('SELECT json FROM anchorEvents'))).toEqual({
      kind: 'gap',
      t: Date.now() - 90_000,
      untilT: Date.now(),
    });
    expect(pendingIds()).toHaveLength(26);
  });

  describe('practice', () => {
    const feed = (metres, t = Date.now()) =>
      settle(() =>
        service('anchor/duty').anchorDuty.onFix(
          { ...pointAt(ANCHORAGE, 0, metres), t, accuracyM: 5 },
          'practice',
        ),
      );

    test('cannot start over a real watch or mark, nor feed one', async () => {
      await command('armWatch', PLAN, Date.now() - 1000);
      await wait(5);
      await feed(90);
      await command('reAnchor');
      await command('armWatch', PLAN, Date.now() - 1000);
      expect([anchor().session, heard()]).toMatchObject([{ practice: false, state: 'setting' }, []]);
    });

    test('rings for real, ignores the real boat, and leaves nothing behind when the app is killed', async () => {
      await open();
      await command('raiseAnchor');
      const dump = () =>
        ['anchorSessions', 'anchorEvents', 'trackPoints', 'runningState'].map((table) =>
          stored(`SELECT * FROM ${table}`),
        );
      const before = dump();
      await command('armWatch', { ...PLAN, rodeM: 31 }, Date.now() - 120_000);
      for (let ageS = 120; ageS >= 0; ageS -= 5) await feed(20, Date.now() - ageS * 1000);
      for (let i = 0; i < 15; i++) await nextFix({ metres: 90 }).then(() => feed(20));
      expect([heard(), anchor().events, pendingIds(), phone.location.task]).toEqual([[], [], [], null]);
      await wait(60);
      await feed(90);
      expect([heard(), pendingIds()]).toEqual([['warble', 'foghorn'], []]);
      expect(phone.notifications.shown.at(-1).body).toBe('Practice, not your boat');
      await open();
      quiet();
      expect([dump(), service('settings').settings.getState().lastTackle.rodeM]).toEqual([before, 30]);
    });
  });
});
