import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

import type { DirectoryEntry, FileStorage } from '@/services/fileStorage';

// expo-file-system overwrites by deleting and then moving, so a kill between the two would lose the file.
// New content therefore first moves, complete, to a name with this suffix, and readers finish the move.
const PENDING_SUFFIX = '.pending';
/** A write that fails with less free space than this is reported as ENOSPC, because iOS localizes its message. */
const MIN_FREE_BYTES = 1_000_000;

function resolveFile(path: string): File {
  const pendingFile = new File(Paths.document, path + PENDING_SUFFIX);
  const file = new File(Paths.document, path);
  if (pendingFile.exists) pendingFile.moveSync(file, { overwrite: true });
  return file;
}

async function replaceFile(path: string, writeContent: (file: File) => unknown): Promise<File> {
  const temporaryFile = new File(Paths.cache, randomUUID());
  try {
    await writeContent(temporaryFile);
  } catch (error) {
    const isDiskFull = Paths.availableDiskSpace < MIN_FREE_BYTES;
    if (temporaryFile.exists) temporaryFile.delete();
    throw isDiskFull ? new Error(`ENOSPC: could not write path "${path}"`, { cause: error }) : error;
  }
  const pendingFile = new File(Paths.document, path + PENDING_SUFFIX);
  pendingFile.parentDirectory.create({ intermediates: true, idempotent: true });
  temporaryFile.moveSync(pendingFile, { overwrite: true });
  return resolveFile(path);
}

function toDirectoryEntry(item: File | Directory): DirectoryEntry {
  if (item instanceof Directory) return { name: item.name, isDirectory: true, sizeBytes: 0 };
  const name = item.name.endsWith(PENDING_SUFFIX) ? item.name.slice(0, -PENDING_SUFFIX.length) : item.name;
  return { name, isDirectory: false, sizeBytes: item.size };
}

function listEntries(directory: Directory): DirectoryEntry[] {
  const entriesByName = new Map<string, DirectoryEntry>();
  for (const item of directory.list()) {
    const entry = toDirectoryEntry(item);
    // A pending file supersedes the file that it was about to replace.
    if (!entriesByName.has(entry.name) || item.name !== entry.name) entriesByName.set(entry.name, entry);
  }
  return [...entriesByName.values()];
}

export const expoFileStorage: FileStorage = {
  async readText(path) {
    const file = resolveFile(path);
    return file.exists ? file.text() : null;
  },

  async writeFile(path, content) {
    await replaceFile(path, (file) => file.write(content));
  },

  async downloadFile(url, path, signal) {
    const downloadedFile = await replaceFile(path, (file) => File.downloadFileAsync(url, file, { signal }));
    return downloadedFile.size;
  },

  async listDirectory(path) {
    const directory = new Directory(Paths.document, path);
    return directory.exists ? listEntries(directory) : [];
  },

  async deleteFile(path) {
    const file = resolveFile(path);
    if (file.exists) file.delete();
  },

  async deleteDirectory(path) {
    const directory = new Directory(Paths.document, path);
    if (directory.exists) directory.delete();
  },

  async getFileUri(path) {
    const file = resolveFile(path);
    return file.exists ? file.uri : null;
  },

  getFreeBytes: async () => Paths.availableDiskSpace,
};
