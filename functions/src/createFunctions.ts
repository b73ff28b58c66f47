import type { ServerDependencies } from './common/serverDependencies';
import { createStartIntro } from './intro/startIntro';
import { createSyncFunctions } from './sync/createSyncFunctions';

export type FunctionDependencies = ServerDependencies;

/** Returns every Cloud Function by its deployed name. */
export function createFunctions(dependencies: FunctionDependencies): Record<string, unknown> {
  return {
    startIntro: createStartIntro(dependencies),
    ...createSyncFunctions(dependencies),
  };
}
