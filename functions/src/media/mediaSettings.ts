import { z } from 'zod';

import { FUNCTIONS_REGION } from '@/domain/callable';
import { parseSettings } from '@/domain/settings';

export interface MediaSettings {
  readonly signingKey: string;
  /** The address of `getMedia` for a client whose request had the Host header `requestHost`. */
  getBaseUrl(requestHost: string | undefined): string;
}

const environmentSchema = z.object({
  MEDIA_SIGNING_KEY: z.string().min(32),
  GCLOUD_PROJECT: z.string().min(1),
});

export function createMediaSettings(environment: NodeJS.ProcessEnv): MediaSettings {
  const { MEDIA_SIGNING_KEY, GCLOUD_PROJECT } = parseSettings(environmentSchema, environment);
  return {
    signingKey: MEDIA_SIGNING_KEY,
    getBaseUrl: () => `https://${FUNCTIONS_REGION}-${GCLOUD_PROJECT}.cloudfunctions.net/getMedia`,
  };
}
