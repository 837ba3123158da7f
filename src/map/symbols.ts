import type { Marker, Stroke } from './scene';

/** Symbols are drawn in a square of this side, with their position in its middle. */
export const SYMBOL_DP = 48;
/** The side of the grid's squares: a quarter of a tile, so that stored tiles end on a line. */
export const SQUARE_DP = 64;
/** The inks that have images for Google's map. */
export const MARKER_INKS = ['text', 'quiet', 'accent', 'good', 'caution', 'danger'] as const;
export const HOLLOW_RADIUS_DP = 3.5;

/** A path in the marker's ink, or in the chart's background if `cutOut`. It is filled unless it has a width. */
type Part = { path: string; widthDp?: number; cutOut?: boolean };

export const discPath = (radius: number, x = 0, y = 0) =>
  `M${x - radius} ${y}a${radius} ${radius} 0 1 0 ${2 * radius} 0a${radius} ${radius} 0 1 0 ${-2 * radius} 0Z`;

/** An edge of background keeps a symbol apart from the trail under it, even when both are red. */
const edged = (part: Part): Part[] => [
  { path: part.path, widthDp: (part.widthDp ?? 0) + 4, cutOut: true },
  part,
];

const ANCHOR = `${discPath(2.4, 0, -9)}M0 -6.6V10.5M-4.5 -3H4.5M-9 2.5Q-7.5 10 0 10.5Q7.5 10 9 2.5M-10.2 5.6L-9 2.5L-6.2 4.2M10.2 5.6L9 2.5L6.2 4.2`;
const HULL = 'M0 -14C4.6 -9 6.5 -3 6.5 2C6.5 5.5 6 8.5 5 11H-5C-6 8.5 -6.5 5.5 -6.5 2C-6.5 -3 -4.6 -9 0 -14Z';

export const SYMBOLS = {
  anchor: edged({ path: ANCHOR, widthDp: 2.4 }),
  boat: [...edged({ path: HULL }), { path: discPath(2.2), cutOut: true }],
  dot: [...edged({ path: discPath(9) }), { path: discPath(5.5), widthDp: 2, cutOut: true }],
  hollow: [{ path: discPath(HOLLOW_RADIUS_DP), widthDp: 1.25 }],
  cross: edged({ path: 'M-8 -8L8 8M8 -8L-8 8', widthDp: 3.5 }),
  handle: [
    ...edged({ path: discPath(11) }),
    { path: 'M-4 -3.5H4M-4 0H4M-4 3.5H4', widthDp: 1.5, cutOut: true },
  ],
} satisfies Record<string, Part[]>;
export type SymbolName = keyof typeof SYMBOLS;

export const symbolOf = ({ symbol, headingDeg }: Marker): SymbolName =>
  symbol === 'boat' && headingDeg == null ? 'dot' : symbol;

/** The SVG attributes of each path of a symbol, bottom first. */
export const pathsOf = (name: SymbolName, ink: string, background: string) =>
  SYMBOLS[name].map(({ path, widthDp, cutOut }: Part) => {
    const colour = cutOut ? background : ink;
    return widthDp
      ? { d: path, fill: 'none', stroke: colour, strokeWidth: widthDp }
      : { d: path, fill: colour };
  });

export const widthOf = ({ widthDp = 2 }: Stroke) => widthDp;
export const dashesOf = (stroke: Stroke) =>
  stroke.dashed ? [2 * widthOf(stroke) + 2, 2 * widthOf(stroke) + 3] : undefined;
