import { redeemCodeContract } from '@/domain/billing/accessCode';
import { type Callable, defineCallable } from '@/functions/src/common/defineCallable';
import type { ServerDependencies } from '@/functions/src/common/serverDependencies';

import { redeemCode } from './redeemCode';

export function createAccessCodeFunctions(dependencies: ServerDependencies): Record<'redeemCode', Callable> {
  return {
    redeemCode: defineCallable(dependencies, redeemCodeContract, ({ code }, { userId }) =>
      redeemCode(dependencies, code, userId),
    ),
  };
}
