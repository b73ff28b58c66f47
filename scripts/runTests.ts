// Usage: runTests.ts [jest | e2e | screenshots] [arguments for that runner]. Without a suite, runs jest and e2e.
import { once } from 'node:events';
import { createServer } from 'node:http';

import sirv from 'sirv';

import { LOOPBACK_HOST } from '@/dev/emulatorSettings';
import { findFreePort } from '@/dev/launcher/findFreePort';
import { findChromiumPath } from '@/dev/launcher/prerequisites';
import { DEV_DIRECTORY, PREVIEW_DIRECTORY } from '@/dev/launcher/projectPaths';
import { runCommand } from '@/dev/launcher/runCommand';
import { runScript } from '@/dev/launcher/runScript';
import { runWithTemporaryBackend } from '@/dev/launcher/runWithBackend';

const [suite, ...runnerArguments] = process.argv.slice(2);

function runJest(): Promise<void> {
  return runCommand('jest', runnerArguments);
}

async function runPlaywright(configPath: string, previewPort: number): Promise<void> {
  await runCommand(
    'expo',
    ['export', '--platform', 'web', '--no-minify', '--output-dir', PREVIEW_DIRECTORY],
    {
      cwd: DEV_DIRECTORY,
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );

  const server = createServer(sirv(PREVIEW_DIRECTORY, { single: true })).listen(previewPort, LOOPBACK_HOST);
  await once(server, 'listening');
  try {
    await runCommand('playwright', ['test', '--config', configPath, ...runnerArguments]);
  } finally {
    server.close();
  }
}

async function runSuite(previewPort: number): Promise<void> {
  if (!suite || suite === 'jest') await runJest();
  if (!suite || suite === 'e2e') await runPlaywright('tests/e2e/playwright.config.ts', previewPort);
  if (suite === 'screenshots') await runPlaywright('tests/screenshots/playwright.config.ts', previewPort);
}

runScript(async () => {
  if (suite && !['jest', 'e2e', 'screenshots'].includes(suite)) {
    throw new Error(`Expected the suite to be jest, e2e or screenshots, received ${suite}`);
  }
  if (suite !== 'jest') process.env.CHROMIUM_PATH = findChromiumPath();

  const previewPort = await findFreePort();
  // The functions accept this origin for passkeys, whose relying party id cannot be an IP address.
  process.env.PREVIEW_URL = `http://localhost:${previewPort}`;
  // Tests of concurrent calls use callAsUser, which does not go through the Functions emulator.
  await runWithTemporaryBackend(() => runSuite(previewPort), { isSequential: true });
});
