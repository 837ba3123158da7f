import memoize from 'lodash/memoize';
import type { Day } from '../calendar/day';
import { DAY_MS, MINUTE_MS } from '../units/time';
import type { Span } from './table';

// Not @date-fns/tz: it reads Intl's `timeZoneName`, which Hermes gets wrong on iOS. Numeric parts are right.
const wallClockOf = memoize((timeZone: string) => {
  const part = 'numeric';
  const parts = { year: part, month: part, day: part, hour: part, minute: part } as const;
  return new Intl.DateTimeFormat('en-US', { timeZone, hour12: false, ...parts });
});

/** How far the zone's clocks are ahead of UTC at `t`. */
export function offsetMs(tz: string, t: number) {
  const [month, day, year, hour, minute] = wallClockOf(tz).format(t).match(/\d+/g)!.map(Number);
  // Some engines write midnight as 24.
  return Date.UTC(year!, month! - 1, day, hour! % 24, minute) - Math.floor(t / MINUTE_MS) * MINUTE_MS;
}

/** What the zone's calendar and 24-hour clock show at `t`, whatever the phone's own zone. */
export function wallTime(tz: string, t: number): { day: Day; clock: string } {
  const iso = new Date(t + offsetMs(tz, t)).toISOString();
  return { day: iso.slice(0, 10), clock: iso.slice(11, 16) };
}

/** Tries the offsets of the days either side, since the Azores skip and repeat midnight itself. */
function dayStart(tz: string, utcMidnight: number) {
  const guesses = [-DAY_MS, DAY_MS].map((away) => utcMidnight - offsetMs(tz, utcMidnight + away));
  if (guesses[0] === guesses[1]) return guesses[0]!;
  return Math.min(...guesses.filter((t) => t + offsetMs(tz, t) >= utcMidnight));
}

/** 23, 24 or 25 hours. */
export function spanOfDay(tz: string, day: Day): Span {
  const utcMidnight = Date.parse(day);
  return { from: dayStart(tz, utcMidnight), to: dayStart(tz, utcMidnight + DAY_MS) };
}
