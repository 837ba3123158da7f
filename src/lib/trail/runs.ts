import minBy from 'lodash/minBy';
import { LOST_MS } from '../fix/fix';
import { crumbsOf, type Crumb, type Trail } from './trail';

/** A band's unbroken runs. `older` is the crumb before it, which the first run joins unless an outage lies between. */
export function runsOf(band: readonly Crumb[], older?: Crumb): Crumb[][] {
  const runs: Crumb[][] = older && older.run === band[0]?.run ? [[older]] : [];
  for (const crumb of band) {
    const run = runs.at(-1);
    if (run?.[0]?.run === crumb.run) run.push(crumb);
    else runs.push([crumb]);
  }
  return runs;
}

/** Where the boat was at `t`; null inside an outage, where nobody knows. */
export function crumbAt(bands: Trail['bands'], t: number): Crumb | null {
  const crumbs = crumbsOf(bands);
  const next = crumbs.findIndex((crumb) => crumb.t >= t);
  const [before, after] = next < 0 ? [crumbs.at(-1)] : [crumbs[next - 1], crumbs[next]];
  const nearest = minBy([before, after], (crumb) => crumb && Math.abs(crumb.t - t));
  return nearest && (before?.run === after?.run || Math.abs(nearest.t - t) <= LOST_MS / 2) ? nearest : null;
}
