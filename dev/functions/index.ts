import { initializeApp } from 'firebase-admin/app';

import { FakeStoreGateway } from '@/dev/billing/FakeStoreGateway';
import { createServerDependencies } from '@/functions/src/common/createServerDependencies';
import { createFunctions } from '@/functions/src/createFunctions';

import { createEspeakSynthesizer } from './createEspeakSynthesizer';
import { devMediaSettings } from './devMediaSettings';

const serverDependencies = createServerDependencies(initializeApp());

module.exports = createFunctions({
  ...serverDependencies,
  loadStoreGateway: async () => new FakeStoreGateway(serverDependencies),
  mediaSettings: devMediaSettings,
  speechSynthesizer: createEspeakSynthesizer(),
});
