import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Network } from '@/services/network';

export interface NetworkState {
  readonly isOnline: boolean;
}

export type NetworkStore = StoreApi<NetworkState>;

export function createNetworkStore(network: Network, disposeSignal: AbortSignal): NetworkStore {
  const store = createStore<NetworkState>(() => ({ isOnline: true }));
  const unsubscribe = network.subscribe((isOnline) => {
    if (isOnline !== store.getState().isOnline) store.setState({ isOnline });
  });
  disposeSignal.addEventListener('abort', unsubscribe);
  return store;
}
