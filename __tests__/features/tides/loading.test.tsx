import asset from '../../../assets/tides/ports.json';
import { unpackPorts } from '../../../src/lib/tides/packing';
import { killApp, launch, screen, startHeadless, tap, wait } from '../../support/app';
import { phone } from '../../support/phone';
import { BREST, choosePort, database, openTides, storedPortCount, tableRows } from '../../support/tides';

const COPY_S = 20;

function start() {
  killApp();
  phone.appState = 'active';
  startHeadless();
  return require('../../../src/services/tides/ports');
}

test('start-up loads no port; a failed read can be tried again; a full disk stops only the copy', async () => {
  await launch();
  await wait(COPY_S);
  expect(storedPortCount()).toBe(0);

  database().exec('ALTER TABLE runningState RENAME TO hidden');
  await openTides();
  expect(screen.getByText('The tide ports could not be loaded')).toBeTruthy();
  database().exec(`ALTER TABLE hidden RENAME TO runningState;
    CREATE TRIGGER full BEFORE INSERT ON ports WHEN (SELECT count(*) FROM ports) = 50
    BEGIN SELECT RAISE(ABORT, 'database or disk is full'); END`);
  await tap('Try again');
  await wait(COPY_S);
  expect(storedPortCount()).toBe(40);
  await choosePort('vigo', /^Vigo/);
  expect(tableRows().length).toBeGreaterThanOrEqual(3);
});

test('the copy goes in small batches, survives being killed, and then SQLite answers', async () => {
  await start().listPorts();
  await wait(0.5);
  expect(storedPortCount()).toBe(40);
  database().exec(`UPDATE ports SET name = 'Kept' WHERE rowid = 1`);

  await start().listPorts();
  await wait(COPY_S);
  const { listPorts, findPort } = start();
  expect((await listPorts()).map(({ name }) => name)).toEqual([
    'Kept',
    ...asset.ports.slice(1).map(({ name }) => name),
  ]);
  expect(await findPort(BREST)).toEqual(unpackPorts(asset).find(({ id }) => id === BREST));
  expect(await findPort('gone')).toBeNull();
});

test('a new edition replaces the old ports', async () => {
  await start().listPorts();
  await wait(COPY_S);
  database().exec(`UPDATE ports SET id = 'withdrawn' WHERE id = '${BREST}';
    UPDATE runningState SET json = json_set(json, '$.edition', 'older') WHERE name = 'ports'`);
  expect(await start().findPort('withdrawn')).toBeNull();
  await wait(COPY_S);
  expect(storedPortCount()).toBe(asset.ports.length);
  expect(await start().findPort(BREST)).toMatchObject({ name: 'Brest' });
});
