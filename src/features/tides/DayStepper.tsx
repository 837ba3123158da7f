import { useState } from 'react';
import { t } from '../../i18n';
import { writeDate } from '../../i18n/writeDate';
import { dayAfter, isDay, type Day } from '../../lib/calendar/day';
import { Button } from '../../ui/Button';
import { DateField } from '../../ui/form/DateField';
import { FieldButton } from '../../ui/form/FieldButton';
import { Inline, Stack } from '../../ui/Stack';

/** A null day follows the port's today. */
type Props = { day: Day; today: Day; onChange: (day: Day | null) => void };

export function DayStepper({ day, today, onChange }: Props) {
  const [unfinished, setUnfinished] = useState<{ text: string | null }>();
  function choose(text: string | null) {
    const whole = text !== null && isDay(text);
    setUnfinished(whole ? undefined : { text });
    if (whole) onChange(text === today ? null : text);
  }
  const step = (days: 1 | -1) => (
    <FieldButton
      icon={days < 0 ? 'chevron-left' : 'chevron-right'}
      label={t(days < 0 ? 'tides.dayBefore' : 'tides.dayAfter')}
      disabled={!isDay(dayAfter(day, days))}
      onPress={() => choose(dayAfter(day, days))}
    />
  );
  return (
    <Stack gap="xs">
      <Inline align="flex-start">
        {step(-1)}
        <DateField
          grow
          label={t('tides.date')}
          value={unfinished ? unfinished.text : day}
          error={unfinished && t('tides.badDate', { date: writeDate(day) })}
          onChange={choose}
        />
        {step(1)}
      </Inline>
      {day !== today && <Button look="plain" label={t('tides.today')} onPress={() => choose(today)} />}
    </Stack>
  );
}
