import memoize from 'lodash/memoize';
import { createStore } from 'zustand/vanilla';
import { isFix, isFresh, isUsable, type Fix, type Report } from '../../lib/fix/fix';
import { FRESH_SAMPLER, notAfter, sampleFixes } from '../../lib/fix/sample';
import { soundDueAlarms } from '../alarms/alarms';
import { duties, type Duty, type FixSource } from '../duty';
import { createQueue } from '../queue';
import { restored, storageState } from '../restore';
import { redate } from './clock';

const DUTY_LIMIT_MS = 14_000;

/** The boat's real position, never a practice one. Either fix may be old: check with `isFresh`. */
export const ownPosition = createStore<{
  latest: Fix | null;
  latestUsable: Fix | null;
  /** When the background task last proved itself with a usable fix. */
  taskFixT: number | null;
  /** Fixes are coming, but late or dated by another clock than the phone's. */
  misdated: boolean;
}>(() => ({ latest: null, latestUsable: null, taskFixT: null, misdated: false }));

// The task has a sampler of its own, since the screen often brings the same fix first.
const samplers = { all: FRESH_SAMPLER, task: FRESH_SAMPLER };

/** The dates of reports that came ahead of the clock. Such a report is taken as of now, so its copy would seem new. */
let aheadTs: number[] = [];

function withoutCopies(reports: Report[], now: number) {
  const unseen = reports.filter(({ t }) => !aheadTs.includes(t));
  const ahead = unseen.map(({ t }) => t).filter((t) => t > now);
  aheadTs = [...aheadTs, ...ahead].filter((t) => isFresh({ t }, now));
  return unseen;
}

function sample(name: keyof typeof samplers, reports: Report[], now: number) {
  // No fix is taken ahead of the clock, so a marker that lies ahead means that the clock was put back.
  const marker = samplers[name].lastT > now ? FRESH_SAMPLER : samplers[name];
  const { sampler, fixes } = sampleFixes(marker, notAfter(now, reports));
  samplers[name] = sampler;
  return fixes;
}

/** A queue each, so that a slow duty never holds up another. */
const queueOf = memoize((_: Duty) => createQueue(DUTY_LIMIT_MS));

async function handOver(fixes: Fix[], source: FixSource) {
  const takers = (await restored()) ? duties.filter((duty) => duty.onFix) : [];
  const handTo = (vital: boolean) =>
    Promise.allSettled(
      takers
        .filter((duty) => !!duty.vital === vital)
        .flatMap((duty) =>
          fixes.map((fix) => {
            const hand = async () => duty.onFix?.(fix, source);
            return vital ? hand() : queueOf(duty)(hand);
          }),
        ),
    );
  await Promise.all([handTo(true).then(soundDueAlarms), handTo(false)]);
}

let inHand: Promise<void> | undefined;

/** The one way in for real fixes, from the task and from the screen alike. */
export async function deliverFixes(given: Report[], source: Exclude<FixSource, 'practice'>) {
  // A new runtime must read the clock's offset before it calls a fix late.
  if (!storageState.getState().settingsRead && !given.some((report) => isFresh(report, Date.now())))
    await restored();
  const now = Date.now();
  const reports = redate(given, source === 'screen', now);
  const fixes = sample('all', withoutCopies(reports, now), now);
  const proof = source === 'task' && sample('task', reports, now).findLast(isUsable);
  if (proof && isFresh(proof, now)) ownPosition.setState({ taskFixT: proof.t });
  const misdated = !reports.some((report) => isFresh(report, now));
  if (reports.some(isFix) && misdated !== ownPosition.getState().misdated) ownPosition.setState({ misdated });
  for (const fix of fixes) ownPosition.setState({ latest: fix, ...(isUsable(fix) && { latestUsable: fix }) });
  // Surplus fixes cost nothing. An event with no fix at all is still a moment awake, to ring what is due.
  if (fixes.length || misdated || !reports.some(isFix)) inHand = handOver(fixes, source);
  // Only a task event keeps a locked Android and its timers awake, so it waits for a fix that the watcher brought first.
  await inHand;
}
