/** `uri` is a path inside the app's storage, and `name` is only ever shown. */
export type Receipt = { uri: string; mime: string; name: string };

export const RECEIPT_LIMIT_MB = 20;
export const RECEIPTS_PER_RECORD = 10;
export const PDF_MIME = 'application/pdf';

/** The first extension is the one that we give. */
const EXTENSIONS = new Map([
  [PDF_MIME, ['pdf']],
  ['image/jpeg', ['jpg', 'jpeg']],
  ['image/png', ['png']],
  ['image/webp', ['webp']],
  ['image/gif', ['gif']],
  ['image/heic', ['heic']],
  ['image/heif', ['heif']],
]);

export const extensionOf = (mime: string) => EXTENSIONS.get(mime)?.[0] ?? 'bin';

/** The type to keep a picked file under, or why it cannot be kept. Some pickers give no type, so the name may. */
export function judgeReceipt({ name, mime, bytes }: { name: string; mime: string; bytes: number }) {
  const extension = name.toLowerCase().split('.').at(-1) ?? '';
  const known = EXTENSIONS.has(mime) ? mime : [...EXTENSIONS].find(([, all]) => all.includes(extension))?.[0];
  if (!known) return { fault: 'wrongKind' } as const;
  if (bytes === 0) return { fault: 'empty' } as const;
  if (bytes > RECEIPT_LIMIT_MB * 1024 ** 2) return { fault: 'tooLarge' } as const;
  return { mime: known };
}
