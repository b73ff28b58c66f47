import { initializeApp } from 'firebase-admin/app';

import { FakeStoreGateway } from '@/dev/billing/FakeStoreGateway';
import { createServerDependencies } from '@/functions/src/common/createServerDependencies';
import { createFunctions } from '@/functions/src/createFunctions';

import { devMediaSettings } from './devMediaSettings';
import { selectDevModels } from './selectDevModels';

const serverDependencies = createServerDependencies(initializeApp());

module.exports = createFunctions({
  ...serverDependencies,
  ...selectDevModels(process.env),
  loadStoreGateway: async () => new FakeStoreGateway(serverDependencies),
  mediaSettings: devMediaSettings,
});
