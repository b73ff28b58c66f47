import Constants from 'expo-constants';

import { PasskeyError, type Passkeys } from '@/services/passkeys';

import { getPasskeyErrorCode } from './getPasskeyErrorCode';

type PasskeyLibrary = typeof import('react-native-passkeys');

/** Loaded on first use, because the library throws on import in a build without its native module. */
function loadLibrary(): PasskeyLibrary {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- An inline require defers the evaluation.
  return require('react-native-passkeys');
}

async function runCeremony<Response>(
  sendRequest: (library: PasskeyLibrary) => Promise<Response | null>,
): Promise<Response> {
  const library = loadLibrary();
  if (!library.isSupported()) throw new PasskeyError('passkey_unsupported');

  const response = await sendRequest(library).catch((cause: unknown) => {
    throw new PasskeyError(getPasskeyErrorCode(cause), { cause });
  });
  if (!response) throw new PasskeyError('passkey_cancelled');
  return response;
}

export const devicePasskeys: Passkeys = {
  deviceName: Constants.deviceName ?? '',
  createCredential: (options) => runCeremony((library) => library.create(options)),
  getAssertion: (options) => runCeremony((library) => library.get(options)),
};
