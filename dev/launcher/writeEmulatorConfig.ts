import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { type EmulatorPorts, LOOPBACK_HOST } from '@/dev/emulatorSettings';
import firebaseConfig from '@/dev/firebase.json';

import { findFreePort } from './findFreePort';
import { DEV_DIRECTORY } from './projectPaths';

/**
 * Writes a copy of dev/firebase.json for one run, since the CLI takes hosts and ports only from a file.
 * Its internal servers get free ports, so that tests can run beside `npm run dev`. Returns the file's path.
 */
export async function writeEmulatorConfig(host: string, ports: EmulatorPorts): Promise<string> {
  const emulators = {
    ...firebaseConfig.emulators,
    auth: { host, port: ports.auth },
    firestore: { host, port: ports.firestore, websocketPort: await findFreePort() },
    functions: { host, port: ports.functions },
    hub: { host: LOOPBACK_HOST, port: await findFreePort() },
    logging: { host: LOOPBACK_HOST, port: await findFreePort() },
    eventarc: { host: LOOPBACK_HOST, port: await findFreePort() },
    tasks: { host: LOOPBACK_HOST, port: await findFreePort() },
  };
  const configPath = path.join(DEV_DIRECTORY, `firebase.${process.pid}.json`);
  await writeFile(configPath, JSON.stringify({ ...firebaseConfig, emulators }));
  return configPath;
}
