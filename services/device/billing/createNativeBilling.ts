import { requireNativeModule } from 'expo';
import { Platform } from 'react-native';

import type { Billing } from '@/services/billing';

import { createPlayBilling } from './createPlayBilling';
import { createStoreKitBilling } from './createStoreKitBilling';

/** Throws in a build without modules/store-billing, such as Expo Go. */
export function createNativeBilling(): Billing {
  return Platform.OS === 'ios'
    ? createStoreKitBilling(requireNativeModule('StoreKitBilling'))
    : createPlayBilling(requireNativeModule('PlayBilling'));
}
