import isEqual from 'lodash/isEqual';
import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { settingsSchema } from '../../src/lib/settings/settings';
import { launch, nextFix, screen, settle, startHeadless, tap, wait } from '../support/app';
import { installFixture, RECEIPT, RELEASES, SEAMARKS } from '../support/fixture';
import { database, rowsOf } from '../support/logbook';
import { loopsPlaying, phone, resetPhone } from '../support/phone';
import { BREST } from '../support/tides';

// What each release left on a phone must open in every later one. makeFixture.ts says how a fixture is made.

const service = (path) => phone.process.service(path);
const schema = () => database().exec('SELECT name, sql FROM sqlite_master ORDER BY name')[0].values;

async function schemaOnOpening() {
  startHeadless();
  await service('db/connection').read(async () => {});
  return schema();
}

test('the newest fixture has a row in every table, and a value of its own for every setting', async () => {
  await schemaOnOpening();
  const tables = database().exec("SELECT name FROM sqlite_master WHERE type = 'table'")[0].values.flat();
  resetPhone();
  installFixture(RELEASES.at(-1));
  expect(tables.filter((table) => !rowsOf(table).length)).toEqual([]);

  startHeadless();
  await service('settings').loadSettings();
  const read = service('settings').settings.getState();
  const usual = settingsSchema.parse({});
  expect(Object.keys(usual).filter((name) => isEqual(read[name], usual[name]))).toEqual([]);
});

describe.each(RELEASES)('%s', (release) => {
  test('migrates to the tables of a fresh install, so no released migration has been edited', async () => {
    const fresh = await schemaOnOpening();
    resetPhone();
    installFixture(release);
    expect(await schemaOnOpening()).toEqual(fresh);
  });

  test('every record reads back whole', async () => {
    installFixture(release);
    const { startUp } = startHeadless();
    await settle(() => void startUp(), 10);
    const [logbook, upkeep, tracks] = ['logbook', 'maintenance', 'tracks'].map((name) =>
      service(`db/${name}`),
    );

    expect(service('restore').storageState.getState()).toMatchObject({ restored: true, failure: null });
    expect(service('boat').boatState.getState().boat).toMatchObject({
      name: 'Étoile d’Arz',
      draughtM: 1.8,
      mmsi: '227123456',
      personsAboard: 3,
    });
    expect(await service('db/safety').readSafetyItems()).toMatchObject([
      { label: 'Spare lifejacket', quantity: 2, checked: true, expiresOn: '2027-05-31' },
    ]);

    expect(await upkeep.readSchedule()).toMatchObject({
      tasks: [{ title: 'Change the oil', intervalHours: 100, lastDoneOn: '2027-04-01', lastDoneHours: 200 }],
      meter: { hours: 300 },
    });
    const [record] = await upkeep.readServiceRecords('oil');
    expect(record).toMatchObject({
      cost: 84.5,
      notes: 'And the filter',
      attachments: [{ name: RECEIPT.name }],
    });
    const receipt = await service('maintenance/receipts').addressOf(record.attachments[0]);
    expect(readFileSync(fileURLToPath(receipt), 'utf8')).toBe(RECEIPT.content);

    const { passages } = await logbook.readLogbook();
    expect(passages).toMatchObject([
      { destinationPort: 'Gijón', status: 'open' },
      { destinationPort: 'Houat', status: 'closed', crew: [{ role: 'Mate' }, { name: 'A guest' }] },
    ]);
    expect(await logbook.readEntries(passages[1].id)).toMatchObject([
      { kind: 'mob', lat: expect.closeTo(47.5) },
      { kind: 'note', note: 'Dolphins 🐬, "close" aboard' },
      { kind: 'position', cogDeg: 180, sogKn: expect.closeTo(7.78), pressureHpa: 1015 },
    ]);
    expect(await service('db/mob').readOpenIncidents()).toEqual([]);

    const saved = await tracks.readSavedTracks();
    expect(saved).toMatchObject([{ name: 'Into Houat', distanceNm: expect.closeTo(500 / 1852) }]);
    expect(await service('db/points').readPoints(saved[0].id)).toHaveLength(26);
    expect(rowsOf('deletedTracks')).toEqual([]);

    const [past] = await service('db/anchor').readPastSessions();
    const stay = await service('anchor/trail').readStay(past.id);
    expect(stay.session).toMatchObject({ note: 'Weed over sand', rodeM: 50, sector: { fromDeg: 150 } });
    expect(stay.events.map(({ kind }) => kind)).toEqual(['drag', 'adjust']);
    expect(stay.trail.lastT).toBe(past.endedAt);

    const { addresses, areas } = service('charts/library').library.getState();
    expect(addresses).toEqual({ seamarks: SEAMARKS });
    expect(areas).toMatchObject([{ name: 'Quiberon Bay', state: 'ready', fault: null }]);
    const { layerFolder, storedTile } = service('charts/tileFiles');
    expect(await storedTile(layerFolder(areas[0].id, 'seamarks'), { z: 0, x: 0, y: 0 })).toMatch(/\.png$/);
    const viewed = await service('charts/viewedTiles').viewedTile(SEAMARKS.url, { z: 2, x: 1, y: 1 });
    expect(viewed).toMatch(/\.png$/);

    const [{ id: portId }] = await service('db/tides').readPortListings();
    expect((await service('db/tides').readPort(portId)).constituents).toContainEqual(
      expect.objectContaining({ name: 'M2' }),
    );
    expect(service('settings').settings.getState().favouritePortId).toBe(BREST);
  });

  test('the app opens on it, and the watch, the track and the timer go on', async () => {
    installFixture(release);
    await launch();
    await nextFix({ metres: 20 });
    for (const text of ['Étoile d’Arz', 'Holding', '66 ft of 129 ft', '2 overdue', 'Storm warning', /Brest/])
      expect(screen.getAllByText(text)).not.toEqual([]);

    for (const metres of [28, 36, 44, 52]) await nextFix({ metres });
    expect(loopsPlaying()).toEqual(['bell']);
    const { track } = service('tracks/recorder').recorder.getState().recording;
    expect(track.distanceNm).toBeCloseTo(32 / 1852, 3);

    await tap('End the watch');
    await tap('Raise anchor');
    // The timer had run for a minute, and five fixes have come since.
    await wait(20 * 60 - 86);
    expect(loopsPlaying()).toEqual([]);
    await wait(1);
    expect(loopsPlaying()).toEqual(['klaxon']);
  });
});
