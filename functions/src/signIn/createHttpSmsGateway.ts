import { z } from 'zod';

import { parseSettings } from '@/domain/settings';

import type { SmsGateway } from './signInDependencies';

const TIMEOUT_MS = 10_000;

const environmentSchema = z.object({
  SMS_GATEWAY_URL: z.url({ protocol: /^https?$/ }),
  SMS_GATEWAY_AUTHORIZATION: z.string().min(1),
  SMS_GATEWAY_BODY: z
    .string()
    .includes('"{to}"')
    .includes('"{text}"')
    .default('{"to":"{to}","text":"{text}"}'),
  SMS_ALLOWED_REGIONS: z.string().regex(/^[A-Z]{2}(,[A-Z]{2})*$/),
  SMS_DAILY_LIMIT: z.coerce.number().int().positive().default(1000),
});

/** Posts each message as JSON. `SMS_GATEWAY_BODY` is the template of the request's body. */
export function createHttpSmsGateway(environment: Partial<NodeJS.ProcessEnv>): SmsGateway {
  const settings = parseSettings(environmentSchema, environment);

  return {
    allowedRegionCodes: settings.SMS_ALLOWED_REGIONS.split(','),
    dailyMessageLimit: settings.SMS_DAILY_LIMIT,

    async sendSms(message) {
      const response = await fetch(settings.SMS_GATEWAY_URL, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json', Authorization: settings.SMS_GATEWAY_AUTHORIZATION },
        body: settings.SMS_GATEWAY_BODY.replace(/"\{(to|text)\}"/g, (_placeholder, field: 'to' | 'text') =>
          JSON.stringify(message[field]),
        ),
        signal: AbortSignal.timeout(TIMEOUT_MS),
      });
      await response.body?.cancel();
      if (!response.ok) throw new Error(`SMS_GATEWAY_URL responded with status ${response.status}`);
    },
  };
}
