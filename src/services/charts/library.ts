import orderBy from 'lodash/orderBy';
import { createStore } from 'zustand/vanilla';
import { addressFault, tidyAddress } from '../../lib/tiles/address';
import type { ChartArea } from '../../lib/tiles/area';
import type { ChartFault } from '../../lib/tiles/fault';
import type { Layer, TileAddress } from '../../lib/tiles/layers';
import { eraseArea, writeAddress, writeArea, type Addresses } from '../db/charts';
import { changeSettings, settings } from '../settings';
import { areaFolder, removeGently } from './tileFiles';

export type Library = {
  loaded: boolean;
  /** Those that the skipper typed. */
  addresses: Addresses;
  /** Newest first. */
  areas: readonly ChartArea[];
  /** The last download or import that failed and left nothing. */
  failure: { name: string; fault: ChartFault } | null;
};

export const library = createStore<Library>(() => ({
  loaded: false,
  addresses: {},
  areas: [],
  failure: null,
}));

function built(typed = '', credit = ''): TileAddress | undefined {
  const url = tidyAddress(typed);
  return addressFault(url) ? undefined : { url, credit };
}

// Each is spelt out in full, since the bundler replaces them as text.
const BUILT_ADDRESSES: Addresses = {
  seamarks: built(process.env.EXPO_PUBLIC_SEAMARK_TILES, process.env.EXPO_PUBLIC_SEAMARK_TILES_CREDIT),
  bathymetry: built(
    process.env.EXPO_PUBLIC_BATHYMETRY_TILES,
    process.env.EXPO_PUBLIC_BATHYMETRY_TILES_CREDIT,
  ),
  satellite: built(process.env.EXPO_PUBLIC_IMAGERY_TILES, process.env.EXPO_PUBLIC_IMAGERY_TILES_CREDIT),
};

export const addressOf = (addresses: Addresses, layer: Layer) => addresses[layer] ?? BUILT_ADDRESSES[layer];

/** So that a source that has just been added is seen. */
export const switchOn = (layer: Layer) =>
  changeSettings({ layers: { ...settings.getState().layers, [layer]: true } });

/** With none, the layer goes back to the build's address, if it has one. */
export async function setAddress(layer: Layer, address: TileAddress | undefined) {
  await writeAddress(layer, address);
  library.setState(({ addresses }) => ({ addresses: { ...addresses, [layer]: address } }));
  if (address) await switchOn(layer);
}

const without = (id: string) => library.getState().areas.filter((area) => area.id !== id);

export const listArea = (area: ChartArea) =>
  library.setState({ areas: orderBy([area, ...without(area.id)], ['createdAt', 'id'], 'desc') });

export async function saveArea(area: ChartArea) {
  await writeArea(area);
  listArea(area);
}

/** Its job must have ended. A folder that a restart leaves behind is swept at the next launch. */
export async function dropArea(id: string) {
  await eraseArea(id);
  library.setState({ areas: without(id) });
  removeGently(areaFolder(id)).catch(() => {});
}

export const reportFailure = (failure: Library['failure']) => library.setState({ failure });
