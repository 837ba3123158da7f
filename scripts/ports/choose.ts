import type { Station } from '@neaps/tide-database';
import countBy from 'lodash/countBy';
import round from 'lodash/round';
import sortBy from 'lodash/sortBy';
import { wrapBearing } from '../../src/lib/geo/sphere';
import { nearestTo } from '../../src/lib/tides/nearest';
import type { Country, Port } from '../../src/lib/tides/port';
import { constituentsOf, meanSpringRangeM } from './constituents';
import { datumOf, sourceOf } from './datums';
import europeanGauges from './european-gauges.json';

export const BREST = 'ticon/brest-3-fra-refmar';
const EUROPEAN_NAMES: Record<string, string> = europeanGauges;
const US_TERRITORIES = ['PR', 'VI', 'GU', 'MP', 'AS'];
const M2_DEG_PER_MIN = 28.9841042 / 60;
const NOAA_CREDIT = 'Source: NOAA CO-OPS, public domain.';

/** Subordinate stations have offsets and no constituents. */
const isUsReference = (station: Station) =>
  sourceOf(station) === 'co-ops' &&
  ['US', ...US_TERRITORIES].includes(station.country_code) &&
  station.kind === 'tide' &&
  station.type === 'reference' &&
  station.harmonic_constituents.length > 0 &&
  'MLLW' in station.datums &&
  !['datum', 'constituents'].includes(station.quality?.reason ?? '');

const m2Of = (station: Station) => station.harmonic_constituents.find(({ name }) => name === 'M2')!;

/** The tide reaches Biscay a little before Brest, and Dunkerque eight hours after. The Mediterranean has no coefficient. */
function afterBrestMin(station: Station, brest: Station) {
  if (station.country_code !== 'FR' || m2Of(station).amplitude < 0.5) return null;
  return Math.round((wrapBearing(m2Of(station).phase - m2Of(brest).phase + 90) - 90) / M2_DEG_PER_MIN);
}

function portOf(station: Station, brest: Station): Port {
  if (!station.license.commercial_use) throw new Error(`${station.id} may not be used commercially`);
  const american = sourceOf(station) === 'co-ops';
  const territory = US_TERRITORIES.find((code) => code === station.country_code);
  const constituents = constituentsOf(station);
  const { datum, datumM } = datumOf(station);
  return {
    id: station.id,
    name: EUROPEAN_NAMES[station.id] ?? station.name,
    country: american ? 'US' : (station.country_code as Country),
    state: american ? (territory ?? station.region_code?.replace('US-', '') ?? null) : null,
    lat: round(station.latitude, 4),
    lon: round(station.longitude, 4),
    tz: station.timezone,
    datum,
    datumM: round(datumM, 3),
    meanSpringRangeM: round(meanSpringRangeM(constituents), 3),
    afterBrestMin: afterBrestMin(station, brest),
    credit: american ? `${station.attribution}. ${NOAA_CREDIT}` : station.attribution,
    constituents,
  };
}

export function choosePorts(stations: Station[], isKnown: (constituent: string) => boolean): Port[] {
  const lost = Object.keys(EUROPEAN_NAMES).filter((id) => !stations.some((station) => station.id === id));
  if (lost.length) throw new Error(`No longer in the database: ${lost.join(', ')}`);
  const brest = stations.find(({ id }) => id === BREST)!;
  const ports = stations
    .filter((station) => station.id in EUROPEAN_NAMES || isUsReference(station))
    .map((station) => portOf(station, brest));

  // Offshore platforms are filed under a zone with no summer time.
  const ashore = ports.filter(({ tz }) => !tz.startsWith('Etc/'));
  const label = ({ name, state, country }: Port) => [name, state, country].join();
  const namesakes = countBy(ports, label);
  const finished = ports.map((port) => ({
    ...port,
    constituents: port.constituents.filter(({ name }) => isKnown(name)),
    tz: ashore.includes(port) ? port.tz : nearestTo(port, ashore)!.tz,
    name: namesakes[label(port)]! > 1 ? `${port.name} (${port.id.replace('noaa/', 'NOAA ')})` : port.name,
  }));
  return sortBy(finished, 'id');
}
