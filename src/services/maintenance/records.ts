import differenceBy from 'lodash/differenceBy';
import { extensionOf, type Receipt } from '../../lib/maintenance/receipt';
import type { ServiceRecord } from '../../lib/maintenance/task';
import { deleteRecordRow, deleteTaskRows, writeServiceRecord } from '../db/maintenance';
import { files } from '../device/files';
import { newId } from '../newId';

const folderOf = (taskId: string) => `receipts/${taskId}`;

/** A file left behind harms no record, so a failure here is not the skipper's concern. */
const discard = (paths: string[]) => Promise.allSettled(paths.map((path) => files.remove(path)));
const pathsOf = (receipts: Receipt[]) => receipts.map(({ uri }) => uri);

/**
 * Attachments that are not among those `stored` with the record have just been picked. They are copied in before the
 * row is written, so that no record ever names a file that is not there.
 */
export async function saveServiceRecord(record: ServiceRecord, stored: Receipt[]) {
  const attachments: Receipt[] = [];
  try {
    for (const receipt of record.attachments) {
      const fresh = !pathsOf(stored).includes(receipt.uri);
      const uri = fresh ? `${folderOf(record.taskId)}/${newId()}.${extensionOf(receipt.mime)}` : receipt.uri;
      if (fresh) await files.copyIn(receipt.uri, uri);
      attachments.push({ ...receipt, uri });
    }
    await writeServiceRecord({ ...record, attachments });
  } catch (error) {
    await discard(pathsOf(differenceBy(attachments, stored, 'uri')));
    throw error;
  }
  await discard(pathsOf(differenceBy(stored, attachments, 'uri')));
}

export async function deleteServiceRecord(record: ServiceRecord) {
  await deleteRecordRow(record);
  await discard(pathsOf(record.attachments));
}

export async function deleteTask(id: string) {
  await deleteTaskRows(id);
  await discard([folderOf(id)]);
}
