import { set } from 'date-fns/set';
import clamp from 'lodash/clamp';
import * as z from 'zod/mini';
import { t } from '../../i18n';
import { writeClock, writePressure } from '../../i18n/write';
import { HISTORY_MS, isPlausible, SEA_LEVEL_HPA, type PressureReading } from '../../lib/barometer/reading';
import { dayOf, isDay, noonOf, type Day } from '../../lib/calendar/day';
import { readClock } from '../../lib/calendar/readClock';
import { fromUnit, type PressureUnit } from '../../lib/units/measures';
import { MINUTE_MS } from '../../lib/units/time';
import { requiredDay } from '../../ui/form/DateField';
import { requiredNumber } from '../../ui/form/rules';

export const PRESSURE_UNITS = ['hPa', 'inHg'] as const;

/** The number stays as it was typed, so that choosing the other unit does not change it. */
type Typed = { pressure: number | null; unit: PressureUnit; day: Day | null; time: string };

export const blankReading = (unit: PressureUnit, now: number): Typed => ({
  pressure: null,
  unit,
  day: dayOf(now),
  time: writeClock(now),
});

function pressureFault(pressure: number, unit: PressureUnit) {
  const fitting = PRESSURE_UNITS.find((each) => isPlausible(fromUnit(pressure, each)));
  if (fitting === unit) return;
  if (fitting) return t('barometer.entry.otherUnit', { unit: t(`common.unit.${fitting}`) });
  const { least, most } = SEA_LEVEL_HPA;
  return t('barometer.entry.implausible', {
    least: writePressure(least, unit),
    most: writePressure(most, unit),
  });
}

/** NaN if it is no time. The present minute is taken as it is, since one hour of the year comes twice. */
function momentOf(day: Day, time: string, now: number) {
  if (day === dayOf(now) && time === writeClock(now)) return now - (now % MINUTE_MS);
  const clock = readClock(time);
  return clock && isDay(day) ? set(noonOf(day), clock).getTime() : NaN;
}

function momentFault(moment: number, now: number) {
  if (Number.isNaN(moment)) return t('calendar.unreadableTime');
  if (moment > now) return t('calendar.futureTime');
  if (moment < now - HISTORY_MS) return t('barometer.entry.tooOld');
}

export const readingSchema = z.pipe(
  z.object({
    // Its limits depend on the unit, and come below. Hundreds of pasted digits read as infinity, which zod refuses.
    pressure: z.pipe(
      z.transform((typed: number | null) => typed && clamp(typed, 0, Number.MAX_VALUE)),
      requiredNumber({ most: Infinity }),
    ),
    unit: z.enum(PRESSURE_UNITS),
    day: requiredDay({ notFuture: true }),
    time: z.string(),
  }),
  z.transform(({ pressure, unit, day, time }, { issues }): PressureReading => {
    const now = Date.now();
    const moment = momentOf(day, time, now);
    const faults = { pressure: pressureFault(pressure, unit), time: momentFault(moment, now) };
    for (const [field, message] of Object.entries(faults))
      if (message) issues.push({ code: 'custom', path: [field], message, input: undefined });
    return { t: moment, hPa: fromUnit(pressure, unit), source: 'manual' };
  }),
);
