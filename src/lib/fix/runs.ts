import { isUsable, LOST_MS, type Fix } from './fix';

/** The usable fixes, cut wherever there was none for a minute: an outage is never drawn as a line. */
export function unbrokenRuns<Point extends Pick<Fix, 't' | 'accuracyM'>>(fixes: readonly Point[]): Point[][] {
  const runs: Point[][] = [];
  for (const fix of fixes.filter(isUsable)) {
    const run = runs.at(-1);
    if (run && fix.t - (run.at(-1) as Point).t <= LOST_MS) run.push(fix);
    else runs.push([fix]);
  }
  return runs;
}
