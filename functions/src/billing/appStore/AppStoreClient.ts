import type { URLSearchParams } from 'node:url';

import { AppStoreServerAPIClient, Environment } from '@apple/app-store-server-library';
import fetch, { type Response } from 'node-fetch';

import { STORE_REQUEST_TIMEOUT_MS } from '@/functions/src/billing/storeGateway';

export interface AppStoreClientSettings {
  readonly baseUrls: { readonly production: string; readonly sandbox: string };
  readonly bundleId: string;
  readonly issuerId: string;
  readonly keyId: string;
  /** The In-App Purchase key, in PEM format. */
  readonly privateKey: string;
}

/** Apple's client with a timeout and a configurable base URL, which it lacks. */
export class AppStoreClient extends AppStoreServerAPIClient {
  private readonly baseUrl: string;

  constructor(settings: AppStoreClientSettings, environment: Environment) {
    const { baseUrls, bundleId, issuerId, keyId, privateKey } = settings;
    super(privateKey, keyId, issuerId, bundleId, environment);
    this.baseUrl = environment === Environment.PRODUCTION ? baseUrls.production : baseUrls.sandbox;
  }

  protected override makeFetchRequest(
    path: string,
    query: URLSearchParams,
    method: string,
    body: string | Buffer | undefined,
    headers: Record<string, string>,
  ): Promise<Response> {
    return fetch(`${this.baseUrl}${path}?${query}`, {
      method,
      body,
      headers,
      timeout: STORE_REQUEST_TIMEOUT_MS,
    });
  }
}
