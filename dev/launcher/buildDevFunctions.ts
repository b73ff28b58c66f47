import { type BuildContext, context } from 'esbuild';

import { ROOT_DIRECTORY } from './projectPaths';

/** Builds the dev functions once. The caller may watch the returned context, and must dispose of it. */
export async function buildDevFunctions(): Promise<BuildContext> {
  const buildContext = await context({
    absWorkingDir: ROOT_DIRECTORY,
    entryPoints: ['dev/functions/index.ts'],
    inject: ['dev/launcher/disableKeepAlive.ts'],
    outfile: 'dev/functions/lib/index.js',
    bundle: true,
    platform: 'node',
    packages: 'external',
  });
  try {
    await buildContext.rebuild();
  } catch (error) {
    await buildContext.dispose();
    throw error;
  }
  return buildContext;
}
