import groupBy from 'lodash/groupBy';
import times from 'lodash/times';
import union from 'lodash/union';
import { dayAfter, daysBetween, type Day } from '../calendar/day';
import { DAY_MS } from '../units/time';
import type { Passage } from './passage';
import { inUtc, localDayOf, wallMs, type Stamp } from './stamp';

export type LogDay<Entry> = { day: Day; entries: Entry[] };

/** Every day on which the passage has been open. */
export function daysUnderWay({ startedOn, closedOn }: Pick<Passage, 'startedOn' | 'closedOn'>, today: Day) {
  const count = Math.max(0, daysBetween(startedOn, closedOn ?? today)) + 1;
  return times(count, (days) => dayAfter(startedOn, days));
}

/** Newest day first, each from 00:00 to 24:00 local. Each of `expected` is there even when it has no entry. */
export function logByDay<Entry extends Stamp>(entries: Entry[], expected: Day[]): LogDay<Entry>[] {
  // By number: writing out the date of every entry would take most of the time.
  const groups = groupBy(entries, (entry) => Math.floor(wallMs(entry) / DAY_MS));
  const byDay = new Map(Object.entries(groups).map(([n, group]) => [localDayOf(inUtc(+n * DAY_MS)), group]));
  return union([...byDay.keys()], expected)
    .sort()
    .reverse()
    .map((day) => ({ day, entries: byDay.get(day) ?? [] }));
}
