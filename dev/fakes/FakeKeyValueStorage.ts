import androidStorageLimit from '@/plugins/androidStorageLimit.json';
import type { KeyValueStorage } from '@/services/keyValueStorage';

const MEGABYTE = 1024 * 1024;
const MAX_READABLE_VALUE_BYTES = 2 * MEGABYTE;

function getEntryBytes(key: string, value: string | undefined): number {
  return value === undefined ? 0 : Buffer.byteLength(key) + Buffer.byteLength(value);
}

/** In-memory AsyncStorage for Node, with Android's limits and error messages and iOS's non-atomic multiSet. */
export class FakeKeyValueStorage implements KeyValueStorage {
  capacityBytes: number = androidStorageLimit.sizeMegabytes * MEGABYTE;
  usedBytes: number = 0;
  private readonly values = new Map<string, string>();

  async getItem(key: string): Promise<string | null> {
    const value = this.values.get(key);
    if (getEntryBytes(key, value) > MAX_READABLE_VALUE_BYTES) {
      throw new Error('Row too big to fit into CursorWindow');
    }
    return value ?? null;
  }

  async setItem(key: string, value: string): Promise<void> {
    const usedBytes = this.usedBytes - getEntryBytes(key, this.values.get(key)) + getEntryBytes(key, value);
    if (usedBytes > this.capacityBytes) throw new Error('database or disk is full (code 13 SQLITE_FULL)');
    this.usedBytes = usedBytes;
    this.values.set(key, value);
  }

  async removeItem(key: string): Promise<void> {
    this.usedBytes -= getEntryBytes(key, this.values.get(key));
    this.values.delete(key);
  }

  async getAllKeys(): Promise<readonly string[]> {
    return [...this.values.keys()];
  }

  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]> {
    return Promise.all(keys.map(async (key) => [key, await this.getItem(key)] as const));
  }

  async multiSet(entries: readonly (readonly [string, string])[]): Promise<void> {
    for (const [key, value] of entries) await this.setItem(key, value);
  }

  async multiRemove(keys: readonly string[]): Promise<void> {
    for (const key of keys) await this.removeItem(key);
  }
}
