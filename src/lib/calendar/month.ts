import { addMonths } from 'date-fns/addMonths';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { startOfMonth } from 'date-fns/startOfMonth';
import chunk from 'lodash/chunk';
import { dayAfter, dayOf, noonOf, type Day } from './day';

export const monthsAfter = (day: Day, months: number) => dayOf(addMonths(noonOf(day), months));

export const inSameMonth = (a: Day, b: Day) => a.slice(0, 7) === b.slice(0, 7);

/** The weeks, from Monday, that hold this day's month. Always six, so that the page keeps its height. */
export function weeksAround(day: Day): Day[][] {
  const start = startOfISOWeek(startOfMonth(noonOf(day)));
  const end = noonOf(dayAfter(dayOf(start), 6 * 7 - 1));
  return chunk(eachDayOfInterval({ start, end }).map(dayOf), 7);
}
