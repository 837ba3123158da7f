import { set } from 'date-fns/set';
import { noonOf, type Day } from '../calendar/day';
import type { Clock } from '../calendar/readClock';
import { HOUR_MS, MINUTE_MS } from '../units/time';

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

/** Moves a stamp to a day and time, in the zone where it was made. Left as it read, it keeps its seconds. */
export function restamp(stamp: Stamp, day: Day, clock: Clock): Stamp {
  const { t, utcOffsetMin } = stamp;
  const wall = Date.parse(day) + clock.hours * HOUR_MS + clock.minutes * MINUTE_MS;
  if (Math.floor(wallMs(stamp) / MINUTE_MS) === wall / MINUTE_MS) return { t, utcOffsetMin };
  // Only the phone's own zone can tell when its clocks change.
  if (stampAt(t).utcOffsetMin === utcOffsetMin) return stampAt(set(noonOf(day), clock).getTime());
  return { t: wall - utcOffsetMin * MINUTE_MS, utcOffsetMin };
}
