import { z } from 'zod';

import type { StorePlatform } from '@/domain/billing/products';
import { parseSettings } from '@/domain/settings';

import type { BillingDependencies, StoreGateway } from './storeGateway';

const APP_STORE_BASE_URLS = {
  production: 'https://api.storekit.apple.com',
  sandbox: 'https://api.storekit-sandbox.apple.com',
};
const PLAY_BASE_URL = 'https://androidpublisher.googleapis.com';
const PLAY_OAUTH_SCOPE = 'https://www.googleapis.com/auth/androidpublisher';

const appStoreEnvironmentSchema = z.object({
  APP_STORE_BUNDLE_ID: z.string().min(1),
  APP_STORE_APP_ID: z.coerce.number().int().positive(),
  APP_STORE_ISSUER_ID: z.string().min(1),
  APP_STORE_KEY_ID: z.string().min(1),
  APP_STORE_PRIVATE_KEY: z.string().includes('PRIVATE KEY'),
  APP_STORE_ROOT_CERTIFICATES: z
    .string()
    .transform((certificates) => certificates.split(','))
    .pipe(z.array(z.base64().min(1))),
});

const playEnvironmentSchema = z.object({ PLAY_PACKAGE_NAME: z.string().min(1) });

async function loadAppStoreGateway(environment: NodeJS.ProcessEnv): Promise<StoreGateway> {
  const settings = parseSettings(appStoreEnvironmentSchema, environment);
  const { createAppStoreGateway } = await import('./appStore/createAppStoreGateway');
  return createAppStoreGateway({
    baseUrls: APP_STORE_BASE_URLS,
    bundleId: settings.APP_STORE_BUNDLE_ID,
    appAppleId: settings.APP_STORE_APP_ID,
    issuerId: settings.APP_STORE_ISSUER_ID,
    keyId: settings.APP_STORE_KEY_ID,
    privateKey: settings.APP_STORE_PRIVATE_KEY,
    rootCertificates: settings.APP_STORE_ROOT_CERTIFICATES.map((base64) => Buffer.from(base64, 'base64')),
    checksRevocation: true,
  });
}

async function loadPlayGateway(environment: NodeJS.ProcessEnv): Promise<StoreGateway> {
  const settings = parseSettings(playEnvironmentSchema, environment);
  const { GoogleAuth } = await import('google-auth-library');
  const { createPlayGateway } = await import('./googlePlay/createPlayGateway');
  // The functions' own service account, which the operator invites in Play Console.
  const googleAuth = new GoogleAuth({ scopes: PLAY_OAUTH_SCOPE });
  return createPlayGateway({
    baseUrl: PLAY_BASE_URL,
    packageName: settings.PLAY_PACKAGE_NAME,
    async getAccessToken() {
      const accessToken = await googleAuth.getAccessToken();
      if (!accessToken) throw new Error(`The service account has no access token for ${PLAY_OAUTH_SCOPE}`);
      return accessToken;
    },
  });
}

/** Loads a store's settings and library on first use, so that each store works without the other's settings. */
export function createStoreGatewayLoader(
  environment: NodeJS.ProcessEnv,
): BillingDependencies['loadStoreGateway'] {
  const gateways: Partial<Record<StorePlatform, Promise<StoreGateway>>> = {};
  return (platform) =>
    (gateways[platform] ??=
      platform === 'ios' ? loadAppStoreGateway(environment) : loadPlayGateway(environment));
}
