import { Directory, File, Paths } from 'expo-file-system';

/** The app's own lasting storage. Paths are relative, because its root moves when an iPhone app is updated. */
export type Files = {
  /** Makes the folders on the way. A failure leaves no part of a file. */
  write: (path: string, bytes: Uint8Array) => Promise<void>;
  /** Copies a picked file in, likewise. */
  copyIn: (pickedUri: string, path: string) => Promise<void>;
  /** An address to draw or share; null if there is no such file. */
  uriOf: (path: string) => Promise<string | null>;
  /** A file, or a folder with all it holds. It need not exist. */
  remove: (path: string) => Promise<void>;
  freeBytes: () => Promise<number>;
};

const fileAt = (path: string) => new File(Paths.document, path);

async function place(path: string, fill: (part: File) => unknown) {
  const part = fileAt(`${path}.part`);
  part.parentDirectory.create({ intermediates: true, idempotent: true });
  try {
    await fill(part);
    await part.move(fileAt(path), { overwrite: true });
  } catch (error) {
    await files.remove(`${path}.part`);
    throw error;
  }
}

export const files: Files = {
  write: (path, bytes) => place(path, (part) => part.write(bytes)),
  copyIn: (pickedUri, path) => place(path, (part) => new File(pickedUri).copy(part, { overwrite: true })),
  async uriOf(path) {
    const file = fileAt(path);
    return file.exists ? file.uri : null;
  },
  async remove(path) {
    [fileAt(path), new Directory(Paths.document, path)].find((entry) => entry.exists)?.delete();
  },
  freeBytes: async () => Paths.availableDiskSpace,
};
