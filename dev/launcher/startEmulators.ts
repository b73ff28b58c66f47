import { type ChildProcessWithoutNullStreams, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import type { Writable } from 'node:stream';

import { type EmulatorPorts, PROJECT_ID } from '@/dev/emulatorSettings';

import { findFreePort } from './findFreePort';
import { DEV_DIRECTORY } from './projectPaths';
import { OFFLINE_ENVIRONMENT } from './runCommand';
import { writeEmulatorConfig } from './writeEmulatorConfig';

export interface EmulatorOptions {
  readonly host: string;
  readonly ports: EmulatorPorts;
  readonly logStream: Writable;
  /** Where data is kept between runs. Without it, the emulators start empty. */
  readonly dataDirectory?: string;
  /**
   * Runs all functions in one process, one call at a time and without timeouts. By default, the emulator
   * starts a process of about 200 MB for each function and for each concurrent call.
   */
  readonly isSequential?: boolean;
}

/** A fresh `motd.fetched` value stops the CLI from requesting its message of the day. */
async function createCliDirectory(): Promise<string> {
  const directory = await mkdtemp(path.join(tmpdir(), 'wordtide-'));
  await mkdir(path.join(directory, 'configstore'));
  const cliConfig = JSON.stringify({ motd: { fetched: Date.now() } });
  await writeFile(path.join(directory, 'configstore/firebase-tools.json'), cliConfig);
  return directory;
}

function waitUntilReady(cliProcess: ChildProcessWithoutNullStreams): Promise<void> {
  return new Promise((resolve, reject) => {
    let lastLine = '';
    createInterface(cliProcess.stdout).on('line', (line) => {
      if (line.includes('Failed to load function definition')) reject(new Error(line));
      if (line.includes('All emulators ready')) resolve();
      if (line.trim()) lastLine = line;
    });
    cliProcess.once('close', () => reject(new Error(`The emulators did not start. ${lastLine}`)));
  });
}

/** Starts the Auth, Firestore and Functions emulators. Resolves to the function that stops them. */
export async function startEmulators(options: EmulatorOptions): Promise<() => Promise<void>> {
  const { host, ports, logStream, dataDirectory, isSequential } = options;
  const configPath = await writeEmulatorConfig(host, ports);
  const cliDirectory = await createCliDirectory();
  const cliArguments = [
    '--only',
    'auth,firestore,functions',
    '--project',
    PROJECT_ID,
    '--config',
    configPath,
  ];
  if (dataDirectory) {
    await mkdir(dataDirectory, { recursive: true });
    cliArguments.push('--import', dataDirectory, '--export-on-exit');
  }
  if (isSequential) cliArguments.push('--inspect-functions', String(await findFreePort()));

  const cliProcess = spawn('firebase', ['emulators:start', ...cliArguments], {
    cwd: DEV_DIRECTORY,
    // Outside the terminal's process group, the CLI gets exactly one SIGINT. A second would abort its export.
    detached: true,
    env: {
      ...process.env,
      ...OFFLINE_ENVIRONMENT,
      FUNCTIONS_DISCOVERY_TIMEOUT: '120',
      FUNCTIONS_EMULATOR_PARALLEL: '4',
      XDG_CONFIG_HOME: cliDirectory,
      // The CLI finds its hub through a file in TMPDIR that is named after the project.
      TMPDIR: cliDirectory,
    },
  });
  cliProcess.stdout.pipe(logStream, { end: false });
  cliProcess.stderr.pipe(logStream, { end: false });
  const exitEvent = once(cliProcess, 'exit');

  async function stopEmulators(): Promise<void> {
    cliProcess.kill('SIGINT');
    await exitEvent;
    await rm(configPath);
    await rm(cliDirectory, { recursive: true });
  }

  try {
    await waitUntilReady(cliProcess);
  } catch (error) {
    await stopEmulators();
    throw error;
  }
  return stopEmulators;
}
