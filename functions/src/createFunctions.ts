import type { ServerDependencies } from './common/serverDependencies';

export type FunctionDependencies = ServerDependencies;

/** Returns every Cloud Function by its deployed name. */
export function createFunctions(dependencies: FunctionDependencies): Record<string, unknown> {
  return {};
}
