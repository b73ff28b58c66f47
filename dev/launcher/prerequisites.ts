import { spawnSync } from 'node:child_process';

import which from 'which';

const CHROMIUM_COMMANDS = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

export function checkEmulatorPrerequisites(): void {
  // macOS ships a `java` launcher without a runtime, so finding it on PATH is not enough.
  if (spawnSync('java', ['-version']).status !== 0) {
    throw new Error('Java is missing: the Firestore emulator needs Java 17 or later on PATH.');
  }
  if (!which.sync('firebase', { nothrow: true })) {
    throw new Error('The Firebase CLI is missing: run "npm install --global firebase-tools@14".');
  }
}

export function findChromiumPath(): string {
  for (const command of process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : CHROMIUM_COMMANDS) {
    const executablePath = which.sync(command, { nothrow: true });
    if (executablePath) return executablePath;
  }
  throw new Error('Chromium is missing: put "chromium" on PATH, or set CHROMIUM_PATH to its executable.');
}
