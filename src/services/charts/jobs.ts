import type { ChartArea } from '../../lib/tiles/area';
import { faultOf } from '../../lib/tiles/fault';
import { SECOND_MS } from '../../lib/units/time';
import { dropArea, reportFailure, saveArea } from './library';

const PROGRESS_EVERY_MS = SECOND_MS / 2;

const running = new Map<string, { stopper: AbortController; ended: Promise<void> }>();

/** Runs an area's download or import, unless it runs already. */
export function startJob({ id, name }: ChartArea, work: (stop: AbortSignal) => Promise<void>) {
  if (running.has(id)) return;
  const stopper = new AbortController();
  const ended = work(stopper.signal)
    .catch((error: unknown) => reportFailure({ name, fault: faultOf(error) }))
    .finally(() => running.delete(id));
  running.set(id, { stopper, ended });
}

/** Resolves once the job will write no more. */
export async function stopJob(id: string) {
  running.get(id)?.stopper.abort();
  await running.get(id)?.ended;
}

export async function deleteArea(id: string) {
  await stopJob(id);
  await dropArea(id);
}

/** Saves an area only now and then, which spares the database queue and the screens. */
export function createProgressSaver() {
  let savedAt = Date.now();
  return async (area: ChartArea) => {
    if (Math.abs(Date.now() - savedAt) < PROGRESS_EVERY_MS) return;
    savedAt = Date.now();
    await saveArea(area);
  };
}
