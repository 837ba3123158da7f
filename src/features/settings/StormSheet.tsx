import * as z from 'zod/mini';
import { t } from '../../i18n';
import { writePressure } from '../../i18n/write';
import { settingsSchema } from '../../lib/settings/settings';
import { changeSettings } from '../../services/settings';
import { useSettings } from '../../store/settings';
import { FormSheet } from '../../ui/form/FormSheet';
import { NumberField } from '../../ui/form/NumberField';
import { requiredNumber } from '../../ui/form/rules';

const USUAL_HPA = settingsSchema.parse({}).stormDropHpa;

export function StormSheet({ onClose }: { onClose: () => void }) {
  const { stormDropHpa, units } = useSettings();
  const unit = units.pressure;
  return (
    <FormSheet
      title={t('settings.storm.title')}
      schema={z.object({ stormDropHpa: requiredNumber({ least: 1, most: 20, unit }) })}
      initial={{ stormDropHpa }}
      onSave={changeSettings}
      onClose={onClose}
    >
      {({ field }) => (
        <NumberField
          label={t('settings.storm.field')}
          hint={t('settings.storm.hint', { usual: writePressure(USUAL_HPA, unit) })}
          unit={unit}
          {...field('stormDropHpa')}
        />
      )}
    </FormSheet>
  );
}
