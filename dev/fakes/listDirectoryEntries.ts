import type { DirectoryEntry } from '@/services/fileStorage';

/** Derives the direct children of `directoryPath` from a flat list of files. */
export function listDirectoryEntries(
  files: readonly { readonly path: string; readonly sizeBytes: number }[],
  directoryPath: string,
): DirectoryEntry[] {
  const entries = new Map<string, DirectoryEntry>();
  for (const { path, sizeBytes } of files) {
    if (!path.startsWith(`${directoryPath}/`)) continue;
    const [name, ...descendantNames] = path.slice(directoryPath.length + 1).split('/');
    const isDirectory = descendantNames.length > 0;
    entries.set(name, { name, isDirectory, sizeBytes: isDirectory ? 0 : sizeBytes });
  }
  return [...entries.values()];
}
