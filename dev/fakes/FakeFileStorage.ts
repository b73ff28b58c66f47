import type { DirectoryEntry, FileStorage } from '@/services/fileStorage';

import { fetchBytes } from './fetchBytes';
import { listDirectoryEntries } from './listDirectoryEntries';

/** An in-memory document directory for Node. */
export class FakeFileStorage implements FileStorage {
  freeBytes: number = 8 * 1024 ** 3;
  readonly files = new Map<string, string | Uint8Array>();

  async readText(path: string): Promise<string | null> {
    const content = this.files.get(path);
    if (content === undefined) return null;
    return typeof content === 'string' ? content : Buffer.from(content).toString();
  }

  async writeFile(path: string, content: string | Uint8Array): Promise<void> {
    if (Buffer.byteLength(content) > this.freeBytes) throw new Error('ENOSPC (No space left on device)');
    this.files.set(path, content);
  }

  async downloadFile(url: string, path: string, signal?: AbortSignal): Promise<number> {
    const bytes = await fetchBytes(url, signal);
    await this.writeFile(path, bytes);
    return bytes.length;
  }

  async listDirectory(directoryPath: string): Promise<readonly DirectoryEntry[]> {
    const files = [...this.files].map(([path, content]) => ({ path, sizeBytes: Buffer.byteLength(content) }));
    return listDirectoryEntries(files, directoryPath);
  }

  async deleteFile(path: string): Promise<void> {
    this.files.delete(path);
  }

  async deleteDirectory(path: string): Promise<void> {
    for (const filePath of this.files.keys()) {
      if (filePath.startsWith(`${path}/`)) await this.deleteFile(filePath);
    }
  }

  async getFileUri(path: string): Promise<string | null> {
    return this.files.has(path) ? `file:///documents/${path}` : null;
  }

  async getFreeBytes(): Promise<number> {
    return this.freeBytes;
  }
}
