/** Bottom first. */
export const LAYERS = ['satellite', 'bathymetry', 'seamarks'] as const;
export type Layer = (typeof LAYERS)[number];

export type TileAddress = { url: string; credit: string };
