import round from 'lodash/round';
import { useState } from 'react';
import { t } from '../../i18n';
import { fromUnit, inUnit, type Unit } from '../../lib/units/measures';
import { readNumber } from '../../lib/units/readNumber';
import { TextField, type FieldWords } from './TextField';

type Props = FieldWords & {
  /** In metres or hPa when there is a `unit`. Null is empty, and NaN is text that is not a number. */
  value: number | null;
  onChange: (value: number | null) => void;
  unit?: Unit;
  whole?: boolean;
};

/** Reports only what is typed, so a value that is opened and saved untouched keeps all its digits. */
export function NumberField({ value, onChange, unit, whole, label, error, ...words }: Props) {
  const [typed, setTyped] = useState<{ text: string; value: number | null; unit?: Unit }>();
  const written =
    value === null || Number.isNaN(value) ? '' : String(round(unit ? inUnit(value, unit) : value, 2));
  const text = typed && Object.is(typed.value, value) && typed.unit === unit ? typed.text : written;

  function type(next: string) {
    const reading = readNumber(next);
    const shown = reading.kind === 'number' ? reading.value : reading.kind === 'empty' ? null : NaN;
    const stored = shown && unit ? fromUnit(shown, unit) : shown;
    setTyped({ text: next, value: stored, unit });
    onChange(stored);
  }

  const reading = readNumber(text);
  const doubt =
    reading.kind === 'ambiguous' &&
    t('common.field.ambiguous', { large: reading.large, small: reading.small.toFixed(3) });
  return (
    <TextField
      {...words}
      label={unit ? t('common.field.withUnit', { label, unit: t(`common.unit.${unit}`) }) : label}
      error={doubt || error}
      value={text}
      onChange={type}
      inputMode={whole ? 'numeric' : 'decimal'}
      returnKeyType="done"
      selectTextOnFocus
    />
  );
}
