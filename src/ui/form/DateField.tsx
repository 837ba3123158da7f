import { useState } from 'react';
import { Keyboard } from 'react-native';
import * as z from 'zod/mini';
import { t } from '../../i18n';
import { writeDate } from '../../i18n/writeDate';
import { dayAfter, dayOf, FIRST_YEAR, isDay, LAST_YEAR, type Day } from '../../lib/calendar/day';
import { readDay, type DayReading } from '../../lib/calendar/readDay';
import { Button } from '../Button';
import { Inline, Stack } from '../Stack';
import { CalendarSheet } from './CalendarSheet';
import { FieldButton } from './FieldButton';
import { ruleFrom } from './rules';
import { TextField, type FieldWords } from './TextField';

type Props = FieldWords & {
  /** Null is empty. Text that is not yet one day is reported as typed: the rules below, or `isDay`, refuse it. */
  value: Day | null;
  onChange: (value: Day | null) => void;
  /** A month alone stands for its last day, as on a flare. */
  monthEnds?: boolean;
};

const NEAR_DAYS = ['yesterday', 'today', 'tomorrow'] as const;
const presentDay = () => dayOf(Date.now());

function readTyped(text: string, monthEnds?: boolean): DayReading {
  const near = NEAR_DAYS.findIndex(
    (word) => t(`calendar.${word}`).toLowerCase() === text.trim().toLowerCase(),
  );
  return near < 0
    ? readDay(text, presentDay(), monthEnds)
    : { day: dayAfter(presentDay(), near - 1), guesses: [] };
}

/** A day, typed or picked. What was understood is shown back in words, and what is in doubt is asked. */
export function DateField({ value, onChange, monthEnds, label, hint, error, grow }: Props) {
  const [typed, setTyped] = useState<{ text: string; value: Day | null; guesses: Day[] }>();
  const [picking, setPicking] = useState(false);
  const day = value && isDay(value) ? value : null;
  const { text, guesses } =
    typed?.value === value ? typed : { text: day ? writeDate(day) : (value ?? ''), guesses: [] };

  function type(next: string) {
    const reading = readTyped(next, monthEnds);
    const reported = reading.day ?? (next.trim() || null);
    setTyped({ text: next, value: reported, guesses: reading.guesses });
    onChange(reported);
  }
  function pick(picked: Day | null) {
    setTyped(undefined);
    onChange(picked);
  }
  function openCalendar() {
    Keyboard.dismiss();
    setPicking(true);
  }

  const question = guesses.length ? t('calendar.which') : undefined;
  return (
    <Stack gap="sm" grow={grow}>
      <Inline align="flex-start">
        <TextField
          grow
          label={label}
          value={text}
          onChange={type}
          placeholder={t(monthEnds ? 'calendar.exampleOrMonth' : 'calendar.example')}
          hint={day ? writeDate(day, 'full') : (question ?? hint)}
          error={error && (question ?? error)}
          autoCorrect={false}
          returnKeyType="done"
          selectTextOnFocus
        />
        <FieldButton icon="calendar-month" label={t('calendar.open', { label })} onPress={openCalendar} />
      </Inline>
      {!!question && (
        <Inline wrap>
          {guesses.map((guess) => (
            <Button key={guess} grow look="outlined" label={writeDate(guess)} onPress={() => pick(guess)} />
          ))}
        </Inline>
      )}
      {picking && (
        <CalendarSheet
          title={label}
          value={day}
          today={presentDay()}
          onPick={pick}
          onClear={value ? () => pick(null) : undefined}
          onClose={() => setPicking(false)}
        />
      )}
    </Stack>
  );
}

type Limits = { notFuture?: boolean };

function dayFault(value: Day | null, { notFuture }: Limits) {
  if (value === null) return t('common.field.required');
  if (!isDay(value)) return t('calendar.unreadable', { first: FIRST_YEAR, last: LAST_YEAR });
  if (notFuture && value > presentDay()) return t('calendar.future');
}

export const requiredDay = (limits: Limits = {}) =>
  z.pipe(
    ruleFrom<Day | null>((value) => dayFault(value, limits)),
    z.string(),
  );

export const optionalDay = (limits: Limits = {}) =>
  ruleFrom<Day | null>((value) => (value === null ? undefined : dayFault(value, limits)));
