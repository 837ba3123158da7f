import type { Station } from '@neaps/tide-database';
import type { Port } from '../../src/lib/tides/port';

/** NOAA's own constants, or the network behind a TICON record: "refmar" of "ticon/brest-3-fra-refmar". */
export const sourceOf = ({ id }: Station) => (id.startsWith('noaa/') ? 'co-ops' : id.split('-').at(-1)!);

/** Mean level above the chart datum that BSH publishes. */
const BSH_DATUMS_M: Record<string, number> = {
  'ticon/cuxhavensteubenhft-5990020-deu-wsv': 2.18,
  'ticon/husum-9530020-deu-wsv': 2.64,
};
/** At those two, the database's estimate of LAT shows 15 and 24 cm too much water. */
const GERMAN_EXCESS_M = 0.2;

export function datumOf(station: Station): Pick<Port, 'datum' | 'datumM'> {
  const { MSL, LAT, MLLW } = station.datums as Record<'MSL' | 'LAT' | 'MLLW', number>;
  const source = sourceOf(station);
  const published = BSH_DATUMS_M[station.id];
  if (published) return { datum: 'chart', datumM: published };
  if (source === 'co-ops') return { datum: 'MLLW', datumM: MSL - MLLW };
  // These gauges are zeroed on chart datum.
  if (source === 'refmar' || source === 'bodc') return { datum: 'chart', datumM: MSL };
  // Baltic charts are drawn to mean level.
  if (station.chart_datum === 'MSL') return { datum: 'estimatedMSL', datumM: 0 };
  if (source === 'wsv') return { datum: 'estimatedLAT', datumM: MSL - LAT - GERMAN_EXCESS_M };
  // The other British gauges seem zeroed on chart datum too, but none was checked: show the lesser water.
  if (station.country_code === 'GB') return { datum: 'estimatedLAT', datumM: Math.min(MSL, MSL - LAT) };
  return { datum: 'estimatedLAT', datumM: MSL - LAT };
}
