import { randomInt } from 'node:crypto';
import { createServer } from 'node:net';

// Below the ephemeral range, so that no outgoing connection takes the port before its server starts.
const MIN_PORT = 12_000;
const MAX_PORT = 32_000;

const returnedPorts = new Set<number>();

function isPortFree(port: number): Promise<boolean> {
  return new Promise((resolve) => {
    const server = createServer().once('error', () => resolve(false));
    server.listen(port, '127.0.0.1', () => server.close(() => resolve(true)));
  });
}

export async function findFreePort(): Promise<number> {
  const port = randomInt(MIN_PORT, MAX_PORT);
  if (returnedPorts.has(port) || !(await isPortFree(port))) return findFreePort();
  returnedPorts.add(port);
  return port;
}
