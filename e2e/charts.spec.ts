import initSqlJs from 'sql.js';
import { block, ERROR_PAGE, mbtilesOf, pictureFor } from '../__tests__/support/charts/tiles';
import { tileAt, toWorld } from '../src/lib/tiles/mercator';
import { ANCHORAGE, expect } from './support/app';
import { openModule } from './support/cruise';
import { expectAt, onChart, placeOf } from './support/gestures';
import { addAddress, pickFile, test } from './support/tileServer';

const drawn = (page, { z, x, y }) => onChart(page, `tile-seamarks-${z}/${x}/${y}`);

const bytesDrawn = async (page, tile) =>
  Buffer.from(
    await drawn(page, tile).evaluate(async (element) => {
      const picture = await fetch(/blob:[^"&)]+/.exec(element.innerHTML)?.[0] ?? 'data:,');
      return [...new Uint8Array(await picture.arrayBuffer())];
    }),
  );

async function startDownload(app) {
  await app.tap('Download chart area');
  await app.tap('14', 'radio');
  await app.sees(/^\d+ tiles, about \d+ kB$/);
  await app.tap('Download');
  await app.tap('It is allowed: download');
}

test.use({ online: true });

test('an area downloaded from a troublesome server shows offline, with the grid beyond it', async ({
  app,
  page,
  tiles,
}) => {
  await app.open({ realClock: true });
  await openModule(app, 'Chart sources');
  await addAddress(app, page, 'Seamarks', tiles.address);
  await app.tap('Save');
  await app.tap('Back');
  await openModule(app, 'Chart areas');

  // Only a download asks for the shallow zooms.
  tiles.answer = ({ z }, response) => z < 5 && response.end(ERROR_PAGE);
  await startDownload(app);
  await app.sees(/sent a web page in place of a tile/);
  await expect(page.getByRole('progressbar')).toHaveCount(0);

  let pausedAt;
  let broken = true;
  tiles.answer = ({ z }, response) => {
    if (z === 2) return response.writeHead(404).end(ERROR_PAGE);
    if (z === 3 && !pausedAt)
      return (pausedAt = Date.now()) && response.writeHead(429, { 'Retry-After': 2 }).end();
    if (z === 8 && broken)
      return response.writeHead(200, { 'Content-Length': 999 }).write('\x89PNG', () => response.destroy());
  };
  await startDownload(app);
  await app.sees(/the connection broke/);
  expect(tiles.asked.filter(({ at }) => at > pausedAt + 1000 && at < pausedAt + 1900)).toEqual([]);

  broken = false;
  tiles.asked = [];
  await app.restart();
  await openModule(app, 'Chart areas');
  await app.sees(/^Stored$/);
  expect(Math.min(...tiles.asked.map(({ z }) => z))).toBe(8);

  tiles.stop();
  await app.restart();
  await app.tab('Chart');
  const here = tileAt(ANCHORAGE, 14);
  await expect.poll(() => bytesDrawn(page, here)).toEqual(pictureFor(here, 256));
  await app.sees('Test Hydrographer');
  await app.moveTo({ metres: 20_000, bearing: 270 });
  await app.restart();
  await app.tab('Chart');
  await app.sees('Not downloaded');
  await expect(page.locator('[data-testid^="tile-"]')).toHaveCount(0);
});

test('an imported file shows each tile in its place, on the chart and under the anchor', async ({
  app,
  page,
}) => {
  const here = tileAt(ANCHORAGE, 14);
  // Large enough to spill over the file's pages, as real tiles do.
  const padded = (tile) => Buffer.concat([pictureFor(tile, 256), Buffer.alloc(9000, tile.x)]);
  const harbour = block(14, here.x - 1, here.y - 1, 3).map((tile) => ({ ...tile, data: padded(tile) }));
  await app.open({ realClock: true });
  await openModule(app, 'Chart areas');
  await pickFile(app, page, 'notes.mbtiles', Buffer.concat(Array(40).fill(ERROR_PAGE)));
  await app.sees('This is not an MBTiles file.');
  const file = mbtilesOf(await initSqlJs(), harbour, { view: true });
  await pickFile(app, page, 'half.mbtiles', file.subarray(0, file.length / 2));
  await app.sees(/The file is damaged/);
  await pickFile(app, page, 'harbour.mbtiles', file);
  await app.tap('Import');
  await app.sees(/^Stored$/);

  await app.tab('Chart');
  await expect.poll(() => bytesDrawn(page, here)).toEqual(padded(here));
  const box = await placeOf(page, `tile-seamarks-14/${here.x}/${here.y}`);
  const boatAlong = (axis) => box[axis] + (toWorld(ANCHORAGE)[axis] * 2 ** 14 - here[axis] - 0.5) * box.width;
  await expectAt(page, 'marker-boat', { x: boatAlong('x'), y: boatAlong('y') });

  await app.tab('Anchor');
  await expect(
    page.locator('[data-testid^="tile-seamarks-"]:not([data-testid*="-14/"]):visible').first(),
  ).toBeVisible();
});

test('a saved track is shown on the chart until its chip is tapped', async ({ app, page }) => {
  await app.open();
  await app.tab('Chart');
  await app.nextFix();
  await app.tap('Record track');
  await app.sees('Stop track');
  await app.nextFix({ metres: 185.2 });
  await app.sees('Recording · 0.10 NM');
  await app.tap('Stop track');
  await app.tap('Stop and save');
  await app.tap('Tracks');
  const named = page.getByRole('button', { name: /^Track of/ });
  await named.click();
  await app.tap('Show on chart');
  await expect(page.getByTestId('line-track 0')).toHaveAttribute('d', /^M/);
  await named.click();
  await expect(page.getByTestId('line-track 0')).toHaveCount(0);
});
