import path from 'node:path';
import { parseArgs } from 'node:util';

import { initializeApp } from 'firebase-admin/app';

import { DEFAULT_EMULATOR_PORTS, LOOPBACK_HOST, PROJECT_ID } from '@/dev/emulatorSettings';
import { seedDevelopmentData } from '@/dev/seed/seedDevelopmentData';
import { formatTestLogins } from '@/dev/seed/testLogins';
import { createServerDependencies } from '@/functions/src/common/createServerDependencies';

import { ARTIFACTS_DIRECTORY, DEV_DIRECTORY, ROOT_DIRECTORY } from './projectPaths';
import { runCommand } from './runCommand';
import { runScript } from './runScript';
import { runWithBackend } from './runWithBackend';

const EXPO_PORT = 8081;
const INBOX_PORT = 8025;

const { values: flags } = parseArgs({
  options: { phone: { type: 'boolean' }, 'backend-only': { type: 'boolean' } },
});

function printAddresses(): void {
  for (const [name, port] of Object.entries({ ...DEFAULT_EMULATOR_PORTS, inbox: INBOX_PORT })) {
    console.log(`  ${name.padEnd(10)} http://${LOOPBACK_HOST}:${port}`);
  }
}

async function serveApp(): Promise<void> {
  console.log(`Browser preview: http://localhost:${EXPO_PORT}`);
  const hostFlag = flags.phone ? '--lan' : '--localhost';
  await runCommand('expo', ['start', '--go', hostFlag, '--port', String(EXPO_PORT)], { cwd: DEV_DIRECTORY });
}

function waitForever(): Promise<never> {
  return new Promise(() => undefined);
}

// Tests never set this, so they cannot reach a model that is configured in the developer's environment.
process.env.WORDTIDE_ALLOW_REAL_MODELS = 'true';

const backendOptions = {
  host: flags.phone ? '0.0.0.0' : LOOPBACK_HOST,
  ports: DEFAULT_EMULATOR_PORTS,
  logPath: path.join(ARTIFACTS_DIRECTORY, 'dev-emulators.log'),
  dataDirectory: path.join(ROOT_DIRECTORY, '.dev-data'),
  messageServers: { inboxPort: INBOX_PORT, printsMessages: true },
  watchesFunctions: true,
};

runScript(() =>
  runWithBackend(backendOptions, async () => {
    await seedDevelopmentData(createServerDependencies(initializeApp({ projectId: PROJECT_ID })));
    printAddresses();
    console.log(formatTestLogins());
    console.log('Backend ready');
    await (flags['backend-only'] ? waitForever() : serveApp());
  }),
);
