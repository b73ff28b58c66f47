import { fetchBytes } from '@/dev/fakes/fetchBytes';
import { listDirectoryEntries } from '@/dev/fakes/listDirectoryEntries';
import type { FileStorage } from '@/services/fileStorage';

// Files are entries of the Cache API, keyed by a URL that ends in the file's path.
const CACHE_NAME = 'documents';
const URL_PREFIX = '/documents/';

async function readBlob(path: string): Promise<Blob | null> {
  const response = await caches.match(URL_PREFIX + path, { cacheName: CACHE_NAME });
  return response ? response.blob() : null;
}

async function listFilePaths(directoryPath: string): Promise<string[]> {
  const requests = await (await caches.open(CACHE_NAME)).keys();
  return requests
    .map((request) => decodeURI(new URL(request.url).pathname).slice(URL_PREFIX.length))
    .filter((path) => path.startsWith(`${directoryPath}/`));
}

async function writeFile(path: string, content: string | Uint8Array): Promise<void> {
  await (await caches.open(CACHE_NAME)).put(URL_PREFIX + path, new Response(content as BodyInit));
}

async function deleteFile(path: string): Promise<void> {
  await (await caches.open(CACHE_NAME)).delete(URL_PREFIX + path);
}

export const browserFileStorage: FileStorage = {
  writeFile,
  deleteFile,

  async readText(path) {
    return (await readBlob(path))?.text() ?? null;
  },

  async downloadFile(url, path, signal) {
    const bytes = await fetchBytes(url, signal);
    await writeFile(path, bytes);
    return bytes.length;
  },

  async listDirectory(directoryPath) {
    const paths = await listFilePaths(directoryPath);
    const files = await Promise.all(
      paths.map(async (path) => ({ path, sizeBytes: (await readBlob(path))?.size ?? 0 })),
    );
    return listDirectoryEntries(files, directoryPath);
  },

  async deleteDirectory(directoryPath) {
    await Promise.all((await listFilePaths(directoryPath)).map(deleteFile));
  },

  async getFileUri(path) {
    const blob = await readBlob(path);
    return blob && URL.createObjectURL(blob);
  },

  async getFreeBytes() {
    const { quota = 0, usage = 0 } = await navigator.storage.estimate();
    return quota - usage;
  },
};
