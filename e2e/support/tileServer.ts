import { once } from 'node:events';
import { createServer } from 'node:http';
import { pictureFor, tileIn } from '../../__tests__/support/charts/tiles';
import { test as base } from './app';

export const test = base.extend({
  /** A tile server on loopback. Set `answer(tile, response)` to misbehave: it returns true where it has. */
  async tiles({}, use) {
    const server = createServer((request, response) => {
      const tile = tileIn(request.url);
      tiles.asked.push({ ...tile, at: Date.now() });
      response.setHeader('Access-Control-Allow-Origin', '*').setHeader('Access-Control-Expose-Headers', '*');
      // So that nothing seen after the server has stopped can have come from the browser's cache.
      response.setHeader('Cache-Control', 'no-store');
      if (!tiles.answer?.(tile, response)) response.end(pictureFor(tile, 256));
    }).listen(0, '127.0.0.1');
    await once(server, 'listening');
    const tiles = {
      address: `http://127.0.0.1:${server.address().port}/{z}/{x}/{y}.png`,
      asked: [],
      stop: () => server.close().closeAllConnections(),
    };
    await use(tiles);
    tiles.stop();
  },
});

/** From Chart sources. */
export async function addAddress(app, page, layer, address) {
  await page.getByRole('button', { name: new RegExp(`^${layer}`) }).click();
  await app.type('Tile address', address);
  await app.type('Credit', 'Test Hydrographer');
  await app.tap('Preview');
}

export async function pickFile(app, page, name, buffer, button = 'Import MBTiles file') {
  const choosing = page.waitForEvent('filechooser');
  await app.tap(button);
  await (await choosing).setFiles({ name, buffer });
}
