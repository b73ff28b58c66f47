import { initializeApp } from 'firebase-admin/app';

import { createServerDependencies } from './common/createServerDependencies';
import { createFunctions } from './createFunctions';

module.exports = createFunctions({ ...createServerDependencies(initializeApp()) });
