export type TileId = { z: number; x: number; y: number };

/** Where a layer's raster tiles come from. */
export type TileSource = {
  /**
   * An address or file path to draw; '' for a tile known to be blank; null for one that is not to be had.
   * `wanted` is given when the tile would be enlarged, to stand in for that closer one.
   */
  urlFor: (z: number, x: number, y: number, wanted?: TileId) => string | null | Promise<string | null>;
  /** `{z}/{x}/{y}` templates for Google's renderer, which cannot call `urlFor`. */
  templates: readonly { url: string; minZoom: number; maxZoom: number; flipY?: boolean }[];
  minZoom: number;
  maxZoom: number;
};
