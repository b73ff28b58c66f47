import { useCallback } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { getSignInMethodsContract, type SignInMethods } from '@/domain/account/signInMethods';

import { type AsyncResult, useAsyncResult } from './useAsyncResult';

/** Loads the signed-in user's methods, and again whenever `revision` changes. */
export function useSignInMethods(revision?: unknown): AsyncResult<SignInMethods> {
  const { backend } = useServices();
  return useAsyncResult(
    useCallback(() => backend.callFunction(getSignInMethodsContract, {}), [backend]),
    revision,
  );
}
