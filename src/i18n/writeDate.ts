import { format } from 'date-fns/format';
import { noonOf, type Day } from '../lib/calendar/day';
import { t } from '.';

/** A calendar day in words, which no country reads the wrong way round. */
export const writeDate = (day: Day, pattern: 'short' | 'full' | 'month' | 'weekday' = 'short') =>
  format(noonOf(day), t(`calendar.pattern.${pattern}`));
