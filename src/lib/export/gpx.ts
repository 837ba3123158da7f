import escape from 'lodash/escape';
import { wrapSigned, type LatLon } from '../geo/sphere';
import GPX from './gpxFormat.json';

export const GPX_MIME = GPX.mime;

type Timed = LatLon & { t: number };

/** XML 1.0 has no way to hold control characters. */
const nameOf = (text: string) => `<name>${escape(text.replace(/[\u0000-\u001f]/g, ' '))}</name>`;

const point = (tag: string, { lat, lon, t }: Timed, more = '') =>
  `<${tag} lat="${lat.toFixed(7)}" lon="${wrapSigned(lon).toFixed(7)}"><time>${new Date(t).toISOString()}</time>${more}</${tag}>`;

type Mark = Timed & { name: string };

// The parts of a file, for a track too long to hold whole. Segments go between the opening and the closing.
export const gpxOpening = (name: string, marks: readonly Mark[] = []) =>
  [
    '<?xml version="1.0" encoding="UTF-8"?>',
    `<gpx version="${GPX.version}" creator="Boat Captain Assistant" xmlns="${GPX.namespace}">`,
    ...marks.map((mark) => point('wpt', mark, nameOf(mark.name))),
    `<trk>${nameOf(name)}\n`,
  ].join('\n');
export const GPX_SEGMENT = { opening: '<trkseg>\n', closing: '</trkseg>\n' };
export const gpxPoint = (fix: Timed) => `${point('trkpt', fix)}\n`;
export const GPX_CLOSING = '</trk></gpx>\n';

/** GPX 1.1, with a track segment for each unbroken run of fixes. */
export function writeGpx(name: string, runs: readonly (readonly Timed[])[], marks: readonly Mark[] = []) {
  const segments = runs.map((run) => GPX_SEGMENT.opening + run.map(gpxPoint).join('') + GPX_SEGMENT.closing);
  return gpxOpening(name, marks) + segments.join('') + GPX_CLOSING;
}
