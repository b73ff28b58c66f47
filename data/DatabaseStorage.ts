import { z } from 'zod';

import { deriveId } from '@/domain/ids';
import type { FileStorage } from '@/services/fileStorage';
import type { KeyValueStorage } from '@/services/keyValueStorage';

import { getStorageErrorCode, UserDatabaseError } from './userDatabaseError';
import { getUserDirectory, getUserKeyPrefix } from './userStorage';

/** On iOS all values up to 1,024 characters share one file, which a write of any of them rewrites. */
const MIN_OWN_FILE_LENGTH = 1025;
/** Android stores a larger value, but cannot read it back. */
const MAX_VALUE_BYTES = 2_000_000;
const MAX_BYTES_PER_CHARACTER = 3;

/** Names a file that is written once and never changed. `length` detects truncation. */
export const fileReferenceSchema = z.object({ path: z.string(), length: z.int() });

export type FileReference = Readonly<z.infer<typeof fileReferenceSchema>>;

export interface StorageDependencies {
  readonly userId: string;
  readonly keyValueStorage: KeyValueStorage;
  readonly fileStorage: FileStorage;
  /** Returns a random UUID. */
  readonly createUuid: () => string;
}

function isValueTooLarge(value: string): boolean {
  return (
    value.length * MAX_BYTES_PER_CHARACTER > MAX_VALUE_BYTES &&
    new TextEncoder().encode(value).length > MAX_VALUE_BYTES
  );
}

async function runStorageRequest<Result>(request: Promise<Result>): Promise<Result> {
  try {
    return await request;
  } catch (cause) {
    throw new UserDatabaseError(getStorageErrorCode(cause), `Storage request failed: ${cause}`, { cause });
  }
}

/** Throws `corrupt_data` unless `text` is JSON that matches `schema`. `source` names the value in the message. */
export function parseStoredJson<Value>(text: string, schema: z.ZodType<Value>, source: string): Value {
  try {
    return schema.parse(JSON.parse(text));
  } catch (cause) {
    throw new UserDatabaseError('corrupt_data', `Stored value ${source} is invalid`, { cause });
  }
}

/** The keys and files of one account's database. Every failure is a UserDatabaseError. */
export class DatabaseStorage {
  private readonly keyPrefix: string;
  private readonly directory: string;

  constructor(private readonly dependencies: StorageDependencies) {
    this.keyPrefix = `${getUserKeyPrefix(dependencies.userId)}db/`;
    this.directory = `${getUserDirectory(dependencies.userId)}/db`;
  }

  async listKeys(prefix: string): Promise<string[]> {
    const keys = await runStorageRequest(this.dependencies.keyValueStorage.getAllKeys());
    const fullPrefix = this.keyPrefix + prefix;
    return keys.filter((key) => key.startsWith(fullPrefix)).map((key) => key.slice(this.keyPrefix.length));
  }

  async readValues(keys: readonly string[]): Promise<(string | null)[]> {
    if (keys.length === 0) return [];
    const fullKeys = keys.map((key) => this.keyPrefix + key);
    const entries = await runStorageRequest(this.dependencies.keyValueStorage.multiGet(fullKeys));
    return entries.map(([, value]) => value);
  }

  /**
   * Pads `value` with spaces, so that on iOS it always has its own file. A value that moved from its file to the
   * shared one would also be lost by a kill between the two steps.
   */
  async writeValue(key: string, value: string): Promise<void> {
    if (isValueTooLarge(value)) {
      throw new UserDatabaseError('storage_full', `The value of ${key} exceeds ${MAX_VALUE_BYTES} bytes`);
    }
    const paddedValue = value.padEnd(MIN_OWN_FILE_LENGTH);
    await runStorageRequest(this.dependencies.keyValueStorage.setItem(this.keyPrefix + key, paddedValue));
  }

  async removeValues(keys: readonly string[]): Promise<void> {
    if (keys.length === 0) return;
    await runStorageRequest(
      this.dependencies.keyValueStorage.multiRemove(keys.map((key) => this.keyPrefix + key)),
    );
  }

  async createFile(subdirectory: string, content: string): Promise<FileReference> {
    const path = `${subdirectory}/${deriveId(this.dependencies.createUuid())}`;
    await runStorageRequest(this.dependencies.fileStorage.writeFile(`${this.directory}/${path}`, content));
    return { path, length: content.length };
  }

  async readFile({ path, length }: FileReference): Promise<string> {
    const content = await runStorageRequest(
      this.dependencies.fileStorage.readText(`${this.directory}/${path}`),
    );
    if (content?.length !== length) {
      throw new UserDatabaseError(
        'corrupt_data',
        `Expected ${length} characters in ${path}, found ${content?.length}`,
      );
    }
    return content;
  }

  /** Also removes what an interrupted write, or a system backup restored without its keys, left behind. */
  async deleteUnreferencedFiles(subdirectory: string, references: readonly FileReference[]): Promise<void> {
    const { fileStorage } = this.dependencies;
    const referencedPaths = new Set(references.map(({ path }) => path));
    for (const { name } of await runStorageRequest(
      fileStorage.listDirectory(`${this.directory}/${subdirectory}`),
    )) {
      const path = `${subdirectory}/${name}`;
      if (!referencedPaths.has(path))
        await runStorageRequest(fileStorage.deleteFile(`${this.directory}/${path}`));
    }
  }
}
