import { giveFix, killApp, nextFix, wait } from '../support/app';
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
import { breakCall, fillDisk, loopsPlaying, mendCalls, phone } from '../support/phone';

const pointCount = () => stored('SELECT count(*) FROM trackPoints')[0][0];
const sessions = () => stored('SELECT state FROM anchorSessions ORDER BY droppedAt').flat();
const storage = () => service('restore').storageState.getState();

describe.each(BOTH)('on %s', (os) => {
  beforeEach(() => anchorFor(os));

  test('a full disk rings "Cannot save"; once answered the watch goes on from memory and one fix outside rings', async () => {
    await lock();
    fillDisk();
    await nextFix();
    expect([anchor().unsaved, board().cannotSave.ringing, heard()]).toEqual([true, true, ['chime']]);
    await answer('cannotSave');
    await lieFor(180);
    expect(heard()).toEqual([]);
    await nextFix({ metres: 45 });
    expect(loopsPlaying()).toEqual(['foghorn']);

    mendCalls();
    await nextFix({ metres: 45 });
    expect(anchor().unsaved).toBe(false);
    fillDisk();
    await nextFix();
    expect(board().cannotSave.ringing).toBe(true);
  });

  test('until "Cannot save" is answered, an unsaved fix does not put off the dead-man', async () => {
    fillDisk();
    await lieFor(60);
    expect(heard()).toEqual(['chime', 'warble']);
    mendCalls();
    await nextFix();
    expect(loopsPlaying()).toEqual([]);
  });

  test('a disk that the trail has filled is mended by thinning it, with no alarm and no gap', async () => {
    const { id } = anchor().session;
    const t = Date.now();
    stored(`WITH RECURSIVE n(i) AS (SELECT 1 UNION ALL SELECT i + 1 FROM n WHERE i < 2000)
      INSERT INTO trackPoints (parentId, parentType, t, lat, lon, accuracyM)
      SELECT '${id}', 'anchor', ${t} - 5000 * (2001 - i), 47.5, -2.9, 5 FROM n`);
    stored('VACUUM');
    stored(`PRAGMA max_page_count = ${stored('PRAGMA page_count')}`);
    await lieFor(400);
    expect([heard(), anchor().unsaved]).toEqual([[], false]);
    expect(pointCount()).toBeLessThan(600);
    const times = stored('SELECT t FROM trackPoints ORDER BY t').flat();
    expect(Math.max(...times.slice(1).map((time, i) => time - times[i]))).toBe(30_000);
    expect(times.filter((time) => time > Date.now() - 600_000)).toHaveLength(120);
  });

  test.each([
    ['a write fails once', () => breakCall('sqlite.write', undefined, { times: 1 })],
    ['a write hangs once', () => breakCall('sqlite.write', 'hang', { times: 1, after: 1 })],
    ['the database handle dies', () => (phone.sqliteHandles += 1)],
  ])('%s: nothing is lost and nothing rings', async (_, fault) => {
    await lock();
    fault();
    await lieFor(90);
    expect([heard(), pointCount(), anchor().unsaved]).toEqual([[], 19, false]);
  });

  test('a database that hangs for good delays no drag alarm, and says that it cannot save', async () => {
    await lock();
    breakCall('sqlite', 'hang');
    await drag();
    expect(heard()).toEqual(['foghorn']);
    await lieFor(20);
    expect(board().cannotSave.ringing).toBe(true);
    mendCalls();
    await lieFor(30);
    expect([pointCount(), anchor().unsaved]).toEqual([13, false]);
    expect(stored('SELECT count(*) FROM anchorEvents')).toEqual([[1]]);
  });

  test('a drag that rang but could not be saved is still there after a restart', async () => {
    breakCall('sqlite.write');
    await drag();
    mendCalls();
    await open();
    await nextFix();
    expect(loopsPlaying()).toEqual(['foghorn']);
  });

  test('arming on a full disk still watches', async () => {
    await command('raiseAnchor');
    fillDisk();
    await command('markAnchor', PLAN);
    expect([anchor().unsaved, heard()]).toEqual([true, []]);
    await command('armWatch', PLAN);
    expect(heard()).toEqual(['chime']);
    await answer('cannotSave');
    await lock();
    await drag();
    expect(heard()).toEqual(['foghorn']);
  });

  test('a change made while storage fails takes effect, and is saved when it recovers', async () => {
    fillDisk();
    await command('adjustAnchor', { ...PLAN, rodeM: 45 });
    await answer('cannotSave');
    heard();
    await drag();
    expect(heard()).toEqual([]);
    mendCalls();
    await nextFix();
    await open();
    expect(anchor()).toMatchObject({ session: { rodeM: 45 }, events: [{ kind: 'adjust' }] });
  });

  test.each(['raiseAnchor', 'reAnchor'])(
    'after %s on a failing database, the old watch does not come back',
    async (name) => {
      await drag();
      await wait(5);
      breakCall('sqlite.write');
      await command(name);
      heard();
      await open();
      await drag();
      expect([anchor().session, heard(), pendingIds()]).toEqual([null, [], []]);
      mendCalls();
      await lock();
      await unlock();
      expect(sessions()).toEqual(['ended']);
    },
  );

  test('an anchor raised when nothing at all could be written asks at the next launch, and does not ring', async () => {
    fillDisk();
    await command('raiseAnchor');
    expect([loopsPlaying(), pendingIds(), phone.location.task]).toEqual([[], [], null]);
    await wait(120);
    await open();
    await drag();
    expect([anchor().watch, heard()]).toEqual([null, []]);
  });

  test('storage cannot be opened: the dead-man is left to ring, can be silenced, and the watch resumes later', async () => {
    breakCall('sqlite.open');
    await open();
    await call('fixes/supply', 'showPosition');
    await lieFor(60);
    expect([storage().restored, loopsPlaying()]).toEqual([false, ['warble']]);
    await answer('gpsLost');
    heard();
    await lieFor(50);
    expect(heard()).toEqual([]);
    mendCalls();
    await nextFix();
    await lock();
    await drag();
    expect(heard()).toEqual(['foghorn']);
  });

  test('storage cannot be opened, and the skipper ends the watch from the alarm', async () => {
    breakCall('sqlite.open');
    await open();
    await wait(60);
    await command('raiseAnchor');
    expect([loopsPlaying(), pendingIds(), phone.location.task]).toEqual([[], [], null]);
    mendCalls();
    await open();
    expect([anchor().session, sessions(), pendingIds()]).toEqual([null, ['ended'], []]);
    await command('armWatch', PLAN);
    await open();
    expect(anchor().session.state).toBe('watching');
  });

  test.each([
    ['settings that hang', () => breakCall('storage', 'hang')],
    ['another module’s broken table', () => stored('DROP TABLE boatProfile')],
  ])('%s are reported, and stop no watch', async (_, fault) => {
    fault();
    await open();
    await wait(15);
    await drag();
    await wait(2);
    expect(storage()).toMatchObject({ restored: true, failure: expect.anything() });
    expect(heard()).toEqual(['foghorn']);
  });
});

test('a full disk with a new runtime for every fix: one fix outside rings, since no second could be counted', async () => {
  await anchorFor('android');
  killApp();
  fillDisk();
  await nextFix({ metres: 45 });
  expect(heard()).toContain('foghorn');
});

test('a kill in the middle of a save leaves the last whole state, and the dead-man where it was', async () => {
  await anchorFor('android');
  await lock();
  breakCall('sqlite.write', 'hang', { times: 1, after: 3 });
  await wait(30);
  await giveFix();
  killApp();
  await wait(30);
  expect([heard(), pointCount()]).toEqual([['warble'], 1]);
});
