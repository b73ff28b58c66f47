import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import type { Network } from '@/services/network';

// isInternetReachable is not used: on iOS it probes a Google host, which some working networks block.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const netInfoNetwork: Network = {
  subscribe(listener) {
    // isConnected is null while unknown, which does not mean offline.
    const unsubscribe = NetInfo.addEventListener((state) => listener(state.isConnected !== false));
    // iOS does not report a change that happened while the app was in the background.
    const appStateSubscription = AppState.addEventListener('change', (status) => {
      if (status === 'active') void NetInfo.refresh();
    });
    return () => {
      unsubscribe();
      appStateSubscription.remove();
    };
  },
};
