import { reloadAppAsync } from 'expo';
import { I18nManager } from 'react-native';

import { nativeLayoutDirection } from '@/services/device/nativeLayoutDirection';

jest.mock('expo', () => ({ reloadAppAsync: jest.fn() }));
jest.mock('react-native', () => ({ I18nManager: { isRTL: true, allowRTL: jest.fn(), forceRTL: jest.fn() } }));

beforeEach(() => jest.clearAllMocks());

test('a change to left-to-right clears both flags and restarts the app', async () => {
  await nativeLayoutDirection.applyDirection(false);

  expect(I18nManager.allowRTL).toHaveBeenCalledWith(false);
  expect(I18nManager.forceRTL).toHaveBeenCalledWith(false);
  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});

test('an unchanged direction does not restart the app', async () => {
  await nativeLayoutDirection.applyDirection(true);
  expect(reloadAppAsync).not.toHaveBeenCalled();
});
