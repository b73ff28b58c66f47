import { PasskeyError, type Passkeys } from '@/services/passkeys';

function rejectAsUnsupported(): Promise<never> {
  return Promise.reject(new PasskeyError('passkey_unsupported'));
}

/** For Expo Go, which lacks the native module. */
export const unsupportedPasskeys: Passkeys = {
  deviceName: '',
  createCredential: rejectAsUnsupported,
  getAssertion: rejectAsUnsupported,
};
