import NetInfo from '@react-native-community/netinfo';

import type { Network } from '@/services/network';

export const netInfoNetwork: Network = {
  // isInternetReachable is not used: on iOS it probes a Google host, which some working networks block.
  // isConnected is null while unknown, which does not mean offline.
  subscribe: (listener) => NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
};

NetInfo.configure({ reachabilityShouldRun: () => false });
