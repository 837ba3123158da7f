import { t } from '../../i18n';
import { writeCause, writeNumber } from '../../i18n/write';
import type { AreaPlan } from '../../lib/tiles/area';
import type { ChartFault } from '../../lib/tiles/fault';
import type { Layer } from '../../lib/tiles/layers';

export const writeLayer = (layer: Layer) => t(`charts.layer.${layer}`);
export const writeLayers = (parts: readonly { layer: Layer }[]) =>
  parts.map(({ layer }) => writeLayer(layer)).join(', ');

export const writeCount = (count: number) =>
  String(count).replace(/\B(?=(\d{3})+$)/g, t('charts.thousandsMark'));
export const writeTiles = (count: number) => t('charts.tiles', { count, written: writeCount(count) });

export function writeBytes(bytes: number) {
  if (bytes < 1e6) return t('charts.size.kB', { value: writeNumber(bytes / 1e3) });
  if (bytes < 1e9) return t('charts.size.MB', { value: writeNumber(bytes / 1e6, bytes < 1e7 ? 1 : 0) });
  return t('charts.size.GB', { value: writeNumber(bytes / 1e9, 1) });
}

export const writePlan = ({ tileCount, estimatedBytes }: AreaPlan) =>
  t('charts.download.estimate', { tiles: writeTiles(tileCount), size: writeBytes(estimatedBytes) });

export function writeFault(fault: ChartFault): string {
  switch (fault.kind) {
    case 'storage':
      return writeCause(fault.cause);
    case 'tooManyTiles':
      return t('charts.fault.tooManyTiles', { limit: writeCount(fault.limit) });
    case 'tooLargeForBrowser':
      return t('charts.fault.tooLargeForBrowser', { limit: writeBytes(fault.limitBytes) });
    case 'noRoom':
      return t('charts.fault.noRoom', {
        needed: writeBytes(fault.neededBytes),
        free: writeBytes(fault.freeBytes),
      });
    default:
      return t(`charts.fault.${fault.kind}`, fault);
  }
}
