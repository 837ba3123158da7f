import { isFresh, type Fix } from '../fix/fix';
import type { LatLon } from '../geo/sphere';
import type { Stamp } from './stamp';

export type LogEntry = Stamp & {
  id: string;
  /** Null for a man overboard incident that ended with no passage open. */
  passageId: string | null;
  kind: 'position' | 'note' | 'mob';
  lat: number | null;
  lon: number | null;
  accuracyM: number | null;
  cogDeg: number | null;
  sogKn: number | null;
  pressureHpa: number | null;
  note: string | null;
};

/** What an entry takes from a fix: all blank without one. */
export const readingsOf = (fix: Fix | null) => ({
  lat: fix?.lat ?? null,
  lon: fix?.lon ?? null,
  accuracyM: fix?.accuracyM ?? null,
  cogDeg: fix?.cogDeg ?? null,
  sogKn: fix?.sogKn ?? null,
});

export const positionOf = ({ lat, lon }: Pick<LogEntry, 'lat' | 'lon'>): LatLon | null =>
  lat === null || lon === null ? null : { lat, lon };

/** The fix to log at `now`. A weak one will do, since the entry keeps its accuracy; an old one will not. */
export const freshFix = (
  { latestUsable, latest }: Record<'latestUsable' | 'latest', Fix | null>,
  now: number,
) => [latestUsable, latest].find((fix) => fix && isFresh(fix, now)) ?? null;
