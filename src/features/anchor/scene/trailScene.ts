import { anchorOf, swingRadiusM } from '../../../lib/anchor/ground';
import type { AnchorSession } from '../../../lib/anchor/session';
import { BANDS, type Trail } from '../../../lib/trail/trail';
import type { Line, Marker, Scene } from '../../../map/scene';
import { perBand } from './perBand';

/** How many of the trail's bands are shown, less one: 10 min, 1 h, 6 h, all. */
export type TrailWindow = 0 | 1 | 2 | 3;
export const WHOLE_TRAIL = 3;

export const bandsIn = (trail: Trail, window: TrailWindow) => trail.bands.slice(0, window + 1);

/** Age shows by width and brightness alone, so that it reads in red on black. */
const AGE_STROKES = [
  { widthDp: 3.5, opacity: 1 },
  { widthDp: 2, opacity: 0.65 },
  { widthDp: 1.5, opacity: 0.45 },
  { widthDp: 1, opacity: 0.35 },
];

const liveLines = perBand((runs, age): Line[] =>
  runs.map((points, i) => ({ id: `trail-${age}-${i}`, points, ink: 'accent', ...AGE_STROKES[age] })),
);

export function trailScene(trail: Trail, window: TrailWindow): Scene {
  const weak = trail.weak.filter((fix) => trail.lastT - fix.t <= BANDS[window].ageMs);
  return {
    lines: liveLines(bandsIn(trail, window)).flat(),
    markers: weak.map((at): Marker => ({
      id: `weak-${at.t}`,
      at,
      symbol: 'hollow',
      ink: 'quiet',
      opacity: 0.45,
    })),
  };
}

const GREY = { ink: 'quiet', opacity: 0.4 } as const;
const greyLines = perBand((runs, age): Line[] =>
  runs.map((points, i) => ({ id: `old-${age}-${i}`, points, widthDp: 1, ...GREY })),
);

/** The stay that "Re-anchor" left. */
export function previousScene(previous: { session: AnchorSession; trail: Trail } | null): Scene {
  if (!previous) return {};
  const at = anchorOf(previous.session);
  return {
    lines: greyLines(previous.trail.bands).flat(),
    circles: [
      {
        id: 'old-radius',
        centre: at,
        radiusM: swingRadiusM(previous.session),
        dashed: true,
        widthDp: 1,
        ...GREY,
      },
    ],
    markers: [{ id: 'old-anchor', at, symbol: 'anchor', ...GREY }],
  };
}
