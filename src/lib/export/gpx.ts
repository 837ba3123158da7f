import escape from 'lodash/escape';
import { wrapSigned, type LatLon } from '../geo/sphere';
import GPX from './gpxFormat.json';

export const GPX_MIME = GPX.mime;

type Timed = LatLon & { t: number };

/** XML 1.0 has no way to hold control characters. */
const nameOf = (text: string) => `<name>${escape(text.replace(/[\u0000-\u001f]/g, ' '))}</name>`;

const point = (tag: string, { lat, lon, t }: Timed, more = '') =>
  `<${tag} lat="${lat.toFixed(7)}" lon="${wrapSigned(lon).toFixed(7)}"><time>${new Date(t).toISOString()}</time>${more}</${tag}>`;

/** GPX 1.1, with a track segment for each unbroken run of fixes. */
export function writeGpx(
  name: string,
  runs: readonly (readonly Timed[])[],
  marks: readonly (Timed & { name: string })[] = [],
) {
  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    `<gpx version="${GPX.version}" creator="Boat Captain Assistant" xmlns="${GPX.namespace}">`,
    ...marks.map((mark) => point('wpt', mark, nameOf(mark.name))),
    `<trk>${nameOf(name)}`,
    ...runs.map((run) => `<trkseg>\n${run.map((fix) => point('trkpt', fix)).join('\n')}\n</trkseg>`),
    '</trk></gpx>\n',
  ].join('\n');
}
