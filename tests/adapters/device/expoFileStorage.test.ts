import { getStorageErrorCode } from '@/data/userDatabaseError';
import { expoFileStorage } from '@/services/device/expoFileStorage';
import { disk, Paths, resetDisk } from '@/tests/support/expoFileSystemMock';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-file-system', () => jest.requireActual('@/tests/support/expoFileSystemMock'));

const PATH = 'user/cards/chunk.json';

/** Replaces "old" with "newer", and kills the process after `changeCount` changes to the disk. */
async function interruptReplacement(changeCount) {
  await expoFileStorage.writeFile(PATH, 'old');
  disk.remainingChangeCount = changeCount;
  await expect(expoFileStorage.writeFile(PATH, 'newer')).rejects.toThrow('killed');
  disk.remainingChangeCount = Infinity;
}

beforeEach(resetDisk);

describe.each([
  ['during the write', 1, 'old'],
  ['after the write', 2, 'old'],
  ['before the first move', 3, 'old'],
  ['after the first move', 4, 'newer'],
  ['after the old file is deleted', 5, 'newer'],
])('after a kill %s', (_step, changeCount, expectedContent) => {
  beforeEach(() => interruptReplacement(changeCount));

  test('the file reads as one complete version', async () => {
    expect(await expoFileStorage.readText(PATH)).toBe(expectedContent);
  });

  test('its directory lists that version once', async () => {
    expect(await expoFileStorage.listDirectory('user/cards')).toEqual([
      { name: 'chunk.json', isDirectory: false, sizeBytes: expectedContent.length },
    ]);
  });

  test('a deletion removes both versions', async () => {
    await expoFileStorage.deleteFile(PATH);
    expect(await expoFileStorage.readText(PATH)).toBeNull();
  });

  test('a later write supersedes both versions', async () => {
    await expoFileStorage.writeFile(PATH, 'latest');
    expect(await expoFileStorage.readText(PATH)).toBe('latest');
  });
});

test('a download resolves to its size and gets a URI in the document directory', async () => {
  expect(await expoFileStorage.downloadFile('https://a.test', PATH)).toBe(14);
  expect(await expoFileStorage.getFileUri(PATH)).toBe('/document/user/cards/chunk.json');
});

test('a failed download leaves no partial file', async () => {
  disk.writeError = new Error('Connection reset');

  await expect(expoFileStorage.downloadFile('https://a.test', PATH)).rejects.toBe(disk.writeError);
  expect(disk.contentsByUri.size).toBe(0);
});

test('a full disk is recognized although the system’s message is localized', async () => {
  disk.writeError = new Error('Auf dem Volume ist nicht genug Speicherplatz.');
  Paths.availableDiskSpace = 4096;

  expect(await expoFileStorage.writeFile(PATH, 'new').catch(getStorageErrorCode)).toBe('storage_full');
});
