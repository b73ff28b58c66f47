import { Directory, Paths } from 'expo-file-system';

/** Creates the cache subdirectory `name`, deleting what an earlier or interrupted run left in it. */
export function createEmptyCacheDirectory(name: string): Directory {
  const directory = new Directory(Paths.cache, name);
  if (directory.exists) directory.delete();
  directory.create();
  return directory;
}
