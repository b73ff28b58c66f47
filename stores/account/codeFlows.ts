import {
  type CodeChannel,
  type CodeDestination,
  reauthenticateWithCodeContract,
  sendSignInCodeContract,
  signInWithCodeContract,
} from '@/domain/account/signInCode';
import type { Services } from '@/services/services';

import { createRefusalError } from './SignInError';

type CodeServices = Pick<Services, 'auth' | 'backend'>;

export async function requestCode(
  { backend }: CodeServices,
  destination: CodeDestination,
  lang: string,
): Promise<void> {
  const response = await backend.callFunction(sendSignInCodeContract, { destination, lang });
  if (response.status !== 'sent') throw createRefusalError(response);
}

export async function signInWithCode(
  { auth, backend }: CodeServices,
  destination: CodeDestination,
  code: string,
): Promise<{ isPasswordRevoked: boolean }> {
  const response = await backend.callFunction(signInWithCodeContract, { destination, code });
  if (response.status !== 'verified') throw createRefusalError(response);
  await auth.signInWithCustomToken(response.customToken);
  return { isPasswordRevoked: response.isPasswordRevoked };
}

export async function reauthenticateWithCode(
  { auth, backend }: CodeServices,
  channel: CodeChannel,
  code: string,
): Promise<void> {
  const response = await backend.callFunction(reauthenticateWithCodeContract, { channel, code });
  if (response.status !== 'verified') throw createRefusalError(response);
  await auth.signInWithCustomToken(response.customToken);
}
