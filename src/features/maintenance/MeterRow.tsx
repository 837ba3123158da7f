import { useState } from 'react';
import * as z from 'zod/mini';
import { t } from '../../i18n';
import { writeDate } from '../../i18n/writeDate';
import { dayOf } from '../../lib/calendar/day';
import type { EngineMeter } from '../../lib/maintenance/task';
import { writeMeter } from '../../services/db/maintenance';
import { RowCard } from '../../ui/Card';
import { confirm } from '../../ui/confirm';
import { FormSheet } from '../../ui/form/FormSheet';
import { NumberField } from '../../ui/form/NumberField';
import { requiredNumber } from '../../ui/form/rules';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { HOURS_LIMITS } from './hoursLimits';
import { writeHours } from './words';

const meterRules = z.object({ hours: requiredNumber(HOURS_LIMITS) });

const meansToSetBack = (last: number, hours: number) =>
  confirm({
    title: t('maintenance.meter.lower.title'),
    text: t('maintenance.meter.lower.text', { last: writeHours(last), hours: writeHours(hours) }),
    yes: t('maintenance.meter.lower.yes'),
    no: t('common.discard.no'),
  });

export function MeterRow({ meter }: { meter: EngineMeter | null }) {
  const [reading, setReading] = useState(false);
  async function save({ hours }: { hours: number }) {
    if (meter && hours < meter.hours && !(await meansToSetBack(meter.hours, hours))) return false;
    await writeMeter(hours);
  }
  return (
    <>
      <RowCard>
        <Row
          icon="av-timer"
          label={t('maintenance.meter.title')}
          summary={
            meter
              ? t('maintenance.meter.read', { day: writeDate(dayOf(meter.updatedAt)) })
              : t('maintenance.meter.unset')
          }
          end={
            meter ? (
              <Text kind="section" role="none">
                {writeHours(meter.hours)}
              </Text>
            ) : undefined
          }
          onPress={() => setReading(true)}
        />
      </RowCard>
      {reading && (
        <FormSheet
          title={t('maintenance.meter.title')}
          schema={meterRules}
          initial={{ hours: meter?.hours ?? null }}
          onSave={save}
          onClose={() => setReading(false)}
        >
          {({ field }) => <NumberField label={t('maintenance.meter.field')} {...field('hours')} />}
        </FormSheet>
      )}
    </>
  );
}
