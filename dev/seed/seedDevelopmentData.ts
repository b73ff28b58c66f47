import type { ServerDependencies } from '@/functions/src/common/serverDependencies';

import { seedCatalog } from './seedCatalog';
import { seedTestLogins } from './seedTestLogins';

/** Idempotent, so it runs at every start. */
export async function seedDevelopmentData(dependencies: ServerDependencies): Promise<void> {
  await seedCatalog(dependencies);
  await seedTestLogins(dependencies);
}
