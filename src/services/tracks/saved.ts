import { fileNameFor } from '../../lib/export/fileName';
import { GPX_CLOSING, GPX_MIME, GPX_SEGMENT, gpxOpening, gpxPoint } from '../../lib/export/gpx';
import { LOST_MS } from '../../lib/fix/fix';
import type { Track } from '../../lib/tracks/track';
import { eachPageOfPoints } from '../db/points';
import { sweepDeletedTracks, unlistTrack } from '../db/tracks';
import { shareSheet } from '../device/shareSheet';
import { files } from '../device/files';

/** Under `charts/`, which is left out of backups. One name, so that exports do not pile up. */
const EXPORT_PATH = 'charts/track.gpx';

/** What a failure leaves is swept on the next return to the app. */
export const sweepTracks = () => void sweepDeletedTracks().catch(() => {});

export async function deleteTrack(id: string) {
  await unlistTrack(id);
  sweepTracks();
}

/** Written a page of points at a time: a month's track is 50 MB. */
export async function shareTrack({ id, name }: Track) {
  await files.writeInParts(EXPORT_PATH, async (append) => {
    let lastT: number | undefined;
    append(gpxOpening(name) + GPX_SEGMENT.opening);
    await eachPageOfPoints(id, (fixes) => {
      const lines = fixes.map((fix) => {
        const afterOutage = fix.t - (lastT ?? fix.t) > LOST_MS;
        lastT = fix.t;
        return (afterOutage ? GPX_SEGMENT.closing + GPX_SEGMENT.opening : '') + gpxPoint(fix);
      });
      append(lines.join(''));
    });
    append(GPX_SEGMENT.closing + GPX_CLOSING);
  });
  const uri = (await files.uriOf(EXPORT_PATH)) as string;
  await shareSheet.file(uri, { name: fileNameFor(name, 'gpx'), mime: GPX_MIME });
}
