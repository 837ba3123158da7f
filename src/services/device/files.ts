import { Directory, File, Paths } from 'expo-file-system';

/** The app's own lasting storage. Paths are relative, because its root moves when an iPhone app is updated. */
export type Files = {
  /** Makes the folders on the way. A failure leaves no part of a file. */
  write: (path: string, bytes: Uint8Array) => Promise<void>;
  /** Likewise, for a text too long to hold whole. */
  writeInParts: (path: string, fill: (append: (text: string) => void) => Promise<void>) => Promise<void>;
  /** Copies a picked file in, likewise. */
  copyIn: (pickedUri: string, path: string) => Promise<void>;
  /** An address to draw or share; null if there is no such file. */
  uriOf: (path: string) => Promise<string | null>;
  /** The `file://` address of a folder, with no last slash; null in the browser, which has none. */
  folderUri: (path: string) => string | null;
  /** The names of the folders in a folder, which need not exist. */
  foldersIn: (path: string) => Promise<string[]>;
  /** A file, or a folder with all it holds. It need not exist. */
  remove: (path: string) => Promise<void>;
  freeBytes: () => Promise<number>;
};

const fileAt = (path: string) => new File(Paths.document, path);
const folderAt = (path: string) => new Directory(Paths.document, path);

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
  writeInParts: (path, fill) =>
    place(path, (part) => {
      part.write('');
      return fill((text) => part.write(text, { append: true }));
    }),
  copyIn: (pickedUri, path) => place(path, (part) => new File(pickedUri).copy(part, { overwrite: true })),
  async uriOf(path) {
    const file = fileAt(path);
    return file.exists ? file.uri : null;
  },
  folderUri: (path) => folderAt(path).uri.replace(/\/$/, ''),
  async foldersIn(path) {
    const folder = folderAt(path);
    const entries = folder.exists ? folder.list() : [];
    return entries.filter((entry) => entry instanceof Directory).map((entry) => entry.name);
  },
  async remove(path) {
    [fileAt(path), folderAt(path)].find((entry) => entry.exists)?.delete();
  },
  freeBytes: async () => Paths.availableDiskSpace,
};
