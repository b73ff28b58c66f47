import { z } from 'zod';

import { parseSettings } from '@/domain/settings';

import { createHttpSmsGateway } from './createHttpSmsGateway';
import type { CodeDelivery } from './signInDependencies';

const environmentSchema = z.object({ SIGN_IN_CODE_KEY: z.string().min(32) });

/** Reads each setting on use, so that e-mailed codes work without an SMS gateway. */
export function createCodeDelivery(environment: Partial<NodeJS.ProcessEnv>): CodeDelivery {
  return {
    getCodeHashKey: () => parseSettings(environmentSchema, environment).SIGN_IN_CODE_KEY,
    getSmsGateway: () => createHttpSmsGateway(environment),
    async loadMailer() {
      const { createSmtpMailer } = await import('./createSmtpMailer');
      return createSmtpMailer(environment);
    },
  };
}
