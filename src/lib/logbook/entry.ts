import type { Fix } from '../fix/fix';
import { MINUTE_MS } from '../units/time';

/** A time, with how far ahead of UTC the phone's clock then was, so that it reads the same in any later zone. */
export type Stamp = { t: number; utcOffsetMin: number };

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

/** In the phone's present time zone. */
export const stampAt = (t: number): Stamp => ({ t, utcOffsetMin: 0 - new Date(t).getTimezoneOffset() });

/** 2027-06-12T20:00:00, as the phone's clock read. */
export const localTimeOf = ({ t, utcOffsetMin }: Stamp) =>
  new Date(t + utcOffsetMin * MINUTE_MS).toISOString().slice(0, 19);

export const localDayOf = (stamp: Stamp) => localTimeOf(stamp).slice(0, 10);

/** What an entry takes from a fix: all blank without one. */
export const readingsOf = (fix: Fix | null) => ({
  lat: fix?.lat ?? null,
  lon: fix?.lon ?? null,
  accuracyM: fix?.accuracyM ?? null,
  cogDeg: fix?.cogDeg ?? null,
  sogKn: fix?.sogKn ?? null,
});
