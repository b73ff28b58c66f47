import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import type { DeviceServices } from '@/services/services';

import { deviceDocumentPicker } from './deviceDocumentPicker';
import { deviceSharing } from './deviceSharing';
import { deviceSqlite } from './deviceSqlite';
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
    documentPicker: deviceDocumentPicker,
    sharing: deviceSharing,
    sqlite: deviceSqlite,
  };
}
