import { createWriteStream, mkdirSync } from 'node:fs';
import path from 'node:path';

import { LOOPBACK_HOST } from '@/dev/emulatorSettings';
import { type MessageServerOptions, startMessageServers } from '@/dev/messages/startMessageServers';

import { buildDevFunctions } from './buildDevFunctions';
import { exportEmulatorEnvironment } from './emulatorEnvironment';
import { findFreePort } from './findFreePort';
import { checkEmulatorPrerequisites } from './prerequisites';
import { ARTIFACTS_DIRECTORY } from './projectPaths';
import { type EmulatorOptions, startEmulators } from './startEmulators';

interface BackendOptions extends Omit<EmulatorOptions, 'logStream'> {
  readonly logPath: string;
  readonly messageServers?: MessageServerOptions;
  /** Rebuilds the functions when a source file changes, which restarts their processes. */
  readonly watchesFunctions?: boolean;
}

function waitForTerminationSignal(): Promise<void> {
  return new Promise((resolve) => {
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => resolve());
  });
}

/** Runs `task` against the emulators, and stops them when it settles or the process is told to terminate. */
export async function runWithBackend(options: BackendOptions, task: () => Promise<void>): Promise<void> {
  checkEmulatorPrerequisites();
  const termination = waitForTerminationSignal();
  mkdirSync(path.dirname(options.logPath), { recursive: true });

  const cleanupCallbacks: (() => Promise<void>)[] = [];
  try {
    const functionsBuild = await buildDevFunctions();
    cleanupCallbacks.push(() => functionsBuild.dispose());
    if (options.watchesFunctions) await functionsBuild.watch();
    cleanupCallbacks.push(await startMessageServers(options.messageServers));

    console.log(`Starting the emulators (log: ${path.relative(process.cwd(), options.logPath)})`);
    cleanupCallbacks.push(
      await startEmulators({ ...options, logStream: createWriteStream(options.logPath) }),
    );
    exportEmulatorEnvironment(options.ports);

    await Promise.race([task(), termination.then(() => Promise.reject(new Error('Interrupted')))]);
  } finally {
    for (const runCleanup of cleanupCallbacks.reverse()) await runCleanup();
  }
}

/** Runs `task` against empty emulators on free ports. */
export async function runWithTemporaryBackend(
  task: () => Promise<void>,
  options: Pick<EmulatorOptions, 'isSequential'> = {},
): Promise<void> {
  const ports = {
    auth: await findFreePort(),
    firestore: await findFreePort(),
    functions: await findFreePort(),
  };
  const logPath = path.join(ARTIFACTS_DIRECTORY, 'test-emulators.log');
  await runWithBackend({ ...options, host: LOOPBACK_HOST, ports, logPath }, task);
}
