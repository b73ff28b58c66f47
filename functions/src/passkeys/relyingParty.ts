import { z } from 'zod';

import { parseSettings } from '@/domain/settings';

export interface RelyingParty {
  /** The domain that passkeys are bound to. Changing it invalidates all of them. */
  readonly id: string;
  /** The values that a response's `clientDataJSON.origin` may have. */
  readonly origins: string[];
  /** "<team id>.<bundle id>" */
  readonly appleAppId: string;
  readonly androidPackageName: string;
  readonly androidCertificateFingerprints: readonly string[];
}

const fingerprintSchema = z.string().regex(/^[0-9A-F]{2}(:[0-9A-F]{2}){31}$/);

const environmentSchema = z.object({
  PASSKEY_DOMAIN: z.hostname(),
  APPLE_TEAM_ID: z.string().regex(/^[0-9A-Z]{10}$/),
  APP_STORE_BUNDLE_ID: z.string().min(1),
  PLAY_PACKAGE_NAME: z.string().min(1),
  ANDROID_CERTIFICATE_FINGERPRINTS: z
    .string()
    .transform((list) => list.split(','))
    .pipe(z.array(fingerprintSchema)),
});

function getAndroidOrigin(fingerprint: string): string {
  return `android:apk-key-hash:${Buffer.from(fingerprint.replaceAll(':', ''), 'hex').toString('base64url')}`;
}

export function createRelyingParty(environment: Partial<NodeJS.ProcessEnv>): RelyingParty {
  const settings = parseSettings(environmentSchema, environment);
  const fingerprints = settings.ANDROID_CERTIFICATE_FINGERPRINTS;
  return {
    id: settings.PASSKEY_DOMAIN,
    origins: [`https://${settings.PASSKEY_DOMAIN}`, ...fingerprints.map(getAndroidOrigin)],
    appleAppId: `${settings.APPLE_TEAM_ID}.${settings.APP_STORE_BUNDLE_ID}`,
    androidPackageName: settings.PLAY_PACKAGE_NAME,
    androidCertificateFingerprints: fingerprints,
  };
}
