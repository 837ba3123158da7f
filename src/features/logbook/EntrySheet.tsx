import { t } from '../../i18n';
import { writeDate } from '../../i18n/writeDate';
import type { LogEntry } from '../../lib/logbook/entry';
import { localClockOf, localDayOf, zoneOf } from '../../lib/logbook/stamp';
import { deleteEntry, writeEntry } from '../../services/db/logbook';
import { useUnits } from '../../store/settings';
import { DeleteButton } from '../../ui/DeleteButton';
import { DateField } from '../../ui/form/DateField';
import { FormSheet } from '../../ui/form/FormSheet';
import { NumberField } from '../../ui/form/NumberField';
import { TextField } from '../../ui/form/TextField';
import { Inline } from '../../ui/Stack';
import { entryRules, typedEntry } from './entryRules';

type Props = { entry: LogEntry; isNew: boolean; onClose: () => void };

export function EntrySheet({ entry, isNew, onClose }: Props) {
  const { pressure } = useUnits();
  const when = { day: writeDate(localDayOf(entry)), time: localClockOf(entry) };
  return (
    <FormSheet
      title={t(isNew ? 'logbook.entry.new' : 'logbook.entry.edit')}
      schema={entryRules(entry, pressure)}
      initial={typedEntry(entry)}
      onSave={writeEntry}
      onClose={onClose}
    >
      {({ field }) => (
        <>
          <TextField multiline label={t('logbook.entry.note')} {...field('note')} />
          <DateField label={t('logbook.entry.date')} {...field('day')} />
          <Inline align="flex-start">
            <TextField
              grow
              inputMode="numeric"
              selectTextOnFocus
              label={t('logbook.entry.time', { zone: zoneOf(entry) })}
              {...field('clock')}
            />
            <NumberField grow label={t('logbook.entry.pressure')} unit={pressure} {...field('pressureHpa')} />
          </Inline>
          <Inline align="flex-start">
            {(['lat', 'lon'] as const).map((axis) => (
              <TextField
                key={axis}
                grow
                autoCorrect={false}
                autoCapitalize="characters"
                label={t(`logbook.entry.${axis}`)}
                {...field(axis)}
              />
            ))}
          </Inline>
          <Inline align="flex-start">
            <NumberField grow label={t('logbook.entry.cog')} {...field('cogDeg')} />
            <NumberField grow label={t('logbook.entry.sog')} {...field('sogKn')} />
          </Inline>
          {!isNew && (
            <DeleteButton
              label={t('logbook.entry.delete')}
              question={t('logbook.entry.deleteQuestion')}
              text={t('logbook.entry.deleteText', when)}
              onDelete={() => deleteEntry(entry.id).then(onClose)}
            />
          )}
        </>
      )}
    </FormSheet>
  );
}
