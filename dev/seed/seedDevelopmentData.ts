import type { ServerDependencies } from '@/functions/src/common/serverDependencies';

import { seedTestLogins } from './seedTestLogins';

/** Idempotent, so it runs at every start. */
export async function seedDevelopmentData(dependencies: ServerDependencies): Promise<void> {
  await seedTestLogins(dependencies);
}
