import { randomUUID } from 'node:crypto';

import { isSubscriptionProduct } from '@/domain/billing/products';
import { createPlayGateway } from '@/functions/src/billing/googlePlay/createPlayGateway';

import { LoopbackApi } from './LoopbackApi';

const PACKAGE_NAME = 'app.wordtide';
const ACCESS_TOKEN = 'test-access-token';
const PATH_PATTERN =
  /^\/androidpublisher\/v3\/applications\/([^/]+)\/purchases\/(.+)\/tokens\/([^/:?]+)(:acknowledge)?$/;

export function createPlayError(status, reason) {
  return { status, body: { error: { code: status, message: reason, errors: [{ reason }] } } };
}

function createSubscriptionResource({ productId, accountToken, purchasedAt, endsAt, isTest }) {
  return {
    kind: 'androidpublisher#subscriptionPurchaseV2',
    subscriptionState: 'SUBSCRIPTION_STATE_ACTIVE',
    acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING',
    startTime: new Date(purchasedAt).toISOString(),
    testPurchase: isTest ? {} : undefined,
    externalAccountIdentifiers: accountToken && { obfuscatedExternalAccountId: accountToken },
    lineItems: [
      {
        productId,
        expiryTime: new Date(endsAt).toISOString(),
        autoRenewingPlan: { autoRenewEnabled: true },
        offerPhase: { basePrice: {} },
      },
    ],
  };
}

function createProductResource({ accountToken, purchasedAt, isTest }) {
  return {
    kind: 'androidpublisher#productPurchase',
    purchaseState: 0,
    acknowledgementState: 0,
    purchaseTimeMillis: String(purchasedAt),
    purchaseType: isTest ? 0 : undefined,
    obfuscatedExternalAccountId: accountToken,
  };
}

/** The purchases resources of the Google Play Developer API. */
export class FakePlayApi extends LoopbackApi {
  platform = 'android';
  purchases = new Map();

  async startServer() {
    await super.startServer();
    this.gateway = createPlayGateway({
      baseUrl: this.baseUrl,
      packageName: PACKAGE_NAME,
      getAccessToken: async () => ACCESS_TOKEN,
    });
  }

  /** The API answers from the returned object, so a test changes the purchase by changing that. */
  sellProduct(sale) {
    const { productId, appId = PACKAGE_NAME } = sale;
    const purchase = {
      productId,
      purchaseToken: `token.${randomUUID()}`,
      packageName: appId,
      resource: isSubscriptionProduct(productId)
        ? createSubscriptionResource(sale)
        : createProductResource(sale),
      acknowledgementCount: 0,
      isAcknowledgementFailing: false,
    };
    this.purchases.set(purchase.purchaseToken, purchase);
    return purchase;
  }

  createNotification({ productId, purchaseToken, resource }) {
    const notification = { version: '1.0', packageName: PACKAGE_NAME, eventTimeMillis: '1800000000000' };
    if (isSubscriptionProduct(productId)) {
      return { ...notification, subscriptionNotification: { notificationType: 2, purchaseToken } };
    }
    if (resource.purchaseState === 1) {
      return {
        ...notification,
        voidedPurchaseNotification: { purchaseToken, productType: 2, refundType: 1 },
      };
    }
    return {
      ...notification,
      oneTimeProductNotification: { notificationType: 1, purchaseToken, sku: productId },
    };
  }

  handleRequest({ method, url, headers }) {
    if (headers.authorization !== `Bearer ${ACCESS_TOKEN}`) return createPlayError(401, 'authError');
    const match = PATH_PATTERN.exec(url);
    if (!match) return createPlayError(501, 'unknownPath');
    const [, packageName, resourcePath, token, acknowledgeSuffix] = match;
    if (method !== (acknowledgeSuffix ? 'POST' : 'GET')) return createPlayError(405, 'methodNotAllowed');

    const purchase = this.purchases.get(decodeURIComponent(token));
    if (!purchase) return createPlayError(400, 'invalid');
    if (packageName !== purchase.packageName)
      return createPlayError(400, 'purchaseTokenDoesNotMatchPackageName');

    const isSubscription = isSubscriptionProduct(purchase.productId);
    const productPath = `${isSubscription ? 'subscriptions' : 'products'}/${purchase.productId}`;
    const expectedPath = isSubscription && !acknowledgeSuffix ? 'subscriptionsv2' : productPath;
    if (resourcePath !== expectedPath) return createPlayError(400, 'purchaseTokenDoesNotMatchProductId');
    if (!acknowledgeSuffix) return { status: 200, body: purchase.resource };

    if (purchase.isAcknowledgementFailing) return createPlayError(503, 'backendError');
    purchase.acknowledgementCount++;
    purchase.resource.acknowledgementState = isSubscription ? 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED' : 1;
    return { status: 204 };
  }
}
