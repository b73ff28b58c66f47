import { randomUUID } from 'node:crypto';

import { inMemoryPersistence } from 'firebase/auth';

import { openUserDatabase } from '@/data/openUserDatabase';
import { FakeBilling } from '@/dev/billing/FakeBilling';
import { createEmulatorClient } from '@/dev/createEmulatorClient';
import { DEV_APP_SETTINGS } from '@/dev/devAppSettings';
import { LOOPBACK_HOST } from '@/dev/emulatorSettings';
import { FakeAudioPlayer, FakeTextToSpeech } from '@/dev/fakes/FakeAudioOutput';
import { FakeClock } from '@/dev/fakes/FakeClock';
import { FakeDocumentPicker } from '@/dev/fakes/FakeDocumentPicker';
import { FakeFileStorage } from '@/dev/fakes/FakeFileStorage';
import { FakeKeyValueStorage } from '@/dev/fakes/FakeKeyValueStorage';
import { FakeLayoutDirection } from '@/dev/fakes/FakeLayoutDirection';
import { FakeNetwork } from '@/dev/fakes/FakeNetwork';
import { FakeNotifications } from '@/dev/fakes/FakeNotifications';
import { FakePasskeys } from '@/dev/fakes/FakePasskeys';
import { FakeRecorder } from '@/dev/fakes/FakeRecorder';
import { FakeSharing } from '@/dev/fakes/FakeSharing';
import { FakeTimeDialog } from '@/dev/fakes/FakeTimeDialog';
import { nodeSqlite } from '@/dev/fakes/nodeSqlite';
import { readEmulatorPorts } from '@/dev/launcher/emulatorEnvironment';
import { createRemoteServices } from '@/services/firebase/createRemoteServices';

export const TEST_PASSWORD = 'correct-horse-42';

/** Returns the Services of one device: fake hardware, and the real Firebase client on the emulators. */
export function createTestDevice({ time = Date.now(), timeZone = 'UTC', platform = 'ios' } = {}) {
  const client = createEmulatorClient({
    host: LOOPBACK_HOST,
    ports: readEmulatorPorts(),
    persistence: inMemoryPersistence,
    appName: randomUUID(),
  });
  return {
    ...createRemoteServices(client),
    settings: DEV_APP_SETTINGS,
    billing: new FakeBilling(platform),
    clock: new FakeClock(time, timeZone),
    createUuid: randomUUID,
    fileStorage: new FakeFileStorage(),
    keyValueStorage: new FakeKeyValueStorage(),
    layoutDirection: new FakeLayoutDirection(),
    network: new FakeNetwork(),
    timeDialog: new FakeTimeDialog(),
    notifications: new FakeNotifications(),
    passkeys: new FakePasskeys(),
    recorder: new FakeRecorder(),
    audioPlayer: new FakeAudioPlayer(),
    textToSpeech: new FakeTextToSpeech(),
    documentPicker: new FakeDocumentPicker(),
    sharing: new FakeSharing(),
    sqlite: nodeSqlite,
  };
}

export function createTestEmail() {
  return `${randomUUID().slice(0, 8)}@wordtide.test`;
}

export async function syncOrThrow(database) {
  const outcome = await database.sync();
  if (outcome.status !== 'synced')
    throw new Error(`Expected a successful sync, received ${outcome.errorCode}`);
}

/**
 * Registers and onboards a user (English to Spanish, A1, in the intro period) without the screens, and leaves
 * `device` signed in. `prepare({ database, userId, device })` may add data, which is then synced.
 */
export async function createOnboardedUser(device, { profile = {}, prepare = undefined } = {}) {
  const email = createTestEmail();
  await device.auth.registerWithPassword(email, TEST_PASSWORD, 'en');
  const { id: userId } = await new Promise((resolve) => device.auth.subscribe(resolve));

  const database = await openUserDatabase({ ...device, userId });
  await syncOrThrow(database);
  await database.updateProfile({
    nativeLang: 'en',
    targetLang: 'es',
    onboardedAt: device.clock.getTime(),
    ...profile,
  });
  const prepared = await prepare?.({ database, userId, device });
  await syncOrThrow(database);
  await database.dispose();
  return { userId, email, prepared };
}
