import { initializeApp } from 'firebase-admin/app';

import { createServerDependencies } from '@/functions/src/common/createServerDependencies';
import { createFunctions } from '@/functions/src/createFunctions';

module.exports = createFunctions({ ...createServerDependencies(initializeApp()) });
