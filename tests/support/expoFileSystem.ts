import * as fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

// Stands in for expo-file-system, on real files, with the refusals that its Kotlin and Swift sources make.

const root = fs.mkdtempSync(path.join(tmpdir(), 'expo-file-system-'));
const onDisk = (uri) => uri.replace('file://', '').replace('content://', `${root}/provider/`);

/** What tests can see and do behind the app's back. */
export const disk = {
  openHandles: 0,
  /** Addresses whose provider pipes the content, so that its size is given as 0. */
  piped: new Set(),
  put(uri, content) {
    fs.mkdirSync(path.dirname(onDisk(uri)), { recursive: true });
    fs.writeFileSync(onDisk(uri), content);
    return uri;
  },
  get: (uri) => fs.readFileSync(onDisk(uri)),
  cachedFiles: () => fs.readdirSync(`${root}/cache`, { recursive: true, withFileTypes: true }).filter((entry) => entry.isFile()),
  reset() {
    disk.piped.clear();
    fs.rmSync(root, { recursive: true, force: true });
    for (const folder of ['cache', 'document']) fs.mkdirSync(`${root}/${folder}`, { recursive: true });
  },
  remove: () => fs.rmSync(root, { recursive: true }),
};

class Entry {
  constructor(...parts) {
    this.uri = parts.map((part) => part.uri ?? part).join('/');
  }
  get name() {
    return path.basename(this.uri);
  }
  get exists() {
    return fs.existsSync(onDisk(this.uri));
  }
  delete() {
    fs.rmSync(onDisk(this.uri), { recursive: true });
  }
}

export class Directory extends Entry {
  create({ idempotent = false } = {}) {
    if (!idempotent || !this.exists) fs.mkdirSync(onDisk(this.uri));
  }
  list() {
    return fs.readdirSync(onDisk(this.uri)).map((name) => new File(this, name));
  }
}

export const FileMode = { ReadOnly: 'r', WriteOnly: 'w' };
export const Paths = { cache: new Directory(`file://${root}/cache`), document: new Directory(`file://${root}/document`) };

export class File extends Entry {
  get size() {
    return fs.statSync(onDisk(this.uri)).size;
  }
  create() {
    fs.writeFileSync(onDisk(this.uri), '', { flag: 'wx' });
  }
  write(text, { encoding = undefined } = {}) {
    fs.writeFileSync(onDisk(this.uri), text, encoding);
  }
  async bytes() {
    return new Uint8Array(disk.get(this.uri));
  }
  async base64() {
    return disk.get(this.uri).toString('base64');
  }
  async copy(target) {
    if (disk.piped.has(this.uri)) return target.create();
    await fs.promises.copyFile(onDisk(this.uri), onDisk(target.uri), fs.constants.COPYFILE_EXCL);
  }
  async move(target) {
    await this.copy(target);
    this.delete();
    this.uri = target.uri;
  }
  open(mode) {
    if (this.uri.startsWith('content:')) throw new Error(`File handle is not supported for ${this.uri}`);
    // As on iOS, a file must exist before it can be opened for writing.
    const descriptor = fs.openSync(onDisk(this.uri), mode === FileMode.ReadOnly ? fs.constants.O_RDONLY : fs.constants.O_WRONLY);
    disk.openHandles++;
    return {
      readBytes(length) {
        const bytes = new Uint8Array(length);
        return bytes.slice(0, fs.readSync(descriptor, bytes));
      },
      writeBytes: (bytes) => void fs.writeSync(descriptor, bytes),
      close() {
        fs.closeSync(descriptor);
        disk.openHandles--;
      },
    };
  }
}
