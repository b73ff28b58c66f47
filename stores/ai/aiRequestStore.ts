import { createStore, type StoreApi } from 'zustand/vanilla';

import { createAccessContext } from '@/domain/access';
import type { AiFailure, AiSuccess, MeteredRequest } from '@/domain/ai/contracts';
import {
  type AiQuota,
  getCurrentUsage,
  getQuotaTier,
  getRemainingRequestCount,
  type StoredAiUsage,
} from '@/domain/ai/quota';
import { BackendError } from '@/services/backend';
import type { UserStoreDependencies } from '@/stores/userStoreDependencies';

export type AiRequestFailure = AiFailure | { readonly status: 'offline' };
export type AiOutcome<Success> = Success | AiRequestFailure;

export interface AiRequestState {
  /** Null until the usage has been read. */
  readonly quota: AiQuota | null;
  /** A failure keeps the last known quota. */
  refreshQuota(): Promise<void>;
  /** Resolves to the reason why a new request would fail, or to null. It calls no function. */
  checkAvailability(): Promise<AiRequestFailure | null>;
  /**
   * Calls a metered function unless `checkAvailability` fails. If the last call got no response and `payload`
   * is unchanged, its request id is reused, so that the server counts the two once. Never rejects.
   */
  sendRequest<Payload extends object, Response extends AiSuccess | AiFailure>(
    payload: Payload,
    callFunction: (request: Payload & MeteredRequest) => Promise<Response>,
  ): Promise<AiOutcome<Response>>;
}

export type AiRequestStore = StoreApi<AiRequestState>;

const OFFLINE_FAILURE = { status: 'offline' } as const;

export function createAiRequestStore(dependencies: UserStoreDependencies): AiRequestStore {
  const { userId, services, networkStore, userDataStore, disposeSignal } = dependencies;
  const { aiHistory, clock, createUuid } = services;
  /** Undefined until it has been read, and null for a user who has made no request. */
  let latestUsage: StoredAiUsage | null | undefined;
  let unansweredRequest: { readonly payloadJson: string; readonly requestId: string } | null = null;

  function updateQuota(usage = latestUsage): void {
    latestUsage = usage;
    if (usage === undefined) return;
    const { entitlements, now } = createAccessContext(userDataStore.getState(), clock.getTime());
    store.setState({
      quota: {
        tier: getQuotaTier(entitlements, now),
        usage: getCurrentUsage(usage, now, clock.getTimeZone()),
      },
    });
  }

  function findQuotaFailure(): AiFailure | null {
    const { quota } = store.getState();
    return quota && getRemainingRequestCount(quota) === 0 ? { status: 'quota_exceeded', ...quota } : null;
  }

  /** Resolves to null as soon as the device goes offline, without waiting for the timeout of `request`. */
  function awaitWhileOnline<Response>(request: Promise<Response>): Promise<Response | null> {
    return new Promise((resolve, reject) => {
      const unsubscribe = networkStore.subscribe(({ isOnline }) => {
        if (!isOnline) resolve(null);
      });
      request.then(resolve, reject).finally(unsubscribe);
    });
  }

  const store: AiRequestStore = createStore<AiRequestState>((_set, get) => ({
    quota: null,

    async refreshQuota() {
      const usageBeforeRead = latestUsage;
      const storedUsage = await aiHistory.getLatestUsage(userId).catch(() => latestUsage);
      // A response that arrived during the read is more recent.
      if (latestUsage === usageBeforeRead) updateQuota(storedUsage);
    },

    async checkAvailability() {
      if (!networkStore.getState().isOnline) return OFFLINE_FAILURE;
      // A full counter may include a request that has been refunded since.
      if (!get().quota || findQuotaFailure()) await get().refreshQuota();
      return findQuotaFailure();
    },

    async sendRequest(payload, callFunction) {
      const payloadJson = JSON.stringify(payload);
      const retriedRequest = unansweredRequest?.payloadJson === payloadJson ? unansweredRequest : null;
      const failure = await get().checkAvailability();
      // The unanswered attempt may itself have used the last request of the quota.
      if (failure && !(retriedRequest && failure.status === 'quota_exceeded')) return failure;

      const requestId = retriedRequest?.requestId ?? createUuid();
      unansweredRequest = { payloadJson, requestId };
      try {
        const response = await awaitWhileOnline(
          callFunction({ ...payload, requestId, timeZone: clock.getTimeZone() }),
        );
        if (!response) return OFFLINE_FAILURE;
        if (unansweredRequest?.requestId === requestId) unansweredRequest = null;
        if (response.status !== 'refused') updateQuota(response.usage);
        return response;
      } catch (error) {
        if (!(error instanceof BackendError)) console.warn(`AI request ${requestId} failed`, error);
        return { status: 'refused', reason: 'no_reply' };
      }
    },
  }));

  // `now` advances at midnight and whenever an entitlement starts or ends.
  const unsubscribe = userDataStore.subscribe((state, previousState) => {
    if (state.now !== previousState.now || state.entitlements !== previousState.entitlements) updateQuota();
  });
  disposeSignal.addEventListener('abort', unsubscribe);
  return store;
}
