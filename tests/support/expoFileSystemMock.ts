import { posix } from 'node:path';

/** An in-memory expo-file-system. As on a device, a write is not atomic and an overwrite deletes first. */
export const disk = {
  contentsByUri: new Map<string, string>(),
  directoryUris: new Set<string>(),
  /** At 0 the process counts as killed: every further change throws and has no effect. */
  remainingChangeCount: Infinity,
  writeError: null as Error | null,
};

export const Paths = { cache: '/cache', document: '/document', availableDiskSpace: 0 };

export function resetDisk() {
  disk.contentsByUri.clear();
  disk.directoryUris = new Set([Paths.cache, Paths.document]);
  disk.remainingChangeCount = Infinity;
  disk.writeError = null;
  Paths.availableDiskSpace = 1e9;
}

function applyChange(change) {
  if (disk.remainingChangeCount === 0) throw new Error('The process was killed');
  disk.remainingChangeCount -= 1;
  change();
}

class FileSystemPath {
  uri: string;

  constructor(...segments: string[]) {
    this.uri = posix.join(...segments);
  }

  get name() {
    return posix.basename(this.uri);
  }

  get parentDirectory() {
    return new Directory(posix.dirname(this.uri));
  }
}

export class Directory extends FileSystemPath {
  get exists() {
    return disk.directoryUris.has(this.uri);
  }

  create() {
    if (!this.parentDirectory.exists) this.parentDirectory.create();
    applyChange(() => disk.directoryUris.add(this.uri));
  }

  list() {
    const isChild = (uri) => posix.dirname(uri) === this.uri;
    return [
      ...[...disk.directoryUris].filter(isChild).map((uri) => new Directory(uri)),
      ...[...disk.contentsByUri.keys()].filter(isChild).map((uri) => new File(uri)),
    ];
  }
}

export class File extends FileSystemPath {
  /** The response body is the URL. */
  static async downloadFileAsync(url, destination) {
    destination.write(url);
  }

  get exists() {
    return disk.contentsByUri.has(this.uri);
  }

  get size() {
    return disk.contentsByUri.get(this.uri)?.length;
  }

  async text() {
    return disk.contentsByUri.get(this.uri);
  }

  write(content) {
    applyChange(() => disk.contentsByUri.set(this.uri, content.slice(0, 1)));
    if (disk.writeError) throw disk.writeError;
    applyChange(() => disk.contentsByUri.set(this.uri, content));
  }

  delete() {
    if (!this.exists) throw new Error(`${this.uri} does not exist`);
    applyChange(() => disk.contentsByUri.delete(this.uri));
  }

  moveSync(destination, { overwrite = false } = {}) {
    if (!destination.parentDirectory.exists) throw new Error(`${destination.uri} has no parent directory`);
    if (destination.exists && !overwrite) throw new Error(`${destination.uri} already exists`);
    if (destination.exists) destination.delete();
    applyChange(() => {
      disk.contentsByUri.set(destination.uri, disk.contentsByUri.get(this.uri)!);
      disk.contentsByUri.delete(this.uri);
    });
    this.uri = destination.uri;
  }
}
