import { createStore } from 'zustand/vanilla';
import { checkReserve, newArea, withTile, type ChartArea } from '../../lib/tiles/area';
import { ChartError, faultOf } from '../../lib/tiles/fault';
import type { Layer } from '../../lib/tiles/layers';
import { placeOf, spansOfColumns } from '../../lib/tiles/mbtiles';
import { files } from '../device/files';
import { picker } from '../device/picker';
import { newId } from '../newId';
import { createProgressSaver, startJob } from './jobs';
import { dropArea, reportFailure, saveArea, switchOn } from './library';
import {
  ALL_TILES,
  closeMbtiles,
  fileFaultOf,
  openMbtiles,
  pictureIn,
  type Mbtiles,
  type TileRow,
} from './mbtilesFile';
import { layerFolder, storeTile } from './tileFiles';

const TILES_BETWEEN_SPACE_CHECKS = 200;

export type ImportChoices = { name: string; layer: Layer; rowsFromNorth: boolean };

type Importer = { step: 'idle' | 'reading' | 'choosing' | 'importing'; file: Mbtiles | null };
const IDLE: Importer = { step: 'idle', file: null };

/** One file at a time. */
export const importer = createStore<Importer>(() => IDLE);

/** One cursor and one tile at a time, so time goes with the count and memory does not. */
async function unpack(file: Mbtiles, from: ChartArea, choices: ImportChoices, stop: AbortSignal) {
  const { layer, rowsFromNorth } = choices;
  const saveProgress = createProgressSaver();
  let area = from;
  for await (const row of file.sql.getEachAsync<TileRow>(ALL_TILES)) {
    if (stop.aborted) return;
    if (area.doneCount % TILES_BETWEEN_SPACE_CHECKS === 0) checkReserve(await files.freeBytes());
    const picture = pictureIn(row);
    await storeTile(layerFolder(area.id, layer), placeOf(row, rowsFromNorth), picture);
    area = withTile(area, layer, row.z, picture);
    await saveProgress(area);
  }
  await saveArea({ ...area, state: 'ready' });
}

/** Closes a file that was opened and not imported. */
export async function putFileAway() {
  const { step, file } = importer.getState();
  if (step !== 'choosing') return;
  importer.setState({ step: 'reading', file: null });
  await closeMbtiles(file?.sql);
  importer.setState(IDLE);
}

/** Has the skipper pick a file, and opens it. Why one was refused is in the library's `failure`. */
export async function pickChartFile(): Promise<'opened' | 'refused' | 'none'> {
  await putFileAway();
  // Any type, since pickers do not know this one and would hide it.
  const picked = await picker.document(['*/*'], { inPlace: true });
  if (!picked || importer.getState().step !== 'idle') return 'none';
  importer.setState({ step: 'reading' });
  reportFailure(null);
  try {
    importer.setState({ step: 'choosing', file: await openMbtiles(picked) });
    return 'opened';
  } catch (error) {
    reportFailure({ name: picked.name, fault: faultOf(error) });
    importer.setState(IDLE);
    return 'refused';
  }
}

/** Resolves once the import of the open file has begun. One that fails leaves nothing. */
export async function importChart(choices: ImportChoices) {
  const { step, file } = importer.getState();
  if (step !== 'choosing' || !file) return;
  const area = newArea(
    { id: newId(), name: choices.name, createdAt: Date.now(), state: 'importing' },
    {
      spans: spansOfColumns(file.columns, choices.rowsFromNorth),
      tileCount: file.tileCount,
      sources: [{ layer: choices.layer, url: '', credit: file.credit }],
    },
  );
  await saveArea(area);
  importer.setState({ step: 'importing' });
  startJob(area, async (stop) => {
    const fault = await unpack(file, area, choices, stop).catch(fileFaultOf);
    await closeMbtiles(file.sql);
    importer.setState(IDLE);
    if (!fault) return;
    await dropArea(area.id);
    throw new ChartError(fault);
  });
  await switchOn(choices.layer);
}
