import asset from '../../assets/tides/ports.json';
import { launch, screen, startHeadless, tap } from '../support/app';
import { BREST, database, openTides, storedPortCount } from '../support/tides';

function start() {
  startHeadless();
  return { ...require('../../src/services/tides/ports'), ...require('../../src/services/db/connection') };
}

test('start-up loads no port; a load that fails says why, and goes on from where it stopped', async () => {
  await launch();
  expect(storedPortCount()).toBe(0);
  database().exec(`CREATE TRIGGER full BEFORE INSERT ON ports WHEN (SELECT count(*) FROM ports) = 100
    BEGIN SELECT RAISE(ABORT, 'database or disk is full'); END`);
  await openTides();
  expect(screen.getByText(/storage is full/)).toBeTruthy();
  expect(storedPortCount()).toBe(80);

  database().exec(`DROP TRIGGER full; UPDATE ports SET name = 'Kept' WHERE rowid = 1`);
  await tap('Try again');
  expect(storedPortCount()).toBe(asset.ports.length);
  expect(database().exec(`SELECT 1 FROM ports WHERE name = 'Kept'`)).toHaveLength(1);
  expect(screen.queryByText(/storage is full/)).toBeNull();
});

test('another job waits for one batch at most', async () => {
  const { listPorts, read } = start();
  let loading = true;
  const loaded = listPorts().then(() => (loading = false));
  const counts = [];
  while (loading) counts.push(await read(async () => storedPortCount()));
  await loaded;
  expect(counts.at(-1)).toBe(asset.ports.length);
  expect(Math.max(...counts.slice(1).map((count, i) => count - counts[i]))).toBe(40);
});

test('a new edition replaces the old ports, and the same one is left alone', async () => {
  await start().listPorts();
  database().exec(`UPDATE ports SET id = 'withdrawn' WHERE id = '${BREST}'`);
  expect(await start().findPort(BREST)).toBeNull();

  database().exec(`UPDATE runningState SET json = json_set(json, '$.edition', 'older') WHERE name = 'ports'`);
  const { findPort } = start();
  expect(await findPort('withdrawn')).toBeNull();
  expect((await findPort(BREST)).constituents[0]).toEqual({ name: 'M2', ampM: expect.closeTo(2.05), phaseDeg: expect.closeTo(109, 0) });
});
