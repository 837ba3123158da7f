import range from 'lodash/range';
import {
  checkReserve,
  newArea,
  nthTile,
  planFault,
  withTile,
  type AreaPlan,
  type ChartArea,
} from '../../lib/tiles/area';
import { ChartError, faultOf } from '../../lib/tiles/fault';
import { nextTry, type Setback } from '../../lib/tiles/reply';
import { files } from '../device/files';
import { newId } from '../newId';
import { createProgressSaver, startJob, stopJob } from './jobs';
import { dropArea, library, listArea, reportFailure, saveArea } from './library';
import { layerFolder, storeTile } from './tileFiles';
import { fetchTile } from './tileServer';

/** Enough to keep two connections busy; few enough that the chart's own tiles soon get a turn. */
const BATCH_TILES = 12;

/** As `pending`, but null at once when the job is stopped. */
function unlessStopped<Result>(pending: Promise<Result>, stop: AbortSignal) {
  return new Promise<Result | null>((resolve, reject) => {
    const leave = () => resolve(null);
    if (stop.aborted) leave();
    stop.addEventListener('abort', leave);
    pending.then(resolve, reject).finally(() => stop.removeEventListener('abort', leave));
  });
}

const sleepUntil = (time: number) => new Promise((resolve) => setTimeout(resolve, time - Date.now()));

/** Stores the next tiles in order, as far as the first that fails. */
async function takeBatch(before: ChartArea, stop: AbortSignal) {
  let area = before;
  let setback: Setback | undefined;
  const requests = range(area.doneCount, Math.min(area.doneCount + BATCH_TILES, area.tileCount)).map(
    async (index) => {
      const { part, tile } = nthTile(before, index);
      const outcome = await fetchTile(part.url, tile, {
        stillWants: () => !setback && !stop.aborted,
        onSetback: (first) => (setback ??= first),
      });
      return { layer: part.layer, tile, outcome };
    },
  );
  try {
    checkReserve(await files.freeBytes());
    for (const request of requests) {
      const answer = await unlessStopped(request, stop);
      if (!answer?.outcome || answer.outcome.fault) break;
      const { picture } = answer.outcome;
      await storeTile(layerFolder(area.id, answer.layer), answer.tile, picture);
      area = withTile(area, answer.layer, answer.tile.z, picture);
    }
  } catch (error) {
    setback = { fault: faultOf(error) };
  }
  return { area, setback };
}

/** What has arrived whole is kept, to be resumed. With nothing to show, the area goes. */
async function giveUp(area: ChartArea, { fault }: Setback) {
  if (area.parts.every((part) => part.pictures === 0)) {
    await dropArea(area.id);
    throw new ChartError(fault);
  }
  const stopped: ChartArea = { ...area, state: 'stopped', fault, waitUntil: null };
  // On a full disk even this cannot be saved.
  await saveArea(stopped).catch(() => listArea(stopped));
}

async function download(from: ChartArea, stop: AbortSignal) {
  const saveProgress = createProgressSaver();
  let area = from;
  let failures = 0;
  while (area.doneCount < area.tileCount) {
    if (area.waitUntil) await unlessStopped(sleepUntil(area.waitUntil), stop);
    if (stop.aborted) return saveArea(area).catch(() => {});
    const batch = await takeBatch({ ...area, fault: null, waitUntil: null }, stop);
    if (batch.area.doneCount > area.doneCount) failures = 0;
    area = batch.area;
    if (batch.setback) {
      failures += 1;
      const waitUntil = nextTry(batch.setback, failures, Date.now());
      if (waitUntil === null) return giveUp(area, batch.setback);
      area = { ...area, fault: batch.setback.fault, waitUntil };
    }
    try {
      await (batch.setback ? saveArea(area) : saveProgress(area));
    } catch (error) {
      return giveUp(area, { fault: faultOf(error) });
    }
  }
  await saveArea({ ...area, state: 'ready' });
}

export const carryOn = (area: ChartArea) => startJob(area, (stop) => download(area, stop));

/** Throws a `ChartError` for a plan that is refused. */
export async function downloadArea(name: string, plan: AreaPlan) {
  const fault = planFault(plan, await files.freeBytes());
  if (fault) throw new ChartError(fault);
  const area = newArea({ id: newId(), name, createdAt: Date.now(), state: 'downloading' }, plan);
  await saveArea(area);
  reportFailure(null);
  carryOn(area);
}

/** For one that has stopped, or is waiting for a connection. */
export async function resumeDownload(id: string) {
  await stopJob(id);
  const stopped = library.getState().areas.find((area) => area.id === id);
  if (!stopped) return;
  const area: ChartArea = { ...stopped, state: 'downloading', fault: null, waitUntil: null };
  await saveArea(area);
  carryOn(area);
}
