import { once } from 'node:events';
import { createServer } from 'node:http';

import { LOOPBACK_HOST } from '@/dev/emulatorSettings';

/** A JSON API on a free loopback port. A subclass implements `handleRequest(request)` -> `{ status, body }`. */
export class LoopbackApi {
  /** While set, every request gets this response. */
  forcedResponse = null;

  httpServer = createServer((request, response) => {
    const { status, body } = this.forcedResponse ?? this.handleRequest(request);
    response.writeHead(status, { 'Content-Type': 'application/json', Connection: 'close' });
    response.end(JSON.stringify(body));
  });

  async startServer() {
    await once(this.httpServer.listen(0, LOOPBACK_HOST), 'listening');
    this.baseUrl = `http://${LOOPBACK_HOST}:${this.httpServer.address().port}`;
  }

  async stopServer() {
    await once(this.httpServer.close(), 'close');
  }
}
