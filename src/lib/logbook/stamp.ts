import { parseISO } from 'date-fns/parseISO';
import type { Day } from '../calendar/day';
import { MINUTE_MS } from '../units/time';

/** A time, with how far ahead of UTC the phone's clock then was, so that it reads the same in any later zone. */
export type Stamp = { t: number; utcOffsetMin: number };

/** In the phone's present time zone. */
export const stampAt = (t: number): Stamp => ({ t, utcOffsetMin: 0 - new Date(t).getTimezoneOffset() });

/** What the phone's clock read, as if that were UTC. */
export const wallMs = ({ t, utcOffsetMin }: Stamp) => t + utcOffsetMin * MINUTE_MS;

/** 2027-06-12 20:00:00 */
export const localTimeOf = (stamp: Stamp) =>
  new Date(wallMs(stamp)).toISOString().slice(0, 19).replace('T', ' ');
export const localDayOf = (stamp: Stamp): Day => localTimeOf(stamp).slice(0, 10);
export const localClockOf = (stamp: Stamp) => localTimeOf(stamp).slice(11, 16);

export const inUtc = (t: number): Stamp => ({ t, utcOffsetMin: 0 });

/** UTC+2, UTC-3:30, UTC */
export function zoneOf({ utcOffsetMin }: Stamp) {
  if (!utcOffsetMin) return 'UTC';
  const [hours, minutes] = [Math.floor(Math.abs(utcOffsetMin) / 60), Math.abs(utcOffsetMin) % 60];
  return `UTC${utcOffsetMin < 0 ? '-' : '+'}${hours}${minutes ? `:${String(minutes).padStart(2, '0')}` : ''}`;
}

/** Moves a stamp to a day and an HH:mm, in the zone where it was made. Left as it read, it keeps its seconds. */
export function restamp(stamp: Stamp, day: Day, clock: string): Stamp {
  if (day === localDayOf(stamp) && clock === localClockOf(stamp)) return stamp;
  const { t, utcOffsetMin } = stamp;
  // Only the phone's own zone can tell when its clocks change.
  if (stampAt(t).utcOffsetMin === utcOffsetMin) return stampAt(parseISO(`${day}T${clock}`).getTime());
  return { t: Date.parse(`${day}T${clock}:00Z`) - utcOffsetMin * MINUTE_MS, utcOffsetMin };
}
