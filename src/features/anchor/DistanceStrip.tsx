import maxBy from 'lodash/maxBy';
import { useMemo } from 'react';
import { t } from '../../i18n';
import { writeClock, writeDay, writeLength } from '../../i18n/write';
import { adjustmentsIn, groundAt } from '../../lib/anchor/account';
import { swingRadiusM } from '../../lib/anchor/ground';
import { BANDS } from '../../lib/trail/trail';
import { DAY_MS, MINUTE_MS } from '../../lib/units/time';
import type { Stay } from '../../services/anchor/trail';
import { useUnits } from '../../store/settings';
import { Graph, type Curve, type GraphMark } from '../../ui/graph/Graph';
import { perBand } from './scene/perBand';
import { bandsIn, type TrailWindow } from './scene/trailScene';
import type { Scrub } from './useScrub';

/** Headroom over the limit, and the step that the scale grows by, so that it is seldom redrawn. */
const SCALE_STEP_M = 10;
const MOST_MARKS = 40;

const bandCurves = perBand((runs, age) => ({
  curve: {
    runs: runs.map((run) => run.map((crumb) => [crumb.t, crumb.distanceM] as const)),
    ink: 'accent',
    widthDp: age ? 1.25 : 2,
  } satisfies Curve,
  furthestM: maxBy(runs.flat(), 'distanceM')?.distanceM ?? 0,
}));

type Props = Stay & { window: TrailWindow; untilT: number; heightDp: number; scrub: Scrub };

/** Distance against time, under the limit as it stood at each moment. */
export function DistanceStrip({ session, events, trail, window, untilT, heightDp, scrub }: Props) {
  const unit = useUnits().length;
  const toT = (Math.floor(untilT / MINUTE_MS) + 1) * MINUTE_MS;
  const fromT = Math.min(
    toT - MINUTE_MS,
    Math.max(session.armedAt ?? 0, toT - MINUTE_MS - BANDS[window].ageMs),
  );
  const { radiusM } = session;
  const firstRadiusM = swingRadiusM(groundAt(session, events, fromT));
  const limit = useMemo(() => {
    const steps = adjustmentsIn(events)
      .filter((event) => event.t > fromT)
      .flatMap(({ t: at, before, after }) =>
        [before, after].map((ground) => [at, swingRadiusM(ground)] as const),
      );
    return {
      runs: [[[fromT, firstRadiusM] as const, ...steps, [toT, radiusM] as const]],
      ink: 'danger',
      widthDp: 1,
      dashed: true,
    } satisfies Curve;
  }, [events, fromT, toT, firstRadiusM, radiusM]);
  const bands = bandCurves(bandsIn(trail, window));
  const highestM = Math.max(
    ...limit.runs.flat().map(([, metres]) => metres),
    ...bands.map((band) => band.furthestM),
  );
  const marks = events
    .filter((event) => event.t >= fromT && event.kind !== 'gap')
    .slice(-MOST_MARKS)
    .map((event): GraphMark =>
      event.kind === 'adjust'
        ? { x: event.t, ink: 'quiet', dashed: true }
        : { x: event.t, ink: event.kind === 'creep' ? 'caution' : 'danger' },
    );
  const { moment } = scrub;
  const reading = moment ? [moment.time, moment.distance, moment.bearing].join(', ') : '';
  const writeTime = toT - fromT > DAY_MS ? writeDay : writeClock;

  return (
    <Graph
      label={t('anchor.trail.strip')}
      heightDp={heightDp}
      x={[fromT, toT]}
      y={[0, Math.ceil(highestM / SCALE_STEP_M + 0.2) * SCALE_STEP_M]}
      xTicks={[fromT, toT].map((at) => ({ at, label: writeTime(at) }))}
      yTicks={[{ at: radiusM, label: writeLength(radiusM, unit) }]}
      curves={[limit, ...bands.map((band) => band.curve)]}
      marks={marks}
      scrub={{ at: scrub.t, reading, onScrub: scrub.moveTo }}
    />
  );
}
