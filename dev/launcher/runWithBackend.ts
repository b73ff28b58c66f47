import { createWriteStream, mkdirSync } from 'node:fs';
import path from 'node:path';

import { type EmulatorPorts, LOOPBACK_HOST } from '@/dev/emulatorSettings';

import { buildDevFunctions } from './buildDevFunctions';
import { exportEmulatorEnvironment } from './emulatorEnvironment';
import { findFreePort } from './findFreePort';
import { checkEmulatorPrerequisites } from './prerequisites';
import { ARTIFACTS_DIRECTORY } from './projectPaths';
import { startEmulators } from './startEmulators';

interface BackendOptions {
  readonly host: string;
  readonly ports: EmulatorPorts;
  readonly logPath: string;
  readonly dataDirectory?: string;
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

  const functionsBuild = await buildDevFunctions();
  try {
    await functionsBuild.watch();
    console.log(`Starting the emulators (log: ${path.relative(process.cwd(), options.logPath)})`);
    const stopEmulators = await startEmulators({ ...options, logStream: createWriteStream(options.logPath) });
    try {
      exportEmulatorEnvironment(options.ports);
      await Promise.race([task(), termination.then(() => Promise.reject(new Error('Interrupted')))]);
    } finally {
      await stopEmulators();
    }
  } finally {
    await functionsBuild.dispose();
  }
}

/** Runs `task` against empty emulators on free ports. */
export async function runWithTemporaryBackend(task: () => Promise<void>): Promise<void> {
  const ports = {
    auth: await findFreePort(),
    firestore: await findFreePort(),
    functions: await findFreePort(),
  };
  const logPath = path.join(ARTIFACTS_DIRECTORY, 'test-emulators.log');
  await runWithBackend({ host: LOOPBACK_HOST, ports, logPath }, task);
}
