import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { fire, screen, settle, tap } from '../support/app';
import { phoneFolder } from '../support/phone';

export const library = () => require('../../src/services/charts/library').library.getState();
export const sourceOf = (layer) =>
  require('../../src/services/charts/layerSources').layerSources.getState()[layer]?.source;

export async function openPage(name) {
  await tap('More', 'tab');
  await tap(new RegExp(`^${name}`));
}

export const layOutChart = () =>
  fire(screen.getAllByTestId('chart').at(-1), 'layout', {
    nativeEvent: { layout: { width: 360, height: 400 } },
  });

/** Every file under `charts/`. */
export function storedFiles() {
  const folder = join(phoneFolder(), 'documents/charts');
  const entries = existsSync(folder) ? readdirSync(folder, { recursive: true, withFileTypes: true }) : [];
  return entries.filter((entry) => entry.isFile()).map((entry) => entry.name);
}

/** What the plot would draw for a tile: `{ z, bytes }` of it or of a parent, 'blank', or null for the grid. */
export async function drawnAt(layer, tile) {
  let picture;
  const { findPicture } = require('../../src/map/cells');
  await settle(() => void findPicture(sourceOf(layer), tile).then((found) => (picture = found)), 10);
  return (
    picture &&
    (picture.url ? { z: picture.tile.z, bytes: readFileSync(fileURLToPath(picture.url)) } : 'blank')
  );
}
