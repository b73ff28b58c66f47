import type { DirectoryEntry, FileStorage } from '@/services/fileStorage';

import { fetchBytes } from './fetchBytes';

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

  async listDirectory(path: string): Promise<readonly DirectoryEntry[]> {
    const entries = new Map<string, DirectoryEntry>();
    for (const [filePath, content] of this.files) {
      if (!filePath.startsWith(`${path}/`)) continue;
      const [name, ...descendantNames] = filePath.slice(path.length + 1).split('/');
      const isDirectory = descendantNames.length > 0;
      entries.set(name, { name, isDirectory, sizeBytes: isDirectory ? 0 : Buffer.byteLength(content) });
    }
    return [...entries.values()];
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
