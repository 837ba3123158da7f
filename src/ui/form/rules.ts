import round from 'lodash/round';
import * as z from 'zod/mini';
import { t } from '../../i18n';
import { inUnit, type Unit } from '../../lib/units/measures';

/** In stored units; `unit` is how a limit is worded. */
type Limits = { above?: number; least?: number; most: number; whole?: boolean; unit?: Unit };

function numberFault(value: number | null, limits: Limits): string | undefined {
  const { above = -Infinity, least = -Infinity, most, whole, unit } = limits;
  const limit = (stored: number) =>
    unit && stored
      ? t('common.measure', { value: round(inUnit(stored, unit), 2), unit: t(`common.unit.${unit}`) })
      : stored;
  if (value === null) return t('common.field.required');
  if (Number.isNaN(value)) return t('common.field.unreadable');
  if (value <= above) return t('common.field.above', { limit: limit(above) });
  if (value < least) return t('common.field.least', { limit: limit(least) });
  if (value > most) return t('common.field.most', { limit: limit(most) });
  if (whole && !Number.isInteger(value)) return t('common.field.whole');
}

/** A rule from a function that words what is wrong with a value, if anything is. */
export const ruleFrom = <Value>(faultOf: (value: Value) => string | undefined) =>
  z.custom<Value>((value) => !faultOf(value as Value), { error: ({ input }) => faultOf(input as Value) });

export const requiredNumber = (limits: Limits) =>
  z.pipe(
    ruleFrom<number | null>((value) => numberFault(value, limits)),
    z.number(),
  );

export const optionalNumber = (limits: Limits) =>
  ruleFrom<number | null>((value) => (value === null ? undefined : numberFault(value, limits)));

const NAME_CHARS = 120;
export const NOTE_CHARS = 5000;

/** Trimmed; may be empty. */
export const optionalText = (limit = NAME_CHARS) =>
  z.string().check(z.trim(), z.maxLength(limit, t('common.field.tooLong', { limit })));

export const requiredText = (limit = NAME_CHARS) =>
  optionalText(limit).check(z.minLength(1, t('common.field.required')));
