import { newArea, type ChartArea } from '../../lib/tiles/area';
import { faultOf } from '../../lib/tiles/fault';
import { readAddresses, readAreas } from '../db/charts';
import { chartFile } from '../device/chartFile';
import { files } from '../device/files';
import type { Duty } from '../duty';
import { carryOn } from './download';
import { redrawLiveLayers } from './layerSources';
import { dropArea, library, reportFailure, saveArea } from './library';
import { areaFolder, AREAS_FOLDER, removeGently } from './tileFiles';

/** Mends what a restart or a restored backup, which holds no tiles, has left of an area. */
async function mend(area: ChartArea, hasFolder: boolean) {
  const lost = area.doneCount > 0 && !hasFolder;
  if (area.state !== 'importing' && !lost) return;
  if (area.parts.every((part) => part.url)) {
    const afresh = newArea({ ...area, state: 'stopped' }, { ...area, sources: area.parts });
    return saveArea({ ...afresh, fault: { kind: 'lost' } });
  }
  await dropArea(area.id);
  reportFailure({
    name: area.name,
    fault: { kind: area.state === 'importing' ? 'interrupted' : 'lostFile' },
  });
}

async function openLibrary() {
  await chartFile.discard();
  const [addresses, areas, folders] = await Promise.all([
    readAddresses(),
    readAreas(),
    files.foldersIn(AREAS_FOLDER),
  ]);
  library.setState({ loaded: true, addresses, areas });
  for (const area of areas) await mend(area, folders.includes(area.id));
  library
    .getState()
    .areas.filter((area) => area.state === 'downloading')
    .forEach(carryOn);
  for (const id of folders) if (!areas.some((area) => area.id === id)) await removeGently(areaFolder(id));
}

let opening: Promise<void> | undefined;

/** Charts matter only with a screen, and nothing waits for them: neither a watch's restart nor an alarm. */
export const chartsDuty: Duty = {
  restore: async () => {},
  async onReturn() {
    if (library.getState().loaded) return redrawLiveLayers();
    opening ??= openLibrary()
      .catch((error: unknown) => reportFailure({ name: '', fault: faultOf(error) }))
      .finally(() => (opening = undefined));
  },
};
