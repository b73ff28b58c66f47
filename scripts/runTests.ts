// Usage: runTests.ts [jest | e2e | screenshots] [arguments for that runner]. Without a suite, runs jest and e2e.
import { findFreePort } from '@/dev/launcher/findFreePort';
import { findChromiumPath } from '@/dev/launcher/prerequisites';
import { runCommand } from '@/dev/launcher/runCommand';
import { runScript } from '@/dev/launcher/runScript';
import { runWithTemporaryBackend } from '@/dev/launcher/runWithBackend';
import { startPreview } from '@/dev/launcher/startPreview';

const [suite, ...runnerArguments] = process.argv.slice(2);

function runJest(): Promise<void> {
  return runCommand('jest', runnerArguments);
}

async function runPlaywright(configPath: string, previewPort: number): Promise<void> {
  const server = await startPreview(previewPort);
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
