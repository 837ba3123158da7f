import { t } from '../../i18n';
import { fileNameFor } from '../../lib/export/fileName';
import { logAsCsv } from '../../lib/logbook/csv';
import type { Passage } from '../../lib/logbook/passage';
import { readEntries } from '../db/logbook';
import { shareSheet } from '../device/shareSheet';

/** A null passage shares the entries that belong to none. */
export async function shareLog(passage: Passage | null) {
  const entries = await readEntries(passage?.id ?? null);
  const csv = logAsCsv(entries, passage, (column) => t(`logbook.csv.${column}`));
  const words = [t('logbook.fileName'), passage?.startedOn, passage?.departurePort, passage?.destinationPort];
  await shareSheet.text(csv, { name: fileNameFor(words.join(' '), 'csv'), mime: 'text/csv' });
}
