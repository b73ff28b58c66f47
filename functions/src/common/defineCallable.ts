import {
  type CallableFunction,
  type CallableOptions,
  type CallableRequest,
  HttpsError,
  onCall,
} from 'firebase-functions/https';
import { z } from 'zod';

import {
  type CallableContract,
  FUNCTIONS_REGION,
  omitUndefinedProperties,
  type RequestOf,
  type ResponseOf,
} from '@/domain/callable';

import { authenticateCaller, type Caller } from './authenticateCaller';
import type { ServerDependencies } from './serverDependencies';

export type Callable = CallableFunction<unknown, Promise<unknown>>;

type Handler<Contract extends CallableContract, Context> = (
  request: RequestOf<Contract>,
  context: Context,
) => Promise<ResponseOf<Contract>>;

/** The client SDKs encode an undefined payload or field, such as an absent `threadId`, as null. */
function omitNullFields(payload: unknown): unknown {
  if (typeof payload !== 'object' || Array.isArray(payload)) return payload;
  return Object.fromEntries(Object.entries(payload ?? {}).filter(([, value]) => value !== null));
}

async function runHandler<Contract extends CallableContract, Context>(
  contract: Contract,
  handler: Handler<Contract, Context>,
  payload: unknown,
  context: Context,
): Promise<unknown> {
  const result = contract.requestSchema.safeParse(omitNullFields(payload));
  if (!result.success) {
    throw new HttpsError(
      'invalid-argument',
      `Invalid ${contract.name} request: ${z.prettifyError(result.error)}`,
    );
  }
  return omitUndefinedProperties(await handler(result.data as RequestOf<Contract>, context));
}

/** Defines a callable that requires a signed-in user and a request that matches `contract`. */
export function defineCallable<Contract extends CallableContract>(
  dependencies: ServerDependencies,
  contract: Contract,
  handler: Handler<Contract, Caller>,
  options: CallableOptions = {},
): Callable {
  return onCall({ region: FUNCTIONS_REGION, ...options }, async (request) => {
    const caller = await authenticateCaller(dependencies.firestore, request);
    return runHandler(contract, handler, request.data, caller);
  });
}

/** Defines a callable that a signed-out user may call, such as a step of a sign-in. */
export function definePublicCallable<Contract extends CallableContract>(
  contract: Contract,
  handler: Handler<Contract, CallableRequest>,
  options: CallableOptions = {},
): Callable {
  return onCall({ region: FUNCTIONS_REGION, ...options }, (request) =>
    runHandler(contract, handler, request.data, request),
  );
}
