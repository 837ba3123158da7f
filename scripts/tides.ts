// Prints the high and low waters of the bundled port nearest to a position, as JSON.
import { parseArgs } from 'node:util';
import round from 'lodash/round';
import * as z from 'zod/mini';
import asset from '../assets/tides/ports.json';
import { nearestTo } from '../src/lib/tides/nearest';
import { unpackPorts, type PortAsset } from '../src/lib/tides/packing';
import { tideTable } from '../src/lib/tides/table';
import { DAY_MS } from '../src/lib/units/time';

const USAGE =
  'Usage: npm run -s tides -- --near=LAT,LON --from=2027-03-01T00:00:00Z --to=2027-03-08T00:00:00Z';
const LONGEST_DAYS = 3660;

const degrees = (most: number) =>
  z.pipe(z.string().check(z.regex(/\d/)), z.coerce.number<string>().check(z.gte(-most), z.lte(most)));
const position = z.tuple([degrees(90), degrees(180)]);
const instant = z.union([z.iso.datetime({ offset: true }), z.iso.date()]);

function readRequest() {
  const text = { type: 'string' } as const;
  const { values } = parseArgs({ options: { near: text, from: text, to: text } });
  const near = position.safeParse(values.near?.split(',')).data;
  if (!near) throw new Error('--near must be a latitude and a longitude in degrees.');
  const timeOf = (option: 'from' | 'to') => {
    const time = instant.safeParse(values[option]).data;
    if (!time) throw new Error(`--${option} must be an ISO date, or an ISO time with its zone.`);
    return Date.parse(time);
  };
  const [from, to] = [timeOf('from'), timeOf('to')];
  if (to <= from || to - from > LONGEST_DAYS * DAY_MS)
    throw new Error(`--to must be after --from, by at most ${LONGEST_DAYS} days.`);
  return { at: { lat: near[0], lon: near[1] }, from, to };
}

try {
  const { at, ...span } = readRequest();
  const port = nearestTo(at, unpackPorts(asset as PortAsset))!;
  const events = tideTable(port, span).rows.map((row) => ({
    t: new Date(row.t).toISOString().replace('.000', ''),
    kind: row.kind,
    m: round(row.heightM, 2),
    coefficient: row.coefficient ?? undefined,
    almanacCoefficient: row.almanacCoefficient ?? undefined,
  }));
  console.log(JSON.stringify({ port: port.name, events }));
} catch (error) {
  console.error(`${(error as Error).message}\n${USAGE}`);
  process.exitCode = 2;
}
