// Builds the iOS, Android and functions bundles, and fails if a source map lists a file from dev/ or tests/.
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { ARTIFACTS_DIRECTORY, ROOT_DIRECTORY } from '@/dev/launcher/projectPaths';
import { runCommand } from '@/dev/launcher/runCommand';
import { runScript } from '@/dev/launcher/runScript';

const PLATFORMS = ['ios', 'android'];
const EXPORT_DIRECTORY = path.join(ARTIFACTS_DIRECTORY, 'production');

/** `sourceDirectory` is the directory to which the paths in the bundle's source map are relative. */
function checkBundle(bundlePath: string, sourceDirectory: string): void {
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')) as { sources: string[] };
  const sourcePaths = sources.map((source) =>
    path.relative(ROOT_DIRECTORY, path.join(sourceDirectory, source)),
  );
  if (!sourcePaths.includes('domain/scheduler.ts')) {
    throw new Error(`Expected the source map of ${bundlePath} to list domain/scheduler.ts`);
  }
  const forbiddenPaths = sourcePaths.filter((sourcePath) => /^(dev|tests)\//.test(sourcePath));
  if (forbiddenPaths.length > 0) throw new Error(`${bundlePath} contains ${forbiddenPaths.join(', ')}`);

  const sizeMegabytes = (statSync(bundlePath).size / 1e6).toFixed(2);
  console.log(`${path.relative(ROOT_DIRECTORY, bundlePath)}: ${sizeMegabytes} MB, nothing from dev/`);
}

function findHermesBundle(platform: string): string {
  const directory = path.join(EXPORT_DIRECTORY, '_expo/static/js', platform);
  const fileName = readdirSync(directory).find((name) => name.endsWith('.hbc'));
  if (!fileName) throw new Error(`Expected an .hbc file in ${directory}`);
  return path.join(directory, fileName);
}

runScript(async () => {
  await runCommand('npm', ['run', 'build:functions']);
  const platformFlags = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  await runCommand('expo', ['export', ...platformFlags, '--source-maps', '--output-dir', EXPORT_DIRECTORY]);

  const functionsDirectory = path.join(ROOT_DIRECTORY, 'functions/lib');
  checkBundle(path.join(functionsDirectory, 'index.js'), functionsDirectory);
  for (const platform of PLATFORMS) checkBundle(findHermesBundle(platform), ROOT_DIRECTORY);
});
