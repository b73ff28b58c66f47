import { initializeApp } from 'firebase-admin/app';

import { FakeStoreGateway } from '@/dev/billing/FakeStoreGateway';
import { createServerDependencies } from '@/functions/src/common/createServerDependencies';
import { createFunctions } from '@/functions/src/createFunctions';
import { createPasskeyVerification } from '@/functions/src/passkeys/passkeyDependencies';
import { createCodeDelivery } from '@/functions/src/signIn/createCodeDelivery';

import { devMediaSettings } from './devMediaSettings';
import { DEV_DELIVERY_ENVIRONMENT, DEV_RELYING_PARTY } from './devSignInSettings';
import { selectDevModels } from './selectDevModels';

const serverDependencies = createServerDependencies(initializeApp());

module.exports = createFunctions({
  ...serverDependencies,
  ...selectDevModels(process.env),
  ...createCodeDelivery(DEV_DELIVERY_ENVIRONMENT),
  ...createPasskeyVerification(() => DEV_RELYING_PARTY),
  loadStoreGateway: async () => new FakeStoreGateway(serverDependencies),
  mediaSettings: devMediaSettings,
});
