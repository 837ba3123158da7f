import { useState } from 'react';
import { t } from '../../i18n';
import { writeReading } from '../../i18n/writeWeather';
import { warningAt } from '../../lib/barometer/outlook';
import type { PressureReading } from '../../lib/barometer/reading';
import { saveReading } from '../../services/barometer/readings';
import { pressureOutlook } from '../../services/barometer/state';
import { useUnits } from '../../store/settings';
import { Choice } from '../../ui/Choice';
import { DateField } from '../../ui/form/DateField';
import { FormSheet } from '../../ui/form/FormSheet';
import { NumberField } from '../../ui/form/NumberField';
import { TextField } from '../../ui/form/TextField';
import { dismissToast, toast } from '../../ui/toast';
import { blankReading, PRESSURE_UNITS, readingSchema } from './readingForm';

export function ReadingSheet({ onClose }: { onClose: () => void }) {
  const unit = useUnits().pressure;
  const [initial] = useState(() => blankReading(unit, Date.now()));
  async function save(reading: PressureReading) {
    await saveReading(reading);
    // The toast would lie over the storm banner.
    if (warningAt(pressureOutlook.getState(), Date.now())) return dismissToast();
    toast(t('barometer.entry.saved', { reading: writeReading(reading, unit) }));
  }
  return (
    <FormSheet
      title={t('barometer.entry.open')}
      schema={readingSchema}
      initial={initial}
      onSave={save}
      onClose={onClose}
    >
      {({ field }) => (
        <>
          <NumberField label={t('barometer.pressure')} {...field('pressure')} />
          <Choice
            label={t('barometer.entry.unit')}
            hideLabel
            options={PRESSURE_UNITS}
            nameOf={(option) => t(`common.unit.${option}`)}
            {...field('unit')}
          />
          <DateField label={t('barometer.entry.day')} {...field('day')} />
          <TextField
            label={t('barometer.entry.time')}
            inputMode="numeric"
            selectTextOnFocus
            {...field('time')}
          />
        </>
      )}
    </FormSheet>
  );
}
