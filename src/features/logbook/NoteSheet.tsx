import * as z from 'zod/mini';
import { t } from '../../i18n';
import type { LogEntry } from '../../lib/logbook/entry';
import { writeEntry } from '../../services/db/logbook';
import { FormSheet } from '../../ui/form/FormSheet';
import { NOTE_CHARS, requiredText } from '../../ui/form/rules';
import { TextField } from '../../ui/form/TextField';
import { Notice } from '../../ui/Notice';
import { Stack } from '../../ui/Stack';
import { EntryReadings } from './EntryRow';

const noteRules = z.object({ note: requiredText(NOTE_CHARS) });

type Props = { entry: LogEntry; onSaved: () => void; onClose: () => void };

/** The entry's time and readings are those of the tap that opened it, however long the note takes. */
export function NoteSheet({ entry, onSaved, onClose }: Props) {
  return (
    <FormSheet
      title={t('logbook.entry.addNote')}
      schema={noteRules}
      initial={{ note: '' }}
      onSave={({ note }) => writeEntry({ ...entry, note }).then(onSaved)}
      onClose={onClose}
    >
      {(form) => (
        <>
          {entry.lat === null && <Notice tone="caution" text={t('logbook.entry.noFix')} />}
          <TextField multiline autoFocus label={t('logbook.entry.note')} {...form.field('note')} />
          <Stack gap="xs">
            <EntryReadings entry={entry} />
          </Stack>
        </>
      )}
    </FormSheet>
  );
}
