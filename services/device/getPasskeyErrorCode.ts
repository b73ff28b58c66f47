import type { PasskeyErrorCode } from '@/services/passkeys';

// react-native-passkeys has no common error type: the cause is in `code` on iOS, in `message` on Android, and
// in `name` where it is one of WebAuthn's DOMExceptions. 1006 is ASAuthorizationError.matchedExcludedCredential.
const ERROR_PATTERNS: readonly [RegExp, PasskeyErrorCode][] = [
  [/User_?Cancelled|NotAllowedError/i, 'passkey_cancelled'],
  [/NoCredentials/, 'passkey_missing'],
  [/InvalidStateError|AuthorizationError\D+1006/, 'passkey_exists'],
  [/Not_?Supported|ERR_BIOMETRIC|Biometrics must be enabled|NoCreateOption/i, 'passkey_unsupported'],
];

export function getPasskeyErrorCode(error: unknown): PasskeyErrorCode {
  const { name, code, message } = Object(error) as Record<string, unknown>;
  const description = [name, code, message].join(' ');
  return ERROR_PATTERNS.find(([pattern]) => pattern.test(description))?.[1] ?? 'passkey_failed';
}
