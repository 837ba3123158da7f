import memoize from 'lodash/memoize';
import { createStore } from 'zustand/vanilla';
import { isFresh, isUsable, type Fix, type Report } from '../../lib/fix/fix';
import { FRESH_SAMPLER, sampleFixes } from '../../lib/fix/sample';
import { soundDueAlarms } from '../alarms/alarms';
import { duties, type Duty, type FixSource } from '../duty';
import { createQueue } from '../queue';
import { restored } from '../restore';

const DUTY_LIMIT_MS = 14_000;

/** The boat's real position, never a practice one. Either fix may be old: check with `isFresh`. */
export const ownPosition = createStore<{
  latest: Fix | null;
  latestUsable: Fix | null;
  /** When the background task last proved itself with a usable fix. */
  taskFixT: number | null;
}>(() => ({ latest: null, latestUsable: null, taskFixT: null }));

let sampler = FRESH_SAMPLER;

/** A queue each, so that a slow duty never holds up the anchor watch. */
const queueOf = memoize((_: Duty) => createQueue(DUTY_LIMIT_MS));

/** The one way in for real fixes, from the task and from the screen alike. */
export async function deliverFixes(reports: Report[], source: Exclude<FixSource, 'practice'>) {
  const sampled = sampleFixes(sampler, reports);
  sampler = sampled.sampler;
  const proof = sampleFixes(FRESH_SAMPLER, reports).fixes.findLast(
    (fix) => isUsable(fix) && isFresh(fix, Date.now()),
  );
  if (source === 'task' && proof && !ownPosition.getState().taskFixT)
    ownPosition.setState({ taskFixT: proof.t });
  for (const fix of sampled.fixes)
    ownPosition.setState({ latest: fix, ...(isUsable(fix) && { latestUsable: fix }) });

  if (!(await restored())) return;
  await Promise.allSettled(
    sampled.fixes.flatMap((fix) =>
      duties.map((duty) => duty.onFix && queueOf(duty)(async () => duty.onFix?.(fix, source))),
    ),
  );
  await soundDueAlarms();
}
