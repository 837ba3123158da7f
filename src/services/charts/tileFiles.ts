import type { Layer } from '../../lib/tiles/layers';
import type { TileId } from '../../lib/tiles/tileSource';
import { files } from '../device/files';

export const AREAS_FOLDER = 'charts/areas';

export const areaFolder = (areaId: string) => `${AREAS_FOLDER}/${areaId}`;
export const layerFolder = (areaId: string, layer: Layer) => `${areaFolder(areaId)}/${layer}`;

/** Every format is named .png: a template has one ending, and decoders go by the bytes. */
export const pathIn = (folder: string, { z, x, y }: Record<keyof TileId, number | string>) =>
  `${folder}/${z}/${x}/${y}.png`;

/** An empty tile leaves a mark beside where its picture would be, where Google's renderer will not try to draw it. */
const markOf = (path: string) => `${path}.empty`;

export const storeTile = (folder: string, tile: TileId, picture: Uint8Array | null) =>
  picture
    ? files.write(pathIn(folder, tile), picture)
    : files.write(markOf(pathIn(folder, tile)), new Uint8Array(1));

/** As `TileSource.urlFor` answers. */
export async function storedTile(folder: string, tile: TileId) {
  const path = pathIn(folder, tile);
  return (await files.uriOf(path)) ?? ((await files.uriOf(markOf(path))) && '');
}

/** Lets fixes, alarms and taps through. */
const breathe = () => new Promise((resolve) => setTimeout(resolve));

/** A phone deletes on the JavaScript thread, so an area goes one column of tiles at a time. */
export async function removeGently(folder: string, levelsToColumns = 3) {
  if (levelsToColumns > 0)
    for (const name of await files.foldersIn(folder))
      await removeGently(`${folder}/${name}`, levelsToColumns - 1);
  await files.remove(folder);
  await breathe();
}
