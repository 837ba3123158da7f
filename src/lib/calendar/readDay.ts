import { endOfMonth } from 'date-fns/endOfMonth';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';
import uniq from 'lodash/uniq';
import { dayOf, isDay, noonOf, type Day } from './day';

/** `day` when the text can mean only one; otherwise `guesses` holds what it might mean, for the skipper to choose. */
export type DayReading = { day: Day | null; guesses: Day[] };

const LONGEST_SPELLING = 40;

// date-fns patterns.
const WHOLE_DAYS = [
  ...['yyyy M d', 'yyyy MMM d', 'yyyyMMdd', 'ddMMyyyy', 'MMddyyyy'],
  ...['d M', 'M d', 'd MMM', 'MMM d'].flatMap((start) => [`${start} yyyy`, `${start} yy`]),
];
const WHOLE_MONTHS = ['M yyyy', 'MMM yyyy', 'yyyy M', 'yyyy MMM'];
const SHORT_MONTHS = ['M yy', 'MMM yy'];
const YEARLESS = ['d MMM', 'MMM d', 'd M', 'M d'];

/** Numbers and three-letter months with one space between: no weekday, ordinal or punctuation. */
function plainWords(typed: string) {
  const text = typed.normalize('NFKC').toLowerCase();
  const words = text.replace(/(\d)(st|nd|rd|th)\b/g, '$1').match(/\d+|[^\d\s.,/'’–-]+/g) ?? [];
  return words
    .filter((word) => !/^(of$|mon|tue|wed|thu|fri|sat|sun)/.test(word))
    .map((word) => (/\d/.test(word) ? word : word.slice(0, 3).padEnd(3, '?')))
    .join(' ');
}

/**
 * Reads a date as people type it: "2027-04-03", "13/4/27", "3 April 2027". With `monthEnds`, a month such as
 * "06/2028" stands for its last day, as it does on a flare.
 */
export function readDay(typed: string, today: Day, monthEnds = false): DayReading {
  if (typed.length > LONGEST_SPELLING) return { day: null, guesses: [] };
  const text = plainWords(typed);
  // date-fns would take a lone digit for a year, and split a short run of digits anywhere.
  const fits = (pattern: string) =>
    pattern.includes(' ') ? !pattern.endsWith(' yy') || / \d\d$/.test(text) : /^\d{8}$/.test(text);
  const daysBy = (patterns: string[], adjust = (date: Date) => date) =>
    patterns
      .filter(fits)
      .map((pattern) => parse(text, pattern, noonOf(today)))
      .filter(isValid)
      .map((date) => dayOf(adjust(date)))
      .filter(isDay);
  const monthsBy = (patterns: string[]) => (monthEnds ? daysBy(patterns, endOfMonth) : []);

  const [day, ...others] = uniq([...daysBy(WHOLE_DAYS), ...monthsBy(WHOLE_MONTHS)]);
  if (day) return others.length ? { day: null, guesses: [day, ...others] } : { day, guesses: [] };
  return { day: null, guesses: uniq([...monthsBy(SHORT_MONTHS), ...daysBy(YEARLESS)]) };
}
