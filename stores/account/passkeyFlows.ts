import {
  finishPasskeyRegistrationContract,
  finishPasskeySignInContract,
  MAX_DEVICE_NAME_LENGTH,
  type PasskeySummary,
  startPasskeyRegistrationContract,
  startPasskeySignInContract,
} from '@/domain/account/passkeys';
import type { ReauthenticationReason } from '@/domain/account/signInMethods';
import type { Services } from '@/services/services';

import { createRefusalError } from './SignInError';

type PasskeyServices = Pick<Services, 'auth' | 'backend' | 'passkeys'>;

export async function registerPasskey({
  backend,
  passkeys,
}: PasskeyServices): Promise<
  { status: 'registered'; passkey: PasskeySummary } | { status: ReauthenticationReason }
> {
  const start = await backend.callFunction(startPasskeyRegistrationContract, {});
  if (start.status !== 'ready') {
    const { status } = start;
    if (status === 'reauthentication_required' || status === 'unverified_email') return { status };
    throw createRefusalError({ status });
  }

  const response = await backend.callFunction(finishPasskeyRegistrationContract, {
    challenge: start.options.challenge,
    attestation: await passkeys.createCredential(start.options),
    deviceName: [...passkeys.deviceName].slice(0, MAX_DEVICE_NAME_LENGTH).join(''),
  });
  if (response.status !== 'registered') throw createRefusalError(response);
  return response;
}

/** With `isReauthentication`, the server accepts only a passkey of the signed-in account. */
export async function signInWithPasskey(
  { auth, backend, passkeys }: PasskeyServices,
  request: { readonly isReauthentication: boolean },
): Promise<void> {
  const start = await backend.callFunction(startPasskeySignInContract, request);
  if (start.status !== 'ready') throw createRefusalError(start);

  const response = await backend.callFunction(finishPasskeySignInContract, {
    challenge: start.options.challenge,
    assertion: await passkeys.getAssertion(start.options),
  });
  if (response.status !== 'verified') throw createRefusalError(response);
  await auth.signInWithCustomToken(response.customToken);
}
