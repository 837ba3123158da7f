import * as z from 'zod/mini';
import { t, type Phrase } from '../../i18n';
import { SEA_LEVEL_HPA } from '../../lib/barometer/reading';
import { readClock } from '../../lib/calendar/readClock';
import { writePosition } from '../../lib/geo/notation';
import type { LatLon } from '../../lib/geo/sphere';
import { positionOf, type LogEntry } from '../../lib/logbook/entry';
import { readAngle } from '../../lib/logbook/readAngle';
import { localClockOf, localDayOf, restamp } from '../../lib/logbook/stamp';
import type { PressureUnit } from '../../lib/units/measures';
import { requiredDay } from '../../ui/form/DateField';
import { NOTE_CHARS, optionalNumber, optionalText, ruleFrom } from '../../ui/form/rules';

const MOST_SOG_KN = 150;

/** An entry as its form shows it. */
export function typedEntry(entry: LogEntry) {
  const position = positionOf(entry);
  const [lat = '', lon = ''] = position ? writePosition(position).split(' ') : [];
  const { note, cogDeg, sogKn, pressureHpa } = entry;
  return {
    note: note ?? '',
    day: localDayOf(entry),
    clock: localClockOf(entry),
    lat,
    lon,
    cogDeg,
    sogKn,
    pressureHpa,
  };
}

const clockRule = z.pipe(
  z.pipe(z.string(), z.transform(readClock)),
  z.object({ hours: z.number(), minutes: z.number() }, { error: () => t('calendar.unreadableTime') }),
);

const angleRule = (axis: keyof LatLon) =>
  ruleFrom<string>((text) =>
    text.trim() && readAngle(text, axis) === null ? t(`logbook.entry.fault.${axis}`) : undefined,
  );

/** Checks the form and gives the corrected entry. What was not retyped keeps all its digits. */
export function entryRules(entry: LogEntry, unit: PressureUnit) {
  const shown = typedEntry(entry);
  const fields = z.object({
    note: optionalText(NOTE_CHARS),
    day: requiredDay(),
    clock: clockRule,
    lat: angleRule('lat'),
    lon: angleRule('lon'),
    cogDeg: optionalNumber({ least: 0, most: 360 }),
    sogKn: optionalNumber({ least: 0, most: MOST_SOG_KN }),
    // On a mountain lake, the sensor logs less than any storm brings.
    pressureHpa: optionalNumber({
      least: Math.min(SEA_LEVEL_HPA.least, entry.pressureHpa ?? Infinity),
      most: SEA_LEVEL_HPA.most,
      unit,
    }),
  });

  return z.pipe(
    fields,
    z.transform(({ note, day, clock, lat: latText, lon: lonText, ...readings }, { issues }): LogEntry => {
      const refuse = (field: string, fault: Phrase) =>
        issues.push({ code: 'custom', input: null, path: [field], message: t(fault) });
      const stamp = restamp(entry, day, clock);
      const lat = latText === shown.lat ? entry.lat : readAngle(latText, 'lat');
      const lon = lonText === shown.lon ? entry.lon : readAngle(lonText, 'lon');

      if (stamp.t !== entry.t && stamp.t > Date.now()) refuse('clock', 'calendar.futureTime');
      if ((lat === null) !== (lon === null))
        refuse(lat === null ? 'lat' : 'lon', 'logbook.entry.fault.halfPosition');
      else if (lat === null && !note && entry.kind !== 'mob') refuse('note', 'logbook.entry.fault.blank');

      const accuracyM = lat === entry.lat && lon === entry.lon ? entry.accuracyM : null;
      return { ...entry, ...readings, ...stamp, lat, lon, accuracyM, note: note || null };
    }),
  );
}
