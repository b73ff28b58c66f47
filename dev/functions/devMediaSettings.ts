import { PROJECT_ID } from '@/dev/emulatorSettings';
import { FUNCTIONS_REGION } from '@/domain/callable';
import type { MediaSettings } from '@/functions/src/media/mediaSettings';

/** A browser and a phone reach the emulator at different hosts, so each gets URLs with the host that it used. */
export const devMediaSettings: MediaSettings = {
  signingKey: 'development-media-signing-key',
  getBaseUrl: (requestHost) => `http://${requestHost}/${PROJECT_ID}/${FUNCTIONS_REGION}/getMedia`,
};
