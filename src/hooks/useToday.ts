import { dayOf } from '../lib/calendar/day';
import { MINUTE_MS } from '../lib/units/time';
import { useNow } from './useNow';

/** The phone's calendar day. Midnight falls on a whole minute in every zone. */
export const useToday = () => dayOf(useNow(MINUTE_MS));
