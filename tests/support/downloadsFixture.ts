import { randomUUID } from 'node:crypto';
import path from 'node:path';

import { openUserDatabase } from '@/data/openUserDatabase';
import { FakeClock } from '@/dev/fakes/FakeClock';
import { FakeFileStorage } from '@/dev/fakes/FakeFileStorage';
import { FakeKeyValueStorage } from '@/dev/fakes/FakeKeyValueStorage';
import { FakeNetwork } from '@/dev/fakes/FakeNetwork';
import { FakeSyncBackend } from '@/dev/fakes/FakeSyncBackend';
import { createDownloadsStore } from '@/stores/downloadsStore';
import { createNetworkStore } from '@/stores/networkStore';
import { createUserDataStore } from '@/stores/userDataStore';

import { FakeCatalogServer, MEDIA_FILE_BYTES } from './FakeCatalogServer';
import { flushPromises } from './flushPromises';

export function createWords(wordCount) {
  return Array.from({ length: wordCount }, (_, index) => `word${index}`);
}

class ScriptedFileStorage extends FakeFileStorage {
  requestedFileNames = [];
  /** May return a promise, to fail or delay the transfer. */
  beforeTransfer = () => undefined;

  async downloadFile(_url, filePath, signal) {
    const fileName = path.basename(filePath);
    this.requestedFileNames.push(fileName);
    const delay = this.beforeTransfer(fileName);
    if (delay)
      await Promise.race([delay, new Promise((resolve) => signal.addEventListener('abort', resolve))]);
    signal.throwIfAborted();
    await this.writeFile(filePath, new Uint8Array(MEDIA_FILE_BYTES));
    return MEDIA_FILE_BYTES;
  }

  stallFile(stalledFileName) {
    this.beforeTransfer = (fileName) => fileName === stalledFileName && new Promise(() => undefined);
  }

  failFile(failingFileName) {
    this.beforeTransfer = (fileName) =>
      fileName === failingFileName && Promise.reject(new Error('Connection lost'));
  }

  resetTransfers() {
    this.requestedFileNames = [];
    this.beforeTransfer = () => undefined;
  }

  listMediaFileNames() {
    const fileNames = [...this.files.keys()].map((filePath) => path.basename(filePath));
    return fileNames.filter((fileName) => fileName.endsWith('.mp3')).sort();
  }
}

export function createDevice(overrides = {}) {
  const clock = new FakeClock(Date.parse('2026-03-02T09:00:00Z'));
  return {
    userId: 'user-1',
    clock,
    createUuid: randomUUID,
    fileStorage: new ScriptedFileStorage(),
    keyValueStorage: new FakeKeyValueStorage(),
    network: new FakeNetwork(),
    syncBackend: new FakeSyncBackend(() => clock.getTime()),
    catalog: new FakeCatalogServer(),
    ...overrides,
  };
}

/** Opens a real database and downloads store on `device`. Opening a device again is a restart after a kill. */
export async function openDownloads(device = createDevice()) {
  const disposeController = new AbortController();
  const disposeSignal = disposeController.signal;
  const database = await openUserDatabase(device);
  const store = createDownloadsStore({
    services: { ...device, backend: device.catalog },
    database,
    networkStore: createNetworkStore(device.network, disposeSignal),
    userDataStore: createUserDataStore(database, device.clock, disposeSignal),
    disposeSignal,
  });
  await database.sync();
  await flushPromises();

  return {
    ...device,
    device,
    database,
    store,
    actions: store.getState(),
    signOut: () => disposeController.abort(),
    getDownload: () => store.getState().downloads.get('course-1'),
    getCourse: () => database.getSnapshot().courses[0],
    listCards: () => database.listCards('course-1'),
    listFronts: async () => (await database.listCards('course-1')).map(({ card }) => card.front),
    gradeCard: (cardId) => database.gradeCard({ courseId: 'course-1', cardId, grade: 5, elapsedMs: 1000 }),
  };
}
