import * as z from 'zod/mini';
import type { Report } from '../fix/fix';
import { SECOND_MS } from '../units/time';
import { groundOf, rodeReachesBottom, type Ground } from './ground';
import { beginWatch, lostAt, stepWatch, type Alert, type WatchOptions } from './watch';

const positive = z.number().check(z.positive());
const notNegative = z.number().check(z.nonnegative());
const within = (most: number) => z.number().check(z.gte(-most), z.lte(most));
const unknowable = z.pipe(
  z.nullish(z.number()),
  z.transform((value) => value ?? null),
);

const setupShape = {
  anchorLat: within(90),
  anchorLon: within(180),
  rodeM: positive,
  depthM: positive,
  bowHeightM: notNegative,
  lengthM: positive,
  marginM: notNegative,
  sector: z.nullish(z.object({ fromDeg: z.number(), toDeg: z.number(), fromM: notNegative })),
};

/** A night at anchor, as the app shares it and `npm run replay` reads it. `t` is in seconds since it began. */
export const nightSchema = z.object({
  setup: z.object(setupShape).check(z.refine(rodeReachesBottom, 'Rode too short for depth')),
  // An impossible position is not a bad file: receivers report them, and the watch passes over them.
  fixes: z.array(
    z.object({
      t: z.number(),
      lat: z.number(),
      lon: z.number(),
      accuracyM: unknowable,
      sogKn: unknowable,
      cogDeg: unknowable,
    }),
  ),
});
export type Night = z.infer<typeof nightSchema>;

export const nightOf = (ground: Ground, fixes: readonly Report[], startT: number): Night => ({
  setup: { ...groundOf(ground), sector: ground.sector ?? undefined },
  fixes: fixes.map(({ t, lat, lon, accuracyM, sogKn, cogDeg }) => ({
    t: (t - startT) / SECOND_MS,
    lat,
    lon,
    accuracyM,
    sogKn,
    cogDeg,
  })),
});

/** What the watch would have said that night, with `t` in the night's own seconds. */
export function replayNight({ setup, fixes }: Night, options: WatchOptions) {
  const alerts: (Alert | { t: number; kind: 'gps-lost' })[] = [];
  let watch = beginWatch(0);
  let lastLostT: number | null = null;
  for (const fix of fixes) {
    const t = Math.round(fix.t * SECOND_MS);
    // In the app a timer rings this, so here it comes due between two fixes.
    if (t > lostAt(watch) && lostAt(watch) !== lastLostT) {
      lastLostT = lostAt(watch);
      alerts.push({ t: lastLostT, kind: 'gps-lost' });
    }
    const step = stepWatch(setup, watch, { ...fix, t }, options);
    alerts.push(...step.alerts);
    watch = step.watch;
  }
  return { alerts: alerts.map(({ t, kind }) => ({ t: t / SECOND_MS, kind })), anchor: watch.found };
}
