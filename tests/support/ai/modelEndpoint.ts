import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';

import { LOOPBACK_HOST } from '@/dev/emulatorSettings';

const servers = [];

afterEach(() => {
  for (const server of servers.splice(0)) server.close().closeAllConnections();
});

export function respondWith(body, status = 200, headers = {}) {
  return (response) =>
    response
      .writeHead(status, { 'content-type': 'application/json', ...headers })
      .end(Buffer.isBuffer(body) ? body : JSON.stringify(body));
}

export function respondWithCompletion(message, finishReason = 'stop') {
  return respondWith({ choices: [{ finish_reason: finishReason, message }] });
}

/** Starts a loopback server that answers request N with `responders[N]`, and later ones with the last. */
export async function startModelEndpoint(...responders) {
  const requests = [];
  const server = createServer(async (request, response) => {
    const { url, headers } = request;
    requests.push({ url, headers, body: new Response(await buffer(request), { headers }) });
    responders[Math.min(requests.length, responders.length) - 1](response);
  });
  servers.push(server);
  await once(server.listen(0, LOOPBACK_HOST), 'listening');

  const settings = ['CHAT', 'TRANSCRIPTION', 'SPEECH', 'MODERATION'].flatMap((name) => [
    [`AI_${name}_BASE_URL`, `http://${LOOPBACK_HOST}:${server.address().port}/v1`],
    [`AI_${name}_API_KEY`, `${name.toLowerCase()}-key`],
    [`AI_${name}_MODEL`, `${name.toLowerCase()}-model`],
  ]);
  return { requests, environment: { ...Object.fromEntries(settings), AI_SPEECH_VOICE: 'default-voice' } };
}
