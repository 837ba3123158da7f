export type TileId = { z: number; x: number; y: number };

/** Where a layer's raster tiles come from. */
export type TileSource = {
  /** An address or file path to draw; '' for a tile known to be blank; null for one that is not to be had. */
  urlFor: (z: number, x: number, y: number) => string | null | Promise<string | null>;
  /** `{z}/{x}/{y}` templates for Google's renderer, which cannot call `urlFor`. */
  templates: readonly { url: string; minZoom: number; maxZoom: number }[];
  minZoom: number;
  maxZoom: number;
};
