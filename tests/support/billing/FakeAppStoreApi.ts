import { generateKeyPairSync, randomInt, randomUUID } from 'node:crypto';

import jsonwebtoken from 'jsonwebtoken';

import { isSubscriptionProduct } from '@/domain/billing/products';
import { createAppStoreGateway } from '@/functions/src/billing/appStore/createAppStoreGateway';

import { createSigningAuthority } from './createSigningAuthority';
import { LoopbackApi } from './LoopbackApi';

const APP = { bundleId: 'app.wordtide', appAppleId: 1234567890 };
const API_KEY = { issuerId: 'test-issuer', keyId: 'TESTKEY123' };
const PATH_PATTERN = /^\/(Production|Sandbox)\/inApps\/v1\/(transactions|subscriptions)\/(\d+)\??$/;

/** The App Store Server API, with both environments under one port. */
export class FakeAppStoreApi extends LoopbackApi {
  platform = 'ios';
  purchases = new Map();
  /** Until an app's first release, the production environment answers 401. */
  isAppReleased = true;
  apiKeys = generateKeyPairSync('ec', { namedCurve: 'P-256' });

  async startServer() {
    await super.startServer();
    this.authority = await createSigningAuthority();
    this.gateway = createAppStoreGateway({
      ...APP,
      ...API_KEY,
      baseUrls: { production: `${this.baseUrl}/Production`, sandbox: `${this.baseUrl}/Sandbox` },
      privateKey: this.apiKeys.privateKey.export({ type: 'pkcs8', format: 'pem' }),
      rootCertificates: [this.authority.rootCertificate],
      checksRevocation: false,
    });
  }

  /** The API answers from the returned object, so a test changes the purchase by changing that. */
  sellProduct({ productId, accountToken, purchasedAt, endsAt, isTest = false, appId = APP.bundleId }) {
    const transactionId = String(randomInt(1e13, 1e14));
    const common = {
      originalTransactionId: transactionId,
      productId,
      environment: isTest ? 'Sandbox' : 'Production',
    };
    const transaction = {
      ...common,
      transactionId,
      bundleId: appId,
      purchaseDate: purchasedAt,
      appAccountToken: accountToken?.toUpperCase(),
      ...(isSubscriptionProduct(productId)
        ? { type: 'Auto-Renewable Subscription', expiresDate: endsAt }
        : { type: 'Non-Consumable' }),
    };
    const purchaseToken = this.authority.signPayload(transaction);
    const purchase = {
      productId,
      purchaseToken,
      status: 1,
      transaction,
      renewal: { ...common, autoRenewStatus: 1 },
    };
    this.purchases.set(transactionId, purchase);
    return purchase;
  }

  createNotification({ transaction }, notificationType = 'DID_RENEW', authority = this.authority) {
    const { environment } = transaction;
    const data = {
      environment,
      bundleId: APP.bundleId,
      appAppleId: environment === 'Production' ? APP.appAppleId : undefined,
      signedTransactionInfo: authority.signPayload(transaction),
    };
    return {
      signedPayload: authority.signPayload({ notificationType, notificationUUID: randomUUID(), data }),
    };
  }

  isAuthorized({ headers }) {
    const { header, payload } = jsonwebtoken.verify(
      headers.authorization.replace('Bearer ', ''),
      this.apiKeys.publicKey,
      {
        algorithms: ['ES256'],
        audience: 'appstoreconnect-v1',
        issuer: API_KEY.issuerId,
        complete: true,
      },
    );
    return header.kid === API_KEY.keyId && payload.bid === APP.bundleId && payload.exp - payload.iat <= 3600;
  }

  handleRequest(request) {
    const [, environment, resource, transactionId] = PATH_PATTERN.exec(request.url);
    if (!this.isAuthorized(request) || (environment === 'Production' && !this.isAppReleased))
      return { status: 401 };

    const purchase = this.purchases.get(transactionId);
    if (purchase?.transaction.environment !== environment) {
      return { status: 404, body: { errorCode: 4040010, errorMessage: 'Transaction id not found.' } };
    }
    const signedTransactionInfo = this.authority.signPayload(purchase.transaction);
    if (resource === 'transactions') return { status: 200, body: { signedTransactionInfo } };

    const lastTransaction = {
      status: purchase.status,
      originalTransactionId: transactionId,
      signedTransactionInfo,
      signedRenewalInfo: this.authority.signPayload(purchase.renewal),
    };
    const data = [{ subscriptionGroupIdentifier: '20000001', lastTransactions: [lastTransaction] }];
    return { status: 200, body: { ...APP, environment, data } };
  }
}
