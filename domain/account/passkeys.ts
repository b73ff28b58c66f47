import { z } from 'zod';

import type { CallableContract } from '@/domain/callable';
import { idSchema } from '@/domain/ids';
import { timestampSchema } from '@/domain/localDate';

export const MAX_PASSKEY_COUNT = 10;
export const MAX_DEVICE_NAME_LENGTH = 60;

// WebAuthn allows a credential id of 1,023 bytes. Attestation "none" keeps the other fields small.
const MAX_BINARY_FIELD_LENGTH = 16_384;

const base64UrlSchema = z
  .string()
  .max(MAX_BINARY_FIELD_LENGTH)
  .regex(/^[\w-]+$/);
const credentialDescriptorsSchema = z.array(z.object({ type: z.literal('public-key'), id: base64UrlSchema }));

/** The subset of WebAuthn's PublicKeyCredentialCreationOptionsJSON that the server sends. */
const creationOptionsSchema = z.object({
  challenge: base64UrlSchema,
  rp: z.object({ id: z.string(), name: z.string() }),
  user: z.object({ id: base64UrlSchema, name: z.string(), displayName: z.string() }),
  pubKeyCredParams: z.array(z.object({ type: z.literal('public-key'), alg: z.number() })),
  excludeCredentials: credentialDescriptorsSchema,
  authenticatorSelection: z.object({
    residentKey: z.literal('required'),
    requireResidentKey: z.literal(true),
    userVerification: z.literal('required'),
  }),
  attestation: z.literal('none'),
  timeout: z.number(),
});

/** The subset of WebAuthn's PublicKeyCredentialRequestOptionsJSON that the server sends. */
const requestOptionsSchema = z.object({
  challenge: base64UrlSchema,
  rpId: z.string(),
  allowCredentials: credentialDescriptorsSchema,
  userVerification: z.literal('required'),
  timeout: z.number(),
});

const attestationSchema = z.object({
  id: base64UrlSchema,
  response: z.object({ clientDataJSON: base64UrlSchema, attestationObject: base64UrlSchema }),
});

const assertionSchema = z.object({
  id: base64UrlSchema,
  response: z.object({
    clientDataJSON: base64UrlSchema,
    authenticatorData: base64UrlSchema,
    signature: base64UrlSchema,
  }),
});

export const passkeySummarySchema = z.object({
  id: idSchema,
  /** The device that created the passkey, or '' if it reported no name. */
  deviceName: z.string(),
  createdAt: timestampSchema,
  lastUsedAt: timestampSchema.nullable(),
});

export type PasskeyCreationOptions = z.infer<typeof creationOptionsSchema>;
export type PasskeyRequestOptions = z.infer<typeof requestOptionsSchema>;
export type PasskeyAttestation = z.infer<typeof attestationSchema>;
export type PasskeyAssertion = z.infer<typeof assertionSchema>;
export type PasskeySummary = Readonly<z.infer<typeof passkeySummarySchema>>;

export const startPasskeyRegistrationContract = {
  name: 'startPasskeyRegistration',
  requestSchema: z.object({}),
  responseSchema: z.union([
    z.object({ status: z.literal('ready'), options: creationOptionsSchema }),
    z.object({
      status: z.enum(['reauthentication_required', 'unverified_email', 'passkey_limit', 'rate_limited']),
    }),
  ]),
} satisfies CallableContract;

export const finishPasskeyRegistrationContract = {
  name: 'finishPasskeyRegistration',
  requestSchema: z.object({
    challenge: base64UrlSchema,
    attestation: attestationSchema,
    deviceName: z.string().max(MAX_DEVICE_NAME_LENGTH),
  }),
  responseSchema: z.union([
    z.object({ status: z.literal('registered'), passkey: passkeySummarySchema }),
    z.object({ status: z.enum(['passkey_failed', 'passkey_exists', 'passkey_limit']) }),
  ]),
} satisfies CallableContract;

/** With `isReauthentication`, the caller must be signed in and the challenge accepts only their passkeys. */
export const startPasskeySignInContract = {
  name: 'startPasskeySignIn',
  requestSchema: z.object({ isReauthentication: z.boolean() }),
  responseSchema: z.union([
    z.object({ status: z.literal('ready'), options: requestOptionsSchema }),
    z.object({ status: z.literal('rate_limited') }),
  ]),
} satisfies CallableContract;

export const finishPasskeySignInContract = {
  name: 'finishPasskeySignIn',
  requestSchema: z.object({ challenge: base64UrlSchema, assertion: assertionSchema }),
  responseSchema: z.union([
    z.object({ status: z.literal('verified'), customToken: z.string() }),
    z.object({ status: z.enum(['passkey_failed', 'passkey_unknown']) }),
  ]),
} satisfies CallableContract;

export const removePasskeyContract = {
  name: 'removePasskey',
  requestSchema: z.object({ passkeyId: idSchema }),
  responseSchema: z.object({}),
} satisfies CallableContract;
