import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import { netInfoNetwork } from '@/services/device/netInfoNetwork';

jest.mock('react-native', () => ({ AppState: { addEventListener: jest.fn() } }));
jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
  refresh: jest.fn(),
}));

function getLastListener(addListener) {
  return addListener.mock.lastCall.at(-1);
}

test.each([
  [true, true],
  [null, true],
  [false, false],
])('isConnected %p reports isOnline %p', (isConnected, expectedIsOnline) => {
  const listener = jest.fn();
  netInfoNetwork.subscribe(listener);

  getLastListener(NetInfo.addEventListener)({ isConnected, isInternetReachable: false });
  expect(listener).toHaveBeenCalledWith(expectedIsOnline);
});

test('the connection is read again when the app returns to the foreground', () => {
  netInfoNetwork.subscribe(jest.fn());
  const setAppState = getLastListener(AppState.addEventListener);

  setAppState('background');
  setAppState('active');
  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});
