import { initializeApp } from 'firebase-admin/app';
import { setGlobalOptions } from 'firebase-functions/options';

import { createConfiguredModels } from './ai/createConfiguredModels';
import { createStoreGatewayLoader } from './billing/createStoreGatewayLoader';
import { createServerDependencies } from './common/createServerDependencies';
import { createFunctions } from './createFunctions';
import { createMediaSettings } from './media/mediaSettings';
import { createPasskeyVerification } from './passkeys/passkeyDependencies';
import { createRelyingParty } from './passkeys/relyingParty';
import { createCodeDelivery } from './signIn/createCodeDelivery';

setGlobalOptions({
  // The default of 256 MiB cannot hold the loaded code and 80 requests with a recording each.
  memory: '512MiB',
  concurrency: 40,
  // Bounds the cost of a flood of requests to one function.
  maxInstances: 100,
  secrets: [
    'AI_CHAT_API_KEY',
    'AI_MODERATION_API_KEY',
    'AI_SPEECH_API_KEY',
    'AI_TRANSCRIPTION_API_KEY',
    'APP_STORE_PRIVATE_KEY',
    'MEDIA_SIGNING_KEY',
    'SIGN_IN_CODE_KEY',
    'SMS_GATEWAY_AUTHORIZATION',
    'SMTP_URL',
  ],
});

// Secrets exist only at run time, not while the CLI loads this file to deploy it. Each dependency reads
// its settings on first use, so a missing one fails only the functions that need it, with its name.
module.exports = createFunctions({
  ...createServerDependencies(initializeApp()),
  ...createConfiguredModels(process.env),
  ...createCodeDelivery(process.env),
  ...createPasskeyVerification(() => createRelyingParty(process.env)),
  loadStoreGateway: createStoreGatewayLoader(process.env),
  get mediaSettings() {
    return createMediaSettings(process.env);
  },
});
