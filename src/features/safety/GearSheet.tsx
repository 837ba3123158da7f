import * as z from 'zod/mini';
import { t } from '../../i18n';
import type { SafetyItem } from '../../lib/safety/checklist';
import { GEAR_CATEGORIES, ZONES, type Zone } from '../../lib/safety/standardGear';
import { deleteSafetyItem, writeSafetyItem } from '../../services/db/safety';
import { newId } from '../../services/newId';
import { RowCard } from '../../ui/Card';
import { Choice } from '../../ui/Choice';
import { DeleteButton } from '../../ui/DeleteButton';
import { DateField, optionalDay } from '../../ui/form/DateField';
import { FormSheet } from '../../ui/form/FormSheet';
import { NumberField } from '../../ui/form/NumberField';
import { requiredNumber, requiredText } from '../../ui/form/rules';
import { TextField } from '../../ui/form/TextField';
import { SwitchRow } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { gearNote } from './gearNote';

const gearRules = z.object({
  label: requiredText(),
  category: z.enum(GEAR_CATEGORIES),
  zone: z.enum(ZONES),
  quantity: requiredNumber({ least: 0, most: 999, whole: true }),
  expiresOn: optionalDay(),
  checked: z.boolean(),
});

export const blankGear = (zone: Zone): SafetyItem => ({
  id: newId(),
  zone,
  category: 'other',
  label: '',
  required: false,
  quantity: 1,
  checked: true,
  expiresOn: null,
  custom: true,
});

type Props = { item: SafetyItem; zone: Zone; onClose: () => void };

export function GearSheet({ item, zone, onClose }: Props) {
  const { id, label, custom } = item;
  return (
    <FormSheet
      title={custom ? t('safety.own') : label}
      schema={gearRules}
      initial={item}
      onSave={(typed) => writeSafetyItem({ ...item, ...typed })}
      onClose={onClose}
    >
      {({ field }) => (
        <>
          {custom ? (
            <TextField label={t('safety.form.label')} hint={t('safety.form.labelHint')} {...field('label')} />
          ) : (
            <Text ink="quiet">{gearNote(item, zone)}</Text>
          )}
          <DateField
            monthEnds
            label={t('safety.form.expiresOn')}
            hint={t('safety.form.expiryHint')}
            {...field('expiresOn')}
          />
          <NumberField whole label={t('safety.form.quantity')} {...field('quantity')} />
          <RowCard>
            <SwitchRow label={t('safety.form.checked')} {...field('checked')} />
          </RowCard>
          {custom && (
            <>
              <Choice
                label={t('safety.form.category')}
                options={GEAR_CATEGORIES}
                nameOf={(category) => t(`safety.category.${category}`)}
                {...field('category')}
              />
              <Choice
                label={t('safety.form.zone')}
                options={ZONES}
                nameOf={(option) => t(`safety.zone.${option}`)}
                {...field('zone')}
              />
              {!!label && (
                <DeleteButton
                  label={t('safety.delete')}
                  question={t('safety.deleteQuestion')}
                  text={t('safety.deleteText', { label })}
                  onDelete={() => deleteSafetyItem(id).then(onClose)}
                />
              )}
            </>
          )}
        </>
      )}
    </FormSheet>
  );
}
