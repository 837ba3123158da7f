import { rmSync } from 'node:fs';
import { join } from 'node:path';
import { planArea } from '../../src/lib/tiles/area';
import { tileAt } from '../../src/lib/tiles/mercator';
import { ANCHORAGE, giveFix, launch, screen, settle, tap, type, wait } from '../support/app';
import { ERROR_PAGE, JPEG, pictureFor, tileIn } from '../support/charts/tiles';
import { phone, phoneFolder } from '../support/phone';
import { drawnAt, layOutChart, library, openPage, sourceOf, storedFiles } from './support';

const SOURCE = { layer: 'seamarks', url: 'https://{s}.tiles.example/{z}/{x}/{y}.png', credit: 'Survey' };
const PLAN = planArea({ north: 47.52, south: 47.48, west: -2.93, east: -2.87 }, 14, [SOURCE]);

/** Stands in for the network. `answer(tile, nth)` gives `{ status, headers, body }`, or throws for no connection. */
let server;
beforeEach(() => {
  server = { asked: [], open: 0, mostOpen: 0, answer: () => {} };
  globalThis.fetch = async (url, request) => {
    const nth = server.asked.push({ url, at: Date.now(), ...request });
    server.mostOpen = Math.max(server.mostOpen, (server.open += 1));
    await new Promise((done) => setTimeout(done, 5));
    server.open -= 1;
    const { status = 200, headers, body = pictureFor(tileIn(url)) } = server.answer(tileIn(url), nth) ?? {};
    return { status, headers: new Headers(headers), arrayBuffer: async () => body };
  };
});
function offline() {
  throw new TypeError('Network request failed');
}

async function download(answer, name = 'Quiberon') {
  if (!globalThis.runningApp.library) {
    await launch();
    await openPage('Chart areas');
  }
  server.asked = [];
  server.answer = answer;
  await settle(() => require('../../src/services/charts/download').downloadArea(name, PLAN), 1000);
}
const state = () => library().areas[0]?.state;

test('a download is polite, and its area is drawn with the grid beyond it', async () => {
  const empty = tileAt({ lat: 47.5, lon: -2.88 }, 13);
  await download((tile) =>
    tile.z === 14 || (tile.z === 13 && tile.x === empty.x) ? { status: 404 } : undefined,
  );
  expect(screen.getByText('Stored')).toBeTruthy();
  expect([server.asked.length, server.mostOpen]).toEqual([PLAN.tileCount, 2]);
  expect(server.asked[0]).toMatchObject({
    headers: { 'User-Agent': 'BoatCaptainAssistant/1.0.0' },
    credentials: 'omit',
  });

  expect(await drawnAt('seamarks', tileAt(ANCHORAGE, 12))).toEqual({
    z: 12,
    bytes: pictureFor(tileAt(ANCHORAGE, 12)),
  });
  expect(await drawnAt('seamarks', empty)).toBe('blank');
  // The server has no zoom 14, which is not the same as empty water.
  expect((await drawnAt('seamarks', tileAt({ lat: 47.5, lon: -2.92 }, 17))).z).toBe(13);
  expect(await drawnAt('seamarks', tileAt({ lat: 47.5, lon: -3.1 }, 14))).toBeNull();
});

test('a 429 pauses the whole job for as long as it asks, through a restart', async () => {
  await download((_, nth) => (nth === 7 ? { status: 429, headers: { 'Retry-After': '20' } } : undefined));
  expect(screen.getByText(/asked for a pause \(error 429\)/)).toBeTruthy();
  expect(server.asked).toHaveLength(8);
  await launch();
  await wait(17);
  expect(server.asked).toHaveLength(8);
  await wait(5);
  expect([state(), storedFiles().length]).toEqual(['ready', PLAN.tileCount]);
});

test('a download goes on by itself after a lost connection, from where it was', async () => {
  await download((_, nth) => nth > 20 && offline());
  expect(screen.getByText(`20 of ${PLAN.tileCount} tiles`)).toBeTruthy();
  expect(screen.getByText(/cannot be reached/)).toBeTruthy();
  server.asked = [];
  server.answer = () => {};
  await wait(5);
  expect([state(), server.asked.length]).toEqual(['ready', PLAN.tileCount - 20]);
});

test('an error page or a refusal is named, and no part of it is stored', async () => {
  for (const [answer, cause] of [
    [{ body: ERROR_PAGE }, /sent a web page/],
    [{ status: 403, body: ERROR_PAGE }, /refused \(error 403\)/],
  ]) {
    await download(() => answer);
    expect(screen.getByText(cause)).toBeTruthy();
    expect([library().areas, storedFiles(), server.asked.length]).toEqual([[], [], 2]);
  }
  await download((_, nth) => (nth > 20 ? { body: ERROR_PAGE } : undefined));
  expect(screen.getByText('Incomplete')).toBeTruthy();
  expect(storedFiles()).toHaveLength(20);
  server.answer = () => {};
  await tap('Resume');
  await wait(1);
  expect(state()).toBe('ready');
});

test('an area that is all empty, or all one picture, is doubted', async () => {
  await download(() => ({ status: 204 }));
  expect(screen.getByText(/every tile was empty/)).toBeTruthy();
  expect(sourceOf('seamarks')).toBeUndefined();
  await download(() => ({ body: JPEG }));
  expect(screen.getByText(/every tile is the same picture/)).toBeTruthy();
});

test('a download stops before it fills the phone, and cancelling one removes it', async () => {
  await download((_, nth) => void (nth === 5 && (phone.freeBytes = 90e6)));
  expect(screen.getByText(/nearly full/)).toBeTruthy();
  delete phone.freeBytes;
  server.answer = offline;
  await tap('Resume');
  await tap('Cancel');
  await tap('Cancel and delete');
  await wait(1);
  server.asked = [];
  await wait(10);
  expect([library().areas, storedFiles(), server.asked]).toEqual([[], [], []]);
});

test('an area restored from a backup, which has no tiles, does not pass for stored', async () => {
  await download(() => {});
  rmSync(join(phoneFolder(), 'documents/charts'), { recursive: true });
  await launch();
  expect(library().areas).toMatchObject([{ state: 'stopped', doneCount: 0, fault: { kind: 'lost' } }]);
});

test('an address is previewed before it is saved, and tiles that were looked at are not fetched twice', async () => {
  await launch();
  await giveFix();
  await tap('Chart', 'tab');
  await tap('Layers');
  expect(screen.getByText(/^To see seamarks, add a tile address/)).toBeTruthy();
  await tap('Chart sources');
  await tap(/^Seamarks/);
  await type('Tile address', 'https://tiles.example/{TileMatrix}/{x}/{y}.png');
  await tap('Preview');
  expect(screen.getByText(/\{TileMatrix\} is not supported/)).toBeTruthy();

  await type('Tile address', SOURCE.url);
  server.answer = () => ({ body: ERROR_PAGE });
  await tap('Preview');
  await wait(1);
  expect(screen.getByText(/sent a web page/)).toBeTruthy();
  server.answer = () => {};
  await tap('Preview');
  await wait(1);
  expect(sourceOf('seamarks')).toBeUndefined();
  await tap('Save');

  await launch();
  server.asked = [];
  const tile = tileAt(ANCHORAGE, 14);
  expect((await drawnAt('seamarks', tile)).bytes).toEqual(pictureFor(tile));
  expect((await drawnAt('seamarks', tile)).bytes).toEqual(pictureFor(tile));
  expect(server.asked).toHaveLength(1);

  await openPage('Chart areas');
  await tap('Download chart area');
  await layOutChart();
  expect(screen.getByText(/limit of 250,000 tiles/)).toBeTruthy();
  expect(screen.getByRole('button', { name: 'Download', disabled: true })).toBeTruthy();
});
