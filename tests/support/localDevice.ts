import { randomUUID } from 'node:crypto';

import { openUserDatabase } from '@/data/openUserDatabase';
import { FakeClock } from '@/dev/fakes/FakeClock';
import { FakeFileStorage } from '@/dev/fakes/FakeFileStorage';
import { FakeKeyValueStorage } from '@/dev/fakes/FakeKeyValueStorage';
import { FakeSyncBackend } from '@/dev/fakes/FakeSyncBackend';

import { START_TIME } from './syncFixtures';

/** The dependencies of a database that needs no emulator. Opening them again is a restart. */
export function createLocalDevice({ time = START_TIME, timeZone = 'UTC', syncBackend = undefined } = {}) {
  const clock = new FakeClock(time, timeZone);
  return {
    userId: 'user-1',
    clock,
    keyValueStorage: new FakeKeyValueStorage(),
    fileStorage: new FakeFileStorage(),
    createUuid: randomUUID,
    syncBackend: syncBackend ?? new FakeSyncBackend(() => clock.getTime()),
  };
}

/** Resolves to a synced database, its device and the server's copy of the account. */
export async function openLocalDevice(options = {}) {
  const device = createLocalDevice(options);
  const database = await openUserDatabase(device);
  await database.sync();
  return { device, database, account: device.syncBackend.getAccount(device.userId) };
}
