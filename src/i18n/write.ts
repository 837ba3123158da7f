import { format } from 'date-fns/format';
import { nearestWind } from '../lib/geo/notation';
import { inUnit, NAUTICAL_MILE_M, type LengthUnit, type PressureUnit } from '../lib/units/measures';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../lib/units/time';
import { t } from '.';

type Maybe = number | null | undefined;

/** A dash for what is unknown, and never "-0". */
export function writeNumber(value: Maybe, decimals = 0): string {
  if (value == null || !Number.isFinite(value)) return t('common.unknown');
  return (Number(value.toFixed(decimals)) + 0).toFixed(decimals);
}

function writeMeasure(value: Maybe, decimals: number, unit: LengthUnit | PressureUnit | 'kn' | 'nm') {
  if (value == null) return t('common.unknown');
  return t('common.measure', { value: writeNumber(value, decimals), unit: t(`common.unit.${unit}`) });
}

export const writeLength = (metres: Maybe, unit: LengthUnit, decimals = 0) =>
  writeMeasure(metres && inUnit(metres, unit), decimals, unit);
export const writePressure = (hPa: Maybe, unit: PressureUnit) =>
  writeMeasure(hPa && inUnit(hPa, unit), unit === 'hPa' ? 1 : 2, unit);
export const writeKnots = (knots: Maybe) => writeMeasure(knots, 1, 'kn');
export const writeMiles = (metres: Maybe, decimals = 1) =>
  writeMeasure(metres && metres / NAUTICAL_MILE_M, decimals, 'nm');
/** Metres or feet close by, nautical miles from half a mile. */
export const writeRange = (metres: number, unit: LengthUnit) =>
  metres < NAUTICAL_MILE_M / 2 ? writeLength(metres, unit) : writeMiles(metres);

export const writeWind = (deg: number) => t(`common.wind.${nearestWind(deg)}`);

export function writeSpan(spanMs: number): string {
  const ms = Math.max(0, spanMs);
  const [d, h] = [Math.floor(ms / DAY_MS), Math.floor(ms / HOUR_MS) % 24];
  const min = Math.floor(ms / MINUTE_MS) % 60;
  if (ms < MINUTE_MS) return t('common.span.seconds', { s: Math.floor(ms / SECOND_MS) });
  if (ms < HOUR_MS) return t('common.span.minutes', { min });
  return ms < DAY_MS ? t('common.span.hours', { h, min }) : t('common.span.days', { d, h });
}

export const writeAge = (ageMs: number) => t('common.ago', { span: writeSpan(ageMs) });

/** In the phone's time zone. */
export const writeClock = (time: number | Date) => format(time, t('common.pattern.clock'));
export const writeDay = (time: number | Date) => format(time, t('common.pattern.day'));
export const writeMoment = (time: number | Date) => format(time, t('common.pattern.moment'));

/** The cause of a failure, for the skipper. */
export function writeCause(error: unknown): string {
  const message = error instanceof Error ? error.message : String(error);
  return /is full|no space|ENOSPC|quota/i.test(message) ? t('common.diskFull') : message;
}
