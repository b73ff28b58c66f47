import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import type { AddressInfo, Server } from 'node:net';

import { LOOPBACK_HOST } from '@/dev/emulatorSettings';

import { createInboxServer } from './createInboxServer';
import { createSmtpServer } from './createSmtpServer';
import type { InboxMessage } from './inboxMessage';

export interface MessageServerOptions {
  /** Defaults to a free port. */
  readonly inboxPort?: number;
  /** Prints each message's first line, which holds the code. */
  readonly printsMessages?: boolean;
}

/** Resolves to the server's "host:port". */
async function listenOnLoopback(server: Server, port: number): Promise<string> {
  await once(server.listen(port, LOOPBACK_HOST), 'listening');
  return `${LOOPBACK_HOST}:${(server.address() as AddressInfo).port}`;
}

/**
 * Starts the local SMTP server and SMS gateway, and exports their addresses to this process's environment.
 * Start the emulators afterwards, so that they inherit it. Resolves to the function that stops the servers.
 */
export async function startMessageServers({
  inboxPort = 0,
  printsMessages = false,
}: MessageServerOptions = {}): Promise<() => Promise<void>> {
  const messages: InboxMessage[] = [];
  function addMessage(message: InboxMessage): void {
    messages.unshift(message);
    if (printsMessages) console.log(`Message to ${message.to}: ${message.subject ?? message.text}`);
  }

  const inboxServer = createInboxServer(messages, addMessage);
  const smtpServer = createSmtpServer(addMessage);
  Object.assign(process.env, {
    DEV_INBOX_URL: `http://${await listenOnLoopback(inboxServer, inboxPort)}`,
    DEV_SMTP_URL: `smtp://${await listenOnLoopback(smtpServer.server, 0)}`,
    DEV_SIGN_IN_CODE_KEY: randomBytes(32).toString('hex'),
  });

  return async () => {
    inboxServer.close().closeAllConnections();
    await new Promise<void>((resolve) => smtpServer.close(resolve));
  };
}
