import {
  APIError,
  APIException,
  Environment,
  SignedDataVerifier,
  VerificationException,
  VerificationStatus,
} from '@apple/app-store-server-library';
import * as logger from 'firebase-functions/logger';
import { z } from 'zod';

import { isSubscriptionProduct } from '@/domain/billing/products';
import type { PurchaseReference, PurchaseState, StoreGateway } from '@/functions/src/billing/storeGateway';

import { AppStoreClient, type AppStoreClientSettings } from './AppStoreClient';
import { getNonConsumableState, getSubscriptionState } from './appStorePurchaseState';

const UNKNOWN_TRANSACTION_ERRORS: readonly unknown[] = [
  APIError.INVALID_TRANSACTION_ID,
  APIError.ORIGINAL_TRANSACTION_ID_NOT_FOUND,
  APIError.TRANSACTION_ID_NOT_FOUND,
];

const notificationBodySchema = z.object({ signedPayload: z.string() });

interface AppStoreSettings extends AppStoreClientSettings {
  readonly appAppleId: number;
  /** DER-encoded. */
  readonly rootCertificates: Buffer[];
  /** Whether to ask the issuer's OCSP responder about each signing certificate. */
  readonly checksRevocation: boolean;
}

interface Endpoint {
  readonly client: AppStoreClient;
  readonly verifier: SignedDataVerifier;
}

function createEndpoint(settings: AppStoreSettings, environment: Environment): Endpoint {
  const { rootCertificates, checksRevocation, bundleId, appAppleId } = settings;
  return {
    client: new AppStoreClient(settings, environment),
    verifier: new SignedDataVerifier(rootCertificates, checksRevocation, environment, bundleId, appAppleId),
  };
}

async function fetchNonConsumable(
  { client, verifier }: Endpoint,
  transactionId: string,
  productId: string,
): Promise<PurchaseState | null> {
  const { signedTransactionInfo } = await client.getTransactionInfo(transactionId);
  if (!signedTransactionInfo) return null;
  const transaction = await verifier.verifyAndDecodeTransaction(signedTransactionInfo);
  return transaction.productId === productId ? getNonConsumableState(transaction) : null;
}

async function fetchSubscription(
  { client, verifier }: Endpoint,
  transactionId: string,
  productId: string,
): Promise<PurchaseState | null> {
  const { data: groups = [] } = await client.getAllSubscriptionStatuses(transactionId);
  const item = groups
    .flatMap((group) => group.lastTransactions ?? [])
    .find(({ originalTransactionId }) => originalTransactionId === transactionId);
  if (!item?.signedTransactionInfo || !item.signedRenewalInfo) return null;

  const transaction = await verifier.verifyAndDecodeTransaction(item.signedTransactionInfo);
  const renewal = await verifier.verifyAndDecodeRenewalInfo(item.signedRenewalInfo);
  return transaction.productId === productId ? getSubscriptionState(item.status, transaction, renewal) : null;
}

/**
 * The App Store Server API. A `purchaseKey` is "environment:originalTransactionId". The signed environment selects
 * the host, so App Review's sandbox purchases verify while the production host still refuses an unreleased app.
 */
export function createAppStoreGateway(settings: AppStoreSettings): StoreGateway {
  const production = createEndpoint(settings, Environment.PRODUCTION);
  const sandbox = createEndpoint(settings, Environment.SANDBOX);

  async function verifyInEitherEnvironment<Payload>(
    verifyPayload: (verifier: SignedDataVerifier) => Promise<Payload>,
  ): Promise<Payload | null> {
    const statusNames: string[] = [];
    for (const { verifier } of [production, sandbox]) {
      try {
        return await verifyPayload(verifier);
      } catch (error) {
        if (!(error instanceof VerificationException)) throw error;
        if (error.status === VerificationStatus.RETRYABLE_VERIFICATION_FAILURE) throw error;
        statusNames.push(VerificationStatus[error.status]);
      }
    }
    logger.warn(`Signed data failed verification for production and sandbox: ${statusNames.join(', ')}`);
    return null;
  }

  async function parseTransaction(signedTransaction: string): Promise<PurchaseReference | null> {
    const transaction = await verifyInEitherEnvironment((verifier) =>
      verifier.verifyAndDecodeTransaction(signedTransaction),
    );
    if (!transaction?.productId || !transaction.originalTransactionId) return null;
    const { environment, originalTransactionId, productId } = transaction;
    return { productId, purchaseKey: `${environment}:${originalTransactionId}` };
  }

  return {
    async parsePurchaseToken(productId, signedTransaction) {
      const reference = await parseTransaction(signedTransaction);
      return reference?.productId === productId ? reference : null;
    },

    async parseNotification(payload) {
      const body = notificationBodySchema.safeParse(payload).data;
      if (!body) return null;
      const notification = await verifyInEitherEnvironment((verifier) =>
        verifier.verifyAndDecodeNotification(body.signedPayload),
      );
      const signedTransaction = notification?.data?.signedTransactionInfo;
      return signedTransaction ? parseTransaction(signedTransaction) : null;
    },

    async fetchPurchaseState({ productId, purchaseKey }) {
      const [environment, transactionId] = purchaseKey.split(':');
      const endpoint = environment === Environment.PRODUCTION ? production : sandbox;
      const fetchState = isSubscriptionProduct(productId) ? fetchSubscription : fetchNonConsumable;
      try {
        return await fetchState(endpoint, transactionId, productId);
      } catch (error) {
        if (!(error instanceof APIException)) throw error;
        if (UNKNOWN_TRANSACTION_ERRORS.includes(error.apiError)) return null;
        throw new Error(
          `The App Store Server API answered with status ${error.httpStatusCode} and errorCode ${error.apiError}`,
          { cause: error },
        );
      }
    },
  };
}
