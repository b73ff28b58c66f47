import { httpsCallable } from 'firebase/functions';

import { omitUndefinedProperties, type ResponseOf } from '@/domain/callable';
import type { Backend } from '@/services/backend';

import type { FirebaseClient } from './firebaseClient';
import { DEFAULT_TIMEOUT_MS, runBackendRequest } from './runBackendRequest';

export function createFirebaseBackend(client: FirebaseClient): Backend {
  return {
    async callFunction(contract, request) {
      const { name, responseSchema, timeoutMs = DEFAULT_TIMEOUT_MS } = contract;
      const callable = httpsCallable(client.functions, name, { timeout: timeoutMs });
      const { data } = await runBackendRequest(client, callable(omitUndefinedProperties(request)), timeoutMs);
      return responseSchema.parse(data) as ResponseOf<typeof contract>;
    },
  };
}
