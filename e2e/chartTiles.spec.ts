import { PNG } from 'pngjs';
import initSqlJs from 'sql.js';
import { mbtilesOf } from '../__tests__/support/charts/tiles';
import { fromWorld, tileAt } from '../src/lib/tiles/mercator';
import { dropAnchor } from './support/anchoring';
import { ANCHORAGE, expect } from './support/app';
import { openModule } from './support/cruise';
import { fingersOn, onChart, placeOf, shifted } from './support/gestures';
import { pickFile, test } from './support/tileServer';

const TILE = tileAt(ANCHORAGE, 17);
/** The corner of the land, in the tile's pixels. */
const CAPE_PX = { x: 100, y: 140 };
const CAPE = fromWorld({
  x: (TILE.x + CAPE_PX.x / 256) / 2 ** TILE.z,
  y: (TILE.y + CAPE_PX.y / 256) / 2 ** TILE.z,
});

/** White paper, with green land to the north-west of the cape. */
function capePicture() {
  const png = new PNG({ width: 256, height: 256 });
  png.data.fill(255);
  for (let y = 0; y < CAPE_PX.y; y++)
    png.data.fill(Buffer.from([0, 80, 0, 255]), 1024 * y, 1024 * y + 4 * CAPE_PX.x);
  return PNG.sync.write(png);
}

async function pixelsOf(page) {
  const { data, width } = PNG.sync.read(await page.screenshot());
  return { data, redAt: ({ x, y }) => data[4 * (Math.round(y) * width + Math.round(x))] };
}

test('a stored tile is enlarged in its true place under the watch, and at night is red on black', async ({
  app,
  page,
}) => {
  await app.moveTo({ from: CAPE });
  await app.open({ settings: { disclaimerSeen: true } });
  await openModule(app, 'Chart areas');
  await pickFile(
    app,
    page,
    'cape.mbtiles',
    Buffer.from(mbtilesOf(await initSqlJs(), [{ ...TILE, data: capePicture() }])),
  );
  await app.tap('Import');
  await app.sees(/^Stored$/);
  await dropAnchor({ ...app, nextFix: () => app.nextFix({ from: CAPE, metres: 20, bearing: 135 }) });

  /** Whether the red channel is high just inside the land's east and south coasts, and just outside them. */
  async function coasts() {
    const cape = await placeOf(page, 'marker-anchor');
    const { redAt } = await pixelsOf(page);
    return [
      [-3, -52],
      [-52, -3],
      [3, -52],
      [-52, 3],
    ].map(([x, y]) => redAt(shifted(cape, x, y)) > 90);
  }
  await expect.poll(coasts).toEqual([false, false, true, true]);

  await page.getByRole('button', { name: /night/i }).last().click();
  await expect.poll(coasts).toEqual([true, true, false, false]);

  // Far enough out to see the grid beyond the tile.
  await (await fingersOn(page)).pinch(await placeOf(page, 'chart'), 210, 55);
  await app.sees('Not downloaded');
  await expect(onChart(page, `tile-seamarks-17/${TILE.x}/${TILE.y}`)).toBeVisible();
  const { data } = await pixelsOf(page);
  expect(data.some((level, i) => level > 0 && (i % 4 === 1 || i % 4 === 2))).toBe(false);
});
