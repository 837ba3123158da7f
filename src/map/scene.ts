import type { LatLon } from '../lib/geo/sphere';
import type { Bounds } from '../lib/tiles/mercator';
import type { TileId, TileSource } from '../lib/tiles/tileSource';
import type { Palette } from '../theme/palettes';

/** Web Mercator zoom with 256 dp tiles; north is always up. */
export type Camera = LatLon & { zoom: number };
export type { Bounds };

export type Stroke = { ink: keyof Palette; widthDp?: number; opacity?: number; dashed?: boolean };

export type Line = Stroke & { id: string; points: readonly LatLon[] };
/** `label` is written on the rim. */
export type Circle = Stroke & {
  id: string;
  centre: LatLon;
  radiusM: number;
  fillOpacity?: number;
  label?: string;
};
/** Part of a ring, clockwise between two true bearings. */
export type Wedge = Stroke & {
  id: string;
  centre: LatLon;
  fromDeg: number;
  toDeg: number;
  fromM: number;
  toM: number;
  fillOpacity?: number;
};
export type Marker = {
  id: string;
  at: LatLon;
  /** A `boat` with no heading is drawn as a dot; `hollow` is a small ring, `handle` a grip. */
  symbol: 'anchor' | 'boat' | 'hollow' | 'cross' | 'handle';
  ink: keyof Palette;
  opacity?: number;
  headingDeg?: number | null;
  draggable?: boolean;
  /** Read out by screen readers. */
  name?: string;
};

/** At night paper turns black and ink red; a `photo` keeps its darks dark. A new `source` is asked afresh. */
export type TileLayer = { id: string; source: TileSource; credit: string; photo?: boolean };
/** SVG paths in a tile's own 256 × 256 square, bottom first. */
type OverviewShape = { fill: 'land' | 'shelf' | 'slope' | 'deep'; path: string };
export type Overview = { maxZoom: number; credit: string; shapesFor: (tile: TileId) => OverviewShape[] };

/** What is on the chart, bottom first. Both renderers draw it; unchanged items should keep their identity. */
export type Scene = {
  overview?: Overview;
  /** Google's imagery as the base, where that renderer is in use. */
  satellite?: boolean;
  tiles?: readonly TileLayer[];
  /** Labelled range rings, spaced to suit the zoom. Our own plot only. */
  rings?: { centre: LatLon };
  wedges?: readonly Wedge[];
  circles?: readonly Circle[];
  lines?: readonly Line[];
  markers?: readonly Marker[];
};

/** What the view shows until the skipper moves it, and again after "Refit" or a change of `key`. */
export type Framing =
  | { key: string; points: readonly LatLon[]; paddingM?: number }
  | { key: string; follow: LatLon; zoom: number };

export type ChartEvents = {
  /** After the view has come to rest. */
  onRegionChange?: (camera: Camera, bounds: Bounds) => void;
  onMarkerDragEnd?: (id: string, at: LatLon) => void;
  onLongPress?: (at: LatLon) => void;
};
