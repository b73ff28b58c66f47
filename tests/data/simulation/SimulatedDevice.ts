import { openUserDatabase } from '@/data/openUserDatabase';
import { FakeClock } from '@/dev/fakes/FakeClock';
import { FakeFileStorage } from '@/dev/fakes/FakeFileStorage';
import { FakeKeyValueStorage } from '@/dev/fakes/FakeKeyValueStorage';
import { BackendError } from '@/services/backend';
import { START_TIME } from '@/tests/support/syncFixtures';

export const USER_ID = 'user-1';

// The fake's multiSet and multiRemove call the single-key methods, so a fault can fall in the middle of either.
const KEY_VALUE_WRITES = ['setItem', 'removeItem'];
const FILE_WRITES = ['writeFile', 'deleteFile'];
const BACKEND_REQUESTS = ['startIntro', 'syncLogs', 'syncEdits', 'writeDirectChange', 'pullChanges'];

function interceptMethods(target, methodNames, intercept) {
  const proxy = Object.create(target);
  for (const name of methodNames)
    proxy[name] = (...parameters) => intercept(() => target[name](...parameters));
  return proxy;
}

/** A device whose storage outlives its process, and whose writes and requests fail on demand. */
export class SimulatedDevice {
  clock = new FakeClock(START_TIME);
  keyValueStorage = new FakeKeyValueStorage();
  fileStorage = new FakeFileStorage();
  /** `{ kind, writeIndex }`: strikes the write that comes after `writeIndex` others. */
  storageFault = null;
  /** One for each of the next requests. */
  networkFaults = [];
  process = { isKilled: true };
  database = null;
  /** The grades that the running process can undo. */
  receipts = [];
  uuidCount = 0;

  /** `network` is `{ backend, delayedMessages }`, shared by the devices. */
  constructor(name, network) {
    this.name = name;
    this.network = network;
  }

  async launch(userId = USER_ID) {
    this.process.isKilled = true;
    const process = { isKilled: false };
    this.process = process;
    this.receipts = [];
    const runWrite = (write) => this.runWrite(process, write);
    this.database = await openUserDatabase({
      userId,
      clock: this.clock,
      createUuid: () => `${this.name}-${this.uuidCount++}`,
      keyValueStorage: interceptMethods(this.keyValueStorage, KEY_VALUE_WRITES, runWrite),
      fileStorage: interceptMethods(this.fileStorage, FILE_WRITES, runWrite),
      syncBackend: interceptMethods(this.network.backend, BACKEND_REQUESTS, (send) =>
        this.runRequest(process, send),
      ),
    });
  }

  async runWrite(process, write) {
    if (process.isKilled) throw new Error('The process was killed');
    const faultKind =
      this.storageFault && this.storageFault.writeIndex-- === 0 ? this.storageFault.kind : null;
    if (faultKind === null) return write();
    if (faultKind === 'diskFull') throw new Error('ENOSPC (No space left on device)');
    process.isKilled = true;
    if (faultKind === 'crashAfterWrite') await write();
    throw new Error('The process was killed');
  }

  async runRequest(process, send) {
    const { delayedMessages } = this.network;
    const fault = process.isKilled ? 'loseRequest' : this.networkFaults.shift();
    if (fault === 'delayRequest' || fault === 'repeatRequest') delayedMessages.push(send);
    if (fault === 'loseRequest' || fault === 'delayRequest') throw new BackendError('unavailable', fault);

    const response = await send();
    if (fault === 'loseResponse') throw new BackendError('deadline-exceeded', fault);
    if (fault === 'delayResponse') await new Promise((resolve) => delayedMessages.push(resolve));
    return response;
  }
}
