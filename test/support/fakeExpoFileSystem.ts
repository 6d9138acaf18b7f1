import { createHash } from 'node:crypto';
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, dirname, join, relative } from 'node:path';

import { onTestFinished, vi } from 'vitest';

// The classes of expo-file-system over a temporary directory, for use in `vi.mock`.

/** The characters that the library encodes in an appended segment. */
const ENCODED_CHARACTER_PATTERN = /[%\\\n\r\t ?#]/g;

function toFileUri(path) {
  return `file://${path.split('/').map(encodeURIComponent).join('/')}`;
}

export const FileMode = { ReadOnly: 'r' };

export const Paths = {
  cache: null,
  document: null,
  join(base, ...segments) {
    const url = new URL(base.uri ?? base);
    const encodeSegment = (segment) =>
      segment.replace(ENCODED_CHARACTER_PATTERN, encodeURIComponent);
    return `file://${join(url.pathname, ...segments.map(encodeSegment))}`;
  },
};

class Entry {
  constructor(...segments) {
    this.uri = Paths.join(...segments);
  }
  get path() {
    return decodeURIComponent(new URL(this.uri).pathname);
  }
  get name() {
    return basename(this.path);
  }
  get stats() {
    return fs.statSync(this.path, { throwIfNoEntry: false });
  }
}

export class File extends Entry {
  get exists() {
    return this.stats?.isFile() ?? false;
  }
  get size() {
    return this.stats?.size ?? null;
  }
  get lastModified() {
    return this.exists ? Math.trunc(this.stats.mtimeMs) : null;
  }
  get md5() {
    return createHash('md5').update(fs.readFileSync(this.path)).digest('hex');
  }
  async bytes() {
    return new Uint8Array(fs.readFileSync(this.path));
  }
  write(content) {
    fs.writeFileSync(this.path, content);
  }
  delete() {
    fs.unlinkSync(this.path);
  }
  async copy(destination) {
    fs.copyFileSync(this.path, destination.path, fs.constants.COPYFILE_EXCL);
  }
  async move(destination) {
    this.moveSync(destination);
  }
  moveSync(destination) {
    fs.linkSync(this.path, destination.path);
    this.delete();
    this.uri = destination.uri;
  }
  rename(name) {
    this.moveSync(new File(dirname(this.uri), name));
  }
  open(mode) {
    if (mode !== FileMode.ReadOnly) throw new Error("Missing 'WRITE' permission");
    const descriptor = fs.openSync(this.path);
    return {
      offset: 0,
      size: this.size,
      readBytes(length) {
        const bytes = new Uint8Array(length);
        const byteCount = fs.readSync(descriptor, bytes, 0, length, this.offset);
        this.offset += byteCount;
        return bytes.subarray(0, byteCount);
      },
      close: () => fs.closeSync(descriptor),
    };
  }
}

export class Directory extends Entry {
  static pickDirectoryAsync = vi.fn();

  constructor(...segments) {
    super(...segments, '/');
  }
  get exists() {
    return this.stats?.isDirectory() ?? false;
  }
  create() {
    fs.mkdirSync(this.path, { recursive: true });
  }
  list() {
    return fs.readdirSync(this.path, { withFileTypes: true }).map((entry) => {
      const uri = toFileUri(join(this.path, entry.name));
      return entry.isDirectory() ? new Directory(uri) : new File(uri);
    });
  }
}

/** Creates `Documents`, `Caches` and the given files, for the duration of one test. */
export function createDeviceStorage(contentsByPath = {}) {
  const rootPath = fs.mkdtempSync(join(tmpdir(), 'trackfold-device-'));
  onTestFinished(() => fs.rmSync(rootPath, { recursive: true }));
  const getUri = (path) => toFileUri(join(rootPath, path));

  Paths.document = new Directory(getUri('Documents'));
  Paths.cache = new Directory(getUri('Caches'));
  Paths.document.create();
  Paths.cache.create();
  for (const [path, content] of Object.entries(contentsByPath)) {
    new Directory(getUri(dirname(path))).create();
    new File(getUri(path)).write(content);
  }

  function readFiles(directoryName) {
    const directoryPath = join(rootPath, directoryName);
    const entries = fs
      .readdirSync(directoryPath, { recursive: true, withFileTypes: true })
      .filter((entry) => entry.isFile())
      .map((entry) => join(entry.parentPath, entry.name))
      .map((path) => [relative(directoryPath, path), fs.readFileSync(path, 'utf8')]);
    return Object.fromEntries(entries);
  }

  return { documentsPath: join(rootPath, 'Documents'), getUri, readFiles };
}
