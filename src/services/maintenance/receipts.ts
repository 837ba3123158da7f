import { t } from '../../i18n';
import { fileNameFor } from '../../lib/export/fileName';
import { extensionOf, type Receipt } from '../../lib/maintenance/receipt';
import { files } from '../device/files';
import { shareSheet } from '../device/shareSheet';
import { viewer } from '../device/viewer';

export async function addressOf({ uri, name }: Receipt) {
  const address = await files.uriOf(uri);
  if (!address) throw new Error(t('maintenance.receipt.missing', { name }));
  return address;
}

export async function shareReceipt(receipt: Receipt) {
  const { name, mime } = receipt;
  const safeName = fileNameFor(name.replace(/\.\w+$/, ''), extensionOf(mime));
  await shareSheet.file(await addressOf(receipt), { name: safeName, mime });
}

/** In the system's viewer, or else in the share sheet, from which an iPhone previews it. */
export async function openReceipt(receipt: Receipt) {
  if (!(await viewer.show(await addressOf(receipt), receipt.mime))) await shareReceipt(receipt);
}
