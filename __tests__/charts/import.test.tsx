import { gzipSync } from 'node:zlib';
import { launch, screen, tap, wait } from '../support/app';
import { block, ERROR_PAGE, JPEG, mbtilesOf, pictureFor, WEBP } from '../support/charts/tiles';
import { willPick } from '../support/native/expo-document-picker';
import { phone } from '../support/phone';
import { drawnAt, library, openPage, sourceOf, storedFiles } from './support';

jest.mock('expo-sqlite', () =>
  require('../support/charts/sqliteFiles').withFiles(jest.requireActual('expo-sqlite')),
);

const fileOf = (tiles, options) => mbtilesOf(globalThis.sqlJs, tiles, options);
const HARBOUR = block(12, 2014, 1431, 2);

async function pick(bytes) {
  willPick('Harbour.mbtiles', bytes);
  await tap('Import MBTiles file');
}
async function importFile(bytes, ...choices) {
  await pick(bytes);
  for (const choice of choices) await tap(choice);
  await tap('Import');
  await wait(1);
}

beforeEach(async () => {
  await launch();
  await openPage('Chart areas');
});

test('tiles go where their rows say, whatever the metadata, formats and sizes', async () => {
  const data = [JPEG, WEBP, pictureFor(HARBOUR[2], 512), Buffer.alloc(0)];
  const metadata = {
    name: 'Morbihan',
    scheme: 'xyz',
    format: 'pbf',
    maxzoom: '18',
    attribution: '<b>Survey</b>',
  };
  await importFile(
    fileOf(
      HARBOUR.map((tile, i) => ({ ...tile, data: data[i] })),
      { metadata, view: true },
    ),
    'Bathymetry',
  );
  expect(screen.getByText('Morbihan')).toBeTruthy();
  expect(screen.getByText('12 kB · 4 tiles')).toBeTruthy();
  for (const i of [0, 1, 2]) expect((await drawnAt('bathymetry', HARBOUR[i])).bytes).toEqual(data[i]);
  expect(await drawnAt('bathymetry', HARBOUR[3])).toBe('blank');
  expect(await drawnAt('bathymetry', { z: 15, x: 2014 * 8 + 3, y: 1431 * 8 })).toEqual({
    z: 12,
    bytes: JPEG,
  });
  expect(await drawnAt('bathymetry', { z: 12, x: 2016, y: 1431 })).toBeNull();
  expect(sourceOf('bathymetry').templates).toEqual([
    {
      url: expect.stringMatching(
        /^file:.*\/documents\/charts\/areas\/\w+\/bathymetry\/\{z\}\/\{x\}\/\{y\}\.png$/,
      ),
      minZoom: 12,
      maxZoom: 12,
    },
  ]);

  await tap('Delete');
  await tap('Delete');
  await wait(1);
  expect([sourceOf('bathymetry'), storedFiles()]).toEqual([undefined, []]);
});

test('a file with rows from the north is flipped by hand, and one across 180° is wrapped', async () => {
  const fiji = block(8, 255, 140, 2);
  await pick(fileOf(fiji, { rowsFromNorth: true }));
  expect(screen.getByText(/^4 tiles.*Shown at 1\d°.*N /)).toBeTruthy();
  await tap('Flip north and south');
  expect(screen.getByText(/Shown at 1\d°.*S /)).toBeTruthy();
  await tap('Import');
  await wait(1);
  expect(screen.getByText('Harbour')).toBeTruthy();
  expect((await drawnAt('seamarks', { z: 8, x: 0, y: 140 })).bytes).toEqual(pictureFor(fiji[1]));
  expect(library().areas[0].spans).toEqual([{ z: 8, x: 255, y: 140, columns: 2, rows: 2 }]);
});

test('an unfit file is refused with its cause, and nothing of it is kept', async () => {
  const sqlFile = (source) => Buffer.from(new globalThis.sqlJs.Database().run(source).export());
  const tooMany =
    sqlFile(`CREATE TABLE tiles AS WITH RECURSIVE n(i) AS (SELECT 0 UNION ALL SELECT i + 1 FROM n LIMIT 250001)
    SELECT 18 zoom_level, i tile_column, 0 tile_row, NULL tile_data FROM n`);
  const refused = async (bytes, cause) => {
    await pick(bytes);
    expect(screen.getByText(cause)).toBeTruthy();
    expect([library().areas, storedFiles()]).toEqual([[], []]);
  };
  await refused(Buffer.concat(Array(40).fill(ERROR_PAGE)), 'This is not an MBTiles file.');
  await refused(sqlFile('CREATE TABLE waypoints (name)'), 'This is not an MBTiles file.');
  await refused(fileOf([]), 'The file holds no tiles.');
  await refused(fileOf([{ ...HARBOUR[0], data: gzipSync('layers') }]), /holds vector tiles/);
  await refused(fileOf(block(12, 0, 0, 20)).subarray(0, 12_288), /is damaged/);
  await refused(fileOf([{ z: '../..', x: 0, y: 0, data: JPEG }], { rowsFromNorth: true }), /is damaged/);
  await refused(tooMany, /limit of 250,000 tiles/);
  phone.freeBytes = 100e6 + 2000;
  await refused(fileOf(HARBOUR), /needs about 9 kB, and only 2 kB/);
});

test('an import that meets a broken tile, is cancelled or is cut off leaves nothing', async () => {
  const many = block(12, 0, 0, 12).map((tile) => ({ ...tile, data: JPEG }));
  await importFile(fileOf([...many, { z: 13, x: 0, y: 0, data: JPEG.subarray(0, 8) }]));
  expect(screen.getByText(/is damaged/)).toBeTruthy();
  expect([library().areas, storedFiles()]).toEqual([[], []]);

  const cancel = async () => {
    await tap('Cancel');
    await tap('Cancel and delete');
  };
  for (const end of [cancel, launch]) {
    await pick(fileOf(many));
    await tap('Import');
    await wait(0.05);
    expect(storedFiles().length).toBeGreaterThan(10);
    await end();
    await wait(1);
    expect([library().areas, storedFiles()]).toEqual([[], []]);
  }
  expect(library().failure).toEqual({ name: 'Harbour', fault: { kind: 'interrupted' } });
});
