import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isValid } from 'date-fns/isValid';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

/** A calendar day, 'YYYY-MM-DD'. It has no time zone, and days compare as text. */
export type Day = string;

export const FIRST_YEAR = 1950;
export const LAST_YEAR = 2099;

/** In the phone's time zone. */
export const dayOf = (time: number | Date): Day => lightFormat(time, 'yyyy-MM-dd');

/** Noon, which no change of the clocks skips. */
export const noonOf = (day: Day) => parseISO(`${day}T12:00`);

export function isDay(text: string) {
  const year = Number(/^(\d{4})-\d\d-\d\d$/.exec(text)?.[1]);
  return year >= FIRST_YEAR && year <= LAST_YEAR && isValid(noonOf(text));
}

export const dayAfter = (day: Day, days: number) => dayOf(addDays(noonOf(day), days));

export const daysBetween = (from: Day, to: Day) => differenceInCalendarDays(noonOf(to), noonOf(from));
