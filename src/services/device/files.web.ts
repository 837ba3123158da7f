import type { Files } from './files';

const objectUrls = new Map<string, string>();
/** Tiles come a column at a time, and finding their folder takes longer than writing one. */
let last: { path: string; folder: FileSystemDirectoryHandle } | undefined;

async function folderAt(names: string[], create: boolean) {
  const path = names.join('/');
  if (last?.path === path) return last.folder;
  let folder = await navigator.storage.getDirectory();
  for (const name of names) folder = await folder.getDirectoryHandle(name, { create });
  last = { path, folder };
  return folder;
}

async function locate(path: string, create: boolean) {
  const names = ['files', ...path.split('/')];
  return { folder: await folderAt(names.slice(0, -1), create), name: names.at(-1) as string };
}

function unlessMissing(error: unknown) {
  if (error instanceof DOMException && error.name === 'NotFoundError') return null;
  throw error;
}

function forget(path: string) {
  for (const [known, url] of objectUrls) {
    if (known !== path && !known.startsWith(`${path}/`)) continue;
    URL.revokeObjectURL(url);
    objectUrls.delete(known);
  }
}

async function store(path: string, data: FileSystemWriteChunkType) {
  const { folder, name } = await locate(path, true);
  try {
    const file = await (await folder.getFileHandle(name, { create: true })).createWritable();
    await file.write(data);
    await file.close();
  } catch (error) {
    await files.remove(path);
    throw error;
  }
  objectUrls.delete(path);
}

async function objectUrlOf(path: string) {
  const { folder, name } = await locate(path, false);
  const url = URL.createObjectURL(await (await folder.getFileHandle(name)).getFile());
  objectUrls.set(path, url);
  return url;
}

async function namesOfFolders(path: string) {
  const { folder, name } = await locate(path, false);
  const names = [];
  for await (const entry of (await folder.getDirectoryHandle(name)).values())
    if (entry.kind === 'directory') names.push(entry.name);
  return names;
}

export const files: Files = {
  write: (path, bytes) => store(path, bytes as BufferSource),
  async writeInParts(path, fill) {
    const parts: Blob[] = [];
    await fill((text) => parts.push(new Blob([text])));
    await store(path, new Blob(parts));
  },
  copyIn: async (pickedUri, path) => store(path, await (await fetch(pickedUri)).blob()),
  uriOf: async (path) => objectUrls.get(path) ?? objectUrlOf(path).catch(unlessMissing),
  folderUri: () => null,
  foldersIn: async (path) => (await namesOfFolders(path).catch(unlessMissing)) ?? [],
  async remove(path) {
    forget(path);
    await locate(path, false)
      .then(({ folder, name }) => folder.removeEntry(name, { recursive: true }))
      .catch(unlessMissing)
      .finally(() => (last = undefined));
  },
  async freeBytes() {
    const { quota = 0, usage = 0 } = await navigator.storage.estimate();
    return quota - usage;
  },
};
