import { createTransport } from 'nodemailer';
import { z } from 'zod';

import { parseSettings } from '@/domain/settings';

import type { Mailer } from './signInDependencies';

const TIMEOUT_MS = 10_000;

const environmentSchema = z.object({
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().min(1),
});

export function createSmtpMailer(environment: Partial<NodeJS.ProcessEnv>): Mailer {
  const { SMTP_URL, MAIL_FROM } = parseSettings(environmentSchema, environment);
  const transport = createTransport({
    url: SMTP_URL,
    // Without this, a server that offers no STARTTLS would receive the credentials in plain text.
    requireTLS: new URL(SMTP_URL).username !== '',
    connectionTimeout: TIMEOUT_MS,
    dnsTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });

  return {
    async sendMail(mail) {
      await transport.sendMail({ ...mail, from: MAIL_FROM, headers: { 'Auto-Submitted': 'auto-generated' } });
    },
  };
}
