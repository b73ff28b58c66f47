import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import type { DeviceServices } from '@/services/services';

import { expoFileStorage } from './expoFileStorage';
import { nativeLayoutDirection } from './nativeLayoutDirection';
import { netInfoNetwork } from './netInfoNetwork';
import { systemClock } from './systemClock';

export function createDeviceServices(): DeviceServices {
  return {
    clock: systemClock,
    createUuid: randomUUID,
    fileStorage: expoFileStorage,
    keyValueStorage: AsyncStorage,
    layoutDirection: nativeLayoutDirection,
    network: netInfoNetwork,
  };
}
