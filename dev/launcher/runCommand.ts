import { spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';

import { ROOT_DIRECTORY } from './projectPaths';

/** Keeps Expo, the Firebase CLI and the Admin SDK from contacting their vendors' services. */
export const OFFLINE_ENVIRONMENT = {
  EXPO_NO_TELEMETRY: '1',
  EXPO_OFFLINE: '1',
  METADATA_SERVER_DETECTION: 'none',
  NO_UPDATE_NOTIFIER: '1',
};

/** Runs a command on this process's terminal, and rejects if it exits with a non-zero code. */
export async function runCommand(
  command: string,
  commandArguments: readonly string[],
  options: SpawnOptions = {},
): Promise<void> {
  const childProcess = spawn(command, commandArguments, {
    cwd: ROOT_DIRECTORY,
    stdio: 'inherit',
    ...options,
    env: { ...process.env, ...OFFLINE_ENVIRONMENT, ...options.env },
  });
  // Ctrl-C reaches the child through the terminal, but SIGTERM is sent to this process alone.
  const terminateChild = (): boolean => childProcess.kill();
  process.once('SIGTERM', terminateChild);
  const [exitCode, signal] = await once(childProcess, 'exit');
  process.off('SIGTERM', terminateChild);
  if (exitCode !== 0) throw new Error(`${command} exited with ${signal ?? `code ${exitCode}`}`);
}
