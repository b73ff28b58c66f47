import type { FileStorage } from '@/services/fileStorage';
import type { KeyValueStorage } from '@/services/keyValueStorage';

const FORMAT_VERSION = 'v1';

/** Every key that belongs to one account starts with this prefix, which ends in "/". */
export function getUserKeyPrefix(userId: string): string {
  return `${getUserDirectory(userId)}/`;
}

/** Every file that belongs to one account is under this directory. It has no trailing "/". */
export function getUserDirectory(userId: string): string {
  return `${FORMAT_VERSION}/${userId}`;
}

/** Deletes every key and file of `userId`, unsynced changes included. Dispose of its database first. */
export async function deleteUserStorage(
  { keyValueStorage, fileStorage }: { keyValueStorage: KeyValueStorage; fileStorage: FileStorage },
  userId: string,
): Promise<void> {
  // The keys go last, so that listStoredUserIds still finds the account after an interrupted deletion.
  await fileStorage.deleteDirectory(getUserDirectory(userId));
  const keys = await keyValueStorage.getAllKeys();
  await keyValueStorage.multiRemove(keys.filter((key) => key.startsWith(getUserKeyPrefix(userId))));
}

/** The accounts that have data on this device. */
export async function listStoredUserIds(keyValueStorage: KeyValueStorage): Promise<string[]> {
  const keys = await keyValueStorage.getAllKeys();
  return [
    ...new Set(keys.filter((key) => key.startsWith(`${FORMAT_VERSION}/`)).map((key) => key.split('/')[1])),
  ];
}
