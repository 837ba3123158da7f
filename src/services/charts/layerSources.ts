import isEqual from 'lodash/isEqual';
import throttle from 'lodash/throttle';
import uniq from 'lodash/uniq';
import { createStore } from 'zustand/vanilla';
import { DEEPEST_ZOOM, hostOf, plainTemplate } from '../../lib/tiles/address';
import { overlaps, type AreaPart, type ChartArea } from '../../lib/tiles/area';
import { LAYERS, type Layer, type TileAddress } from '../../lib/tiles/layers';
import type { TileId, TileSource } from '../../lib/tiles/tileSource';
import { SECOND_MS } from '../../lib/units/time';
import { files } from '../device/files';
import { addressOf, library, type Library } from './library';
import { layerFolder, pathIn, storedTile } from './tileFiles';
import { liveTile, viewedTile } from './viewedTiles';

/** A tile that was only looked at is enlarged this far; past that, "Not downloaded" says more than its blur. */
const VIEWED_ENLARGEMENT_ZOOMS = 3;
const PLACEHOLDERS = { z: '{z}', x: '{x}', y: '{y}' };

type Held = Pick<ChartArea, 'spans' | 'state'> &
  Pick<AreaPart, 'url' | 'credit'> & { folder: string; maxZoom: number };
type Holdings = { address: TileAddress | undefined; held: Held[] };
type LayerSource = { id: Layer; source: TileSource; credit: string; photo: boolean };

/** Only the layers that have an address or stored tiles. Each keeps its identity until its tiles change. */
export const layerSources = createStore<Partial<Record<Layer, LayerSource>>>(() => ({}));

const holdingsOf = ({ addresses, areas }: Library, layer: Layer): Holdings => ({
  address: addressOf(addresses, layer),
  held: areas.flatMap(({ id, state, spans, parts }) =>
    parts
      .filter((part) => part.layer === layer && part.pictures > 0 && state !== 'importing')
      .map(({ url, credit, deepestZoom }) => ({
        folder: layerFolder(id, layer),
        state,
        spans,
        url,
        credit,
        maxZoom: deepestZoom,
      })),
  ),
});

function mayHold({ spans, maxZoom }: Held, tile: TileId, wanted: TileId) {
  // Past its deepest picture, a server's 404 meant "no such zoom", not "nothing here".
  if (tile.z > maxZoom || !spans.some((span) => span.z === tile.z && overlaps(span, tile))) return false;
  // A shallow tile reaches far beyond the area, where it must not stand in for a chart.
  const nearest = spans.findLast((span) => span.z <= wanted.z);
  return !!nearest && overlaps(nearest, wanted);
}

function templatesOf({ address, held }: Holdings) {
  const stored = [...held].reverse().flatMap(({ folder, spans, maxZoom }) => {
    const uri = files.folderUri(folder);
    return uri ? { url: pathIn(uri, PLACEHOLDERS), minZoom: spans[0]?.z ?? 0, maxZoom } : [];
  });
  return address ? [{ ...plainTemplate(address.url), minZoom: 0, maxZoom: DEEPEST_ZOOM }, ...stored] : stored;
}

function sourceOf(layer: Layer, holdings: Holdings): LayerSource | undefined {
  const { address, held } = holdings;
  if (!address && !held.length) return undefined;

  async function find(tile: TileId, wanted: TileId) {
    let blank = false;
    for (const area of held.filter((each) => mayHold(each, tile, wanted))) {
      const uri = await storedTile(area.folder, tile);
      if (uri) return uri;
      blank ||= uri === '';
    }
    if (blank) return '';
    if (!address || tile.z > DEEPEST_ZOOM) return null;
    const enlargement = Math.min(wanted.z, DEEPEST_ZOOM) - tile.z;
    if (enlargement > VIEWED_ENLARGEMENT_ZOOMS) return null;
    const uri = await (enlargement ? viewedTile(address.url, tile) : liveTile(address.url, tile, redrawSoon));
    // The server's zooms may end here, so what is stored from further out comes before its blank.
    return uri === '' && held.some(({ spans }) => spans.slice(-1).some((span) => overlaps(span, tile)))
      ? null
      : uri;
  }

  const credits = [...(address ? [address] : []), ...held].map(({ url, credit }) => credit || hostOf(url));
  return {
    id: layer,
    photo: layer === 'satellite',
    credit: uniq(credits.filter(Boolean)).join(' · '),
    source: {
      urlFor: (z, x, y, wanted = { z, x, y }) => find({ z, x, y }, wanted).catch(() => null),
      templates: templatesOf(holdings),
      minZoom: 0,
      maxZoom: Math.max(address ? DEEPEST_ZOOM : 0, ...held.map(({ maxZoom }) => maxZoom)),
    },
  };
}

const renew = (layer: Layer) =>
  layerSources.setState({ [layer]: sourceOf(layer, holdingsOf(library.getState(), layer)) });

/** Has the chart ask again for what the servers had not given it. */
export function redrawLiveLayers() {
  LAYERS.filter((layer) => addressOf(library.getState().addresses, layer)).forEach(renew);
}

// Slower than `liveTile` answers, or the chart would never hear the answers.
const redrawSoon = throttle(redrawLiveLayers, 4 * SECOND_MS);

library.subscribe((now, before) =>
  LAYERS.filter(
    (layer) => now.loaded !== before.loaded || !isEqual(holdingsOf(now, layer), holdingsOf(before, layer)),
  ).forEach(renew),
);
