import fs from 'node:fs';
import { basename, dirname, join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { phone, phoneFolder } from '../phone';

class Entry {
  constructor(...parts) {
    this.path = join(
      ...parts.map((part) => part.path ?? (part.startsWith('file:') ? fileURLToPath(part) : part)),
    );
  }
  get uri() {
    return pathToFileURL(this.path).href;
  }
  get name() {
    return basename(this.path);
  }
  get parentDirectory() {
    return new Directory(dirname(this.path));
  }
  delete() {
    fs.rmSync(this.path, { recursive: true });
  }
}

export class Directory extends Entry {
  get exists() {
    return !!fs.statSync(this.path, { throwIfNoEntry: false })?.isDirectory();
  }
  create({ intermediates, idempotent } = {}) {
    if (!(idempotent && this.exists)) fs.mkdirSync(this.path, { recursive: intermediates });
    return this;
  }
  list() {
    return fs
      .readdirSync(this.path, { withFileTypes: true })
      .map((entry) => new (entry.isDirectory() ? Directory : File)(this.path, entry.name));
  }
}

function checkSpace() {
  if (phone.freeBytes === 0) throw new Error('ENOSPC (No space left on device)');
}

export class File extends Entry {
  get exists() {
    return !!fs.statSync(this.path, { throwIfNoEntry: false })?.isFile();
  }
  get size() {
    return fs.statSync(this.path).size;
  }
  write(content, { append } = {}) {
    checkSpace();
    fs.writeFileSync(this.path, content, { flag: append ? 'a' : 'w' });
  }
  async copy(to, { overwrite } = {}) {
    checkSpace();
    fs.copyFileSync(this.path, to.path, overwrite ? 0 : fs.constants.COPYFILE_EXCL);
  }
  async move(to, { overwrite } = {}) {
    if (to.exists && !overwrite) throw new Error('Destination already exists');
    fs.renameSync(this.path, to.path);
    this.path = to.path;
  }
}

const standing = (name) => new Directory(phoneFolder(), name).create({ idempotent: true });

export const Paths = {
  get document() {
    return standing('documents');
  },
  get cache() {
    return standing('cache');
  },
  get availableDiskSpace() {
    return phone.freeBytes ?? 2 ** 34;
  },
};
