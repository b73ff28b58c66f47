import { createServer, type IncomingMessage, type Server, type ServerResponse } from 'node:http';
import { json as readJson } from 'node:stream/consumers';

import { z } from 'zod';

import type { InboxMessage } from './inboxMessage';

const smsSchema = z.object({ to: z.string(), text: z.string() });

function formatMessage({ to, subject, text }: InboxMessage): string {
  const heading = subject === undefined ? `SMS to ${to}` : `Mail to ${to}\nSubject: ${subject}`;
  return `${heading}\n\n${text}\n\n${'-'.repeat(60)}\n\n`;
}

/**
 * `POST /sms` is the SMS gateway. `GET /messages` lists `messages` as JSON, and any other path shows them as
 * a page that reloads itself.
 */
export function createInboxServer(
  messages: readonly InboxMessage[],
  onMessage: (message: InboxMessage) => void,
): Server {
  async function handleRequest(request: IncomingMessage, response: ServerResponse): Promise<void> {
    if (request.method === 'POST' && request.url === '/sms') {
      onMessage(smsSchema.parse(await readJson(request)));
      response.writeHead(202).end();
    } else if (request.method !== 'GET') {
      response.writeHead(405).end();
    } else if (request.url === '/messages') {
      response.writeHead(200, { 'Content-Type': 'application/json' }).end(JSON.stringify(messages));
    } else {
      response
        .writeHead(200, { 'Content-Type': 'text/plain; charset=utf-8', Refresh: '5' })
        .end(messages.map(formatMessage).join('') || 'No messages yet. Ask for a sign-in code in the app.');
    }
  }

  return createServer((request, response) => {
    handleRequest(request, response).catch((error: unknown) =>
      response.writeHead(400, { 'Content-Type': 'text/plain' }).end(String(error)),
    );
  });
}
