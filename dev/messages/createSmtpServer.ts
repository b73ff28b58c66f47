import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

import type { InboxMessage } from './inboxMessage';

/** Accepts all mail and relays none. */
export function createSmtpServer(onMessage: (message: InboxMessage) => void): SMTPServer {
  const server = new SMTPServer({
    authOptional: true,
    // The package's built-in certificate has expired, so clients would refuse it.
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onData(stream, { envelope }, callback) {
      simpleParser(stream).then(({ subject, text = '' }) => {
        for (const { address } of envelope.rcptTo) onMessage({ to: address, subject, text: text.trim() });
        callback();
      }, callback);
    },
  });
  // A client's dropped connection arrives as this event, which would otherwise end the process.
  return server.on('error', (error) => console.warn(`SMTP server: ${error.message}`));
}
