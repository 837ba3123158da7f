import * as z from 'zod/mini';
import { useToday } from '../../hooks/useToday';
import { t } from '../../i18n';
import { writeDate } from '../../i18n/writeDate';
import { dayOf } from '../../lib/calendar/day';
import type { Receipt } from '../../lib/maintenance/receipt';
import type { EngineMeter, MaintenanceTask, ServiceRecord, Work } from '../../lib/maintenance/task';
import { deleteServiceRecord, saveServiceRecord } from '../../services/maintenance/records';
import { newId } from '../../services/newId';
import { confirm } from '../../ui/confirm';
import { DeleteButton } from '../../ui/DeleteButton';
import { DateField, requiredDay } from '../../ui/form/DateField';
import { FormSheet } from '../../ui/form/FormSheet';
import { NumberField } from '../../ui/form/NumberField';
import { NOTE_CHARS, optionalNumber, optionalText } from '../../ui/form/rules';
import { TextField } from '../../ui/form/TextField';
import { HOURS_LIMITS } from './hoursLimits';
import { ReceiptsField } from './ReceiptsField';
import { writeHours } from './words';

const recordRules = z.object({
  doneOn: requiredDay({ notFuture: true }),
  engineHours: optionalNumber(HOURS_LIMITS),
  cost: optionalNumber({ least: 0, most: 99_999_999 }),
  notes: optionalText(NOTE_CHARS),
  attachments: z.custom<Receipt[]>(),
});

/** Asks about hours that would leave the task's count wrong. A record for an earlier day changes no count. */
async function hoursAccepted(
  { intervalHours, lastDoneOn, lastDoneHours }: MaintenanceTask,
  { doneOn, engineHours }: Work,
) {
  if (!intervalHours || (lastDoneOn && doneOn < lastDoneOn)) return true;
  const ask = (doubt: 'noHours' | 'fewerHours', values?: Record<string, string>) =>
    confirm({
      title: t(`maintenance.record.${doubt}.title`),
      text: t(`maintenance.record.${doubt}.text`, values),
      yes: t('maintenance.record.saveAnyway'),
      no: t('common.discard.no'),
    });
  if (engineHours === null) return ask('noHours');
  if (!lastDoneOn || lastDoneHours === null || engineHours >= lastDoneHours) return true;
  return ask('fewerHours', { last: writeHours(lastDoneHours), hours: writeHours(engineHours) });
}

type Props = {
  task: MaintenanceTask;
  meter: EngineMeter | null;
  record?: ServiceRecord;
  onClose: () => void;
};

/** Edits `record`, or adds one. */
export function RecordSheet({ task, meter, record, onClose }: Props) {
  const today = useToday();
  const meterDay = meter && dayOf(meter.updatedAt);
  // An older reading is only a hint: taken as today's, it would pass for a fact.
  const blank = {
    doneOn: today,
    engineHours: meter && meterDay === today ? meter.hours : null,
    cost: null,
    attachments: [],
  };

  async function save(typed: z.output<typeof recordRules>) {
    if (!record && !(await hoursAccepted(task, typed))) return false;
    const saved = { ...typed, notes: typed.notes || null, id: record?.id ?? newId(), taskId: task.id };
    await saveServiceRecord(saved, record?.attachments ?? []);
  }
  const meterHint =
    meter && meterDay
      ? t('maintenance.record.fromMeter', { hours: writeHours(meter.hours), day: writeDate(meterDay) })
      : undefined;
  return (
    <FormSheet
      title={t('maintenance.record.title')}
      schema={recordRules}
      initial={{ ...(record ?? blank), notes: record?.notes ?? '' }}
      onSave={save}
      onClose={onClose}
    >
      {({ field }) => (
        <>
          <DateField label={t('maintenance.record.doneOn')} {...field('doneOn')} />
          <NumberField
            label={t('maintenance.record.engineHours')}
            hint={meterHint}
            {...field('engineHours')}
          />
          <NumberField label={t('maintenance.record.cost')} {...field('cost')} />
          <TextField multiline label={t('maintenance.record.notes')} {...field('notes')} />
          <ReceiptsField {...field('attachments')} />
          {record && (
            <DeleteButton
              label={t('maintenance.record.delete')}
              question={t('maintenance.record.deleteQuestion')}
              text={t('maintenance.record.deleteText', { day: writeDate(record.doneOn) })}
              onDelete={() => deleteServiceRecord(record).then(onClose)}
            />
          )}
        </>
      )}
    </FormSheet>
  );
}
