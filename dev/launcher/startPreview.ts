import { once } from 'node:events';
import { createServer, type Server } from 'node:http';

import sirv from 'sirv';

import { LOOPBACK_HOST } from '@/dev/emulatorSettings';

import { DEV_DIRECTORY, PREVIEW_DIRECTORY } from './projectPaths';
import { runCommand } from './runCommand';

/** Exports the app for the browser and serves it on `port`. The caller closes the server. */
export async function startPreview(port: number): Promise<Server> {
  await runCommand(
    'expo',
    ['export', '--platform', 'web', '--no-minify', '--output-dir', PREVIEW_DIRECTORY],
    { cwd: DEV_DIRECTORY, stdio: ['ignore', 'ignore', 'inherit'] },
  );
  const server = createServer(sirv(PREVIEW_DIRECTORY, { single: true })).listen(port, LOOPBACK_HOST);
  await once(server, 'listening');
  return server;
}
