import { initializeApp } from 'firebase-admin/app';

import { createServerDependencies } from '@/functions/src/common/createServerDependencies';
import { createFunctions } from '@/functions/src/createFunctions';

import { createEspeakSynthesizer } from './createEspeakSynthesizer';
import { devMediaSettings } from './devMediaSettings';

module.exports = createFunctions({
  ...createServerDependencies(initializeApp()),
  mediaSettings: devMediaSettings,
  speechSynthesizer: createEspeakSynthesizer(),
});
