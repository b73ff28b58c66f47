// SIMULATION_RUN_COUNT sets the number of scenarios, and SIMULATION_SEED the seed that they derive from.
import { setImmediate as waitUntilIdle } from 'node:timers/promises';

import fc from 'fast-check';

import { FakeSyncBackend } from '@/dev/fakes/FakeSyncBackend';
import { DAY_MS } from '@/domain/localDate';
import { addCourse, START_TIME } from '@/tests/support/syncFixtures';

import { History } from './History';
import {
  checkConfirmedCreations,
  checkConfirmedEdits,
  checkConfirmedReviews,
  checkDeviceEqualsServer,
  checkSchedules,
} from './invariants';
import { SimulatedDevice, USER_ID } from './SimulatedDevice';
import { storeCatalogCards, USER_ACTIONS } from './userActions';

const RUN_COUNT = Number(process.env.SIMULATION_RUN_COUNT ?? 200);
const SEED = Number(process.env.SIMULATION_SEED ?? 1);
const OTHER_USER_ID = 'user-2';
/** A pull can delete the chosen card between the choice and the action. */
const EXPECTED_ERROR_CODES = ['storage_full', 'storage_failed', 'not_found'];

const ENVIRONMENT_ACTIONS = {
  /** Not awaited: the following steps run while the sync is in progress. */
  sync({ database, device, networkFaults }) {
    device.networkFaults = [...networkFaults];
    void database.sync();
  },
  deliverDelayedMessage({ device, valueChoice }) {
    const { delayedMessages } = device.network;
    return delayedMessages.splice(valueChoice % delayedMessages.length, 1)[0]?.();
  },
  armStorageFault({ device, storageFault }) {
    device.storageFault = { ...storageFault };
  },
  changeClock({ device, clockChangeMs }) {
    device.clock.setTime(device.clock.getTime() + clockChangeMs);
  },
  killProcess: ({ device }) => device.launch(),
  async switchAccounts({ database, device }) {
    await database.dispose();
    await device.launch(OTHER_USER_ID);
    expect(device.database.getSnapshot()).toMatchObject({ courses: [], syncStatus: { queuedCount: 0 } });
    device.networkFaults = [];
    await device.database.sync();
    await device.launch();
  },
};

const ACTIONS = { ...USER_ACTIONS, ...ENVIRONMENT_ACTIONS };
const ACTION_WEIGHTS = {
  sync: 24,
  grade: 16,
  editCard: 8,
  undo: 6,
  armStorageFault: 6,
  deliverDelayedMessage: 6,
  changeClock: 5,
  deleteCourse: 1,
};

const stepArbitrary = fc.record({
  actionName: fc.oneof(
    ...Object.keys(ACTIONS).map((name) => ({
      arbitrary: fc.constant(name),
      weight: ACTION_WEIGHTS[name] ?? 3,
    })),
  ),
  deviceChoice: fc.nat(2),
  courseChoice: fc.nat(2),
  cardChoice: fc.nat(3),
  valueChoice: fc.nat(11),
  clockChangeMs: fc.constantFrom(1000, DAY_MS, -DAY_MS, 400 * DAY_MS, -40 * DAY_MS),
  networkFaults: fc.array(
    fc.constantFrom(
      null,
      null,
      null,
      'loseRequest',
      'loseResponse',
      'repeatRequest',
      'delayRequest',
      'delayResponse',
    ),
    { maxLength: 5 },
  ),
  storageFault: fc.record({
    kind: fc.constantFrom('crashBeforeWrite', 'crashAfterWrite', 'diskFull'),
    writeIndex: fc.nat(8),
  }),
  /** How far running syncs get before the next step. Null lets them finish. */
  microtaskCount: fc.option(fc.nat(150), { freq: 2 }),
});

async function runStep(step, stepIndex, devices, history) {
  const device = devices[step.deviceChoice % devices.length];
  if (device.process.isKilled) await device.launch();
  const { database } = device;
  const recordWrite = (...parameters) => history.recordWrite(device, ...parameters);
  try {
    await ACTIONS[step.actionName]({
      ...step,
      device,
      database,
      history,
      recordWrite,
      uniqueText: `text ${stepIndex}`,
    });
  } catch (error) {
    if (!EXPECTED_ERROR_CODES.includes(error.code)) throw error;
  }
  device.database.getStudyOverview(device.clock.getTime());

  if (step.microtaskCount === null) await waitUntilIdle();
  for (let count = 0; count < step.microtaskCount; count++) await Promise.resolve();
}

/** Ends the faults, delivers every delayed message and syncs each device twice. */
async function settleDevices(devices, network) {
  for (const device of devices) Object.assign(device, { storageFault: null, networkFaults: [] });
  await waitUntilIdle();
  for (const deliverMessage of network.delayedMessages.reverse()) await deliverMessage();
  for (const device of devices) {
    if (device.process.isKilled) await device.launch();
    await storeCatalogCards(device.database);
  }
  for (const device of [...devices, ...devices])
    expect(await device.database.sync()).toEqual({ status: 'synced' });
}

async function runScenario(deviceCount, pageSize, steps) {
  const backend = Object.assign(new FakeSyncBackend(() => START_TIME), { pageSize });
  const network = { backend, delayedMessages: [] };
  const devices = ['a', 'b', 'c'].slice(0, deviceCount).map((name) => new SimulatedDevice(name, network));
  await devices[0].launch();
  await addCourse(devices[0].database, 3);
  await devices[0].database.sync();
  // The third device starts with nothing, and so restores under faults.
  await devices[1]?.launch();
  await devices[1]?.database.sync();

  const history = new History();
  for (const [stepIndex, step] of steps.entries()) await runStep(step, stepIndex, devices, history);
  await settleDevices(devices, network);

  const account = backend.getAccount(USER_ID);
  checkConfirmedReviews(history, account);
  checkConfirmedCreations(history, account);
  checkConfirmedEdits(history, account);
  checkSchedules(account);
  expect(backend.getAccount(OTHER_USER_ID).reviewLogs.size).toBe(0);
  for (const device of devices) {
    await checkDeviceEqualsServer(device, account);
    await device.launch();
    await checkDeviceEqualsServer(device, account);
  }
}

test(
  'no confirmed change is lost or applied twice, and every device ends equal to the server',
  async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    const stepsArbitrary = fc.array(stepArbitrary, { maxLength: 100, size: 'max' });
    const property = fc.asyncProperty(
      fc.integer({ min: 1, max: 3 }),
      fc.constantFrom(1000, 3),
      stepsArbitrary,
      runScenario,
    );
    await fc.assert(property, { numRuns: RUN_COUNT, seed: SEED, includeErrorInReport: true });
  },
  RUN_COUNT * 1000,
);
