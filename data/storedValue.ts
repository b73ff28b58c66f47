import type { z } from 'zod';

import type { KeyValueStorage } from '@/services/keyValueStorage';

/**
 * Reads a small JSON value that the app can do without, such as a preference. A missing or invalid value
 * gives null. Progress and cards are never read this way: their corruption is reported to the user.
 */
export async function readOptionalValue<Schema extends z.ZodType>(
  storage: KeyValueStorage,
  key: string,
  schema: Schema,
): Promise<z.output<Schema> | null> {
  try {
    const json = await storage.getItem(key);
    return json === null ? null : schema.parse(JSON.parse(json));
  } catch (error) {
    console.warn(`Could not read the stored value "${key}"`, error);
    return null;
  }
}

/** Writes a value for `readOptionalValue`. A failure, such as a full disk, resolves to false. */
export async function writeOptionalValue(
  storage: KeyValueStorage,
  key: string,
  value: unknown,
): Promise<boolean> {
  try {
    await (value === null ? storage.removeItem(key) : storage.setItem(key, JSON.stringify(value)));
    return true;
  } catch (error) {
    console.warn(`Could not write the stored value "${key}"`, error);
    return false;
  }
}
