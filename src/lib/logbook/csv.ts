import round from 'lodash/round';
import { unparse } from 'papaparse';
import { writePosition } from '../geo/notation';
import { positionOf, type LogEntry } from './entry';
import { crewList, type PassagePlan } from './passage';
import { inUtc, localTimeOf, zoneOf } from './stamp';

/** Without it, Excel reads UTF-8 accents as Latin-1. */
const BYTE_ORDER_MARK = '\ufeff';
/** Text that a spreadsheet would run. Papa Parse's own pattern misses text of several lines. */
const FORMULA = /^\s*[=+\-@]/;

const rounded = (value: number | null, decimals: number) => (value === null ? null : round(value, decimals));

const COLUMNS = {
  utc: ({ t }) => localTimeOf(inUtc(t)),
  local: localTimeOf,
  zone: zoneOf,
  kind: ({ kind }) => kind,
  lat: ({ lat }) => rounded(lat, 6),
  lon: ({ lon }) => rounded(lon, 6),
  position(entry) {
    const position = positionOf(entry);
    return position && writePosition(position);
  },
  accuracyM: ({ accuracyM }) => rounded(accuracyM, 0),
  cogDeg: ({ cogDeg }) => cogDeg && Math.round(cogDeg) % 360,
  sogKn: ({ sogKn }) => rounded(sogKn, 1),
  pressureHpa: ({ pressureHpa }) => rounded(pressureHpa, 1),
  note: ({ note }) => note,
  departurePort: (_, passage) => passage?.departurePort,
  destinationPort: (_, passage) => passage?.destinationPort,
  skipper: (_, passage) => passage?.skipper,
  crew: (_, passage) => passage && crewList(passage.crew),
} satisfies Record<string, (entry: LogEntry, passage: PassagePlan | null) => unknown>;

type Column = keyof typeof COLUMNS;

/** One table, oldest entry first. What is unknown is left blank. */
export function logAsCsv(
  entries: readonly LogEntry[],
  passage: PassagePlan | null,
  headingOf: (column: Column) => string,
) {
  const headings = (Object.keys(COLUMNS) as Column[]).map(headingOf);
  const rows = [...entries]
    .sort((a, b) => a.t - b.t)
    .map((entry) => Object.values(COLUMNS).map((cellOf) => cellOf(entry, passage)));
  // All text is quoted, since some spreadsheets also split on semicolons.
  const quotes = (cell: unknown) => typeof cell === 'string' && cell !== '';
  return `${BYTE_ORDER_MARK}${unparse([headings, ...rows], { quotes, escapeFormulae: FORMULA })}\r\n`;
}
