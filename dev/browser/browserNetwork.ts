import type { Network } from '@/services/network';

/** NetInfo's web build ignores the online and offline events where navigator.connection exists. */
export const browserNetwork: Network = {
  subscribe(listener) {
    const subscription = new AbortController();
    const reportState = (): void => listener(navigator.onLine);
    window.addEventListener('online', reportState, { signal: subscription.signal });
    window.addEventListener('offline', reportState, { signal: subscription.signal });
    reportState();
    return () => subscription.abort();
  },
};
