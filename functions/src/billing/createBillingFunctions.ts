import type { CloudEvent, CloudFunction } from 'firebase-functions';
import { type HttpsFunction, onRequest } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';
import { type MessagePublishedData, onMessagePublished } from 'firebase-functions/pubsub';

import {
  preparePurchaseContract,
  refreshSubscriptionsContract,
  verifyPurchaseContract,
} from '@/domain/billing/purchaseContracts';
import { FUNCTIONS_REGION } from '@/domain/callable';
import { type Callable, defineCallable } from '@/functions/src/common/defineCallable';

import { handleStoreNotification } from './handleStoreNotification';
import { preparePurchase } from './preparePurchase';
import { refreshSubscriptions } from './refreshSubscriptions';
import type { BillingDependencies } from './storeGateway';
import { verifyPurchase } from './verifyPurchase';

const PLAY_NOTIFICATION_TOPIC = 'play-billing';

interface BillingFunctions {
  readonly preparePurchase: Callable;
  readonly verifyPurchase: Callable;
  readonly refreshSubscriptions: Callable;
  readonly receiveAppStoreNotification: HttpsFunction;
  readonly receivePlayNotification: CloudFunction<CloudEvent<MessagePublishedData<unknown>>>;
}

export function createBillingFunctions(dependencies: BillingDependencies): BillingFunctions {
  return {
    preparePurchase: defineCallable(dependencies, preparePurchaseContract, ({ productId }, { userId }) =>
      preparePurchase(dependencies, productId, userId),
    ),

    verifyPurchase: defineCallable(dependencies, verifyPurchaseContract, (request, { userId }) =>
      verifyPurchase(dependencies, request, userId),
    ),

    refreshSubscriptions: defineCallable(
      dependencies,
      refreshSubscriptionsContract,
      async (_request, { userId }) => {
        await refreshSubscriptions(dependencies, userId);
        return {};
      },
    ),

    // Public, because the App Store sends no credentials: the payload's signature is the authorization.
    receiveAppStoreNotification: onRequest(
      { region: FUNCTIONS_REGION, invoker: 'public' },
      async (request, response) => {
        try {
          await handleStoreNotification(dependencies, 'ios', request.body);
          response.status(200).end();
        } catch (error) {
          logger.error('Handling an App Store notification failed', error);
          response.status(503).end();
        }
      },
    ),

    receivePlayNotification: onMessagePublished<unknown>(
      { region: FUNCTIONS_REGION, topic: PLAY_NOTIFICATION_TOPIC, retry: true },
      (event) => handleStoreNotification(dependencies, 'android', event.data.message.json),
    ),
  };
}
