import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import type { DeviceServices } from '@/services/services';

import { androidTimeDialog } from './androidTimeDialog';
import { deviceDocumentPicker } from './deviceDocumentPicker';
import { devicePasskeys } from './devicePasskeys';
import { deviceSharing } from './deviceSharing';
import { deviceSqlite } from './deviceSqlite';
import { expoAudioPlayer } from './expoAudioPlayer';
import { expoFileStorage } from './expoFileStorage';
import { expoNotifications } from './expoNotifications';
import { expoRecorder } from './expoRecorder';
import { expoTextToSpeech } from './expoTextToSpeech';
import { nativeLayoutDirection } from './nativeLayoutDirection';
import { netInfoNetwork } from './netInfoNetwork';
import { systemClock } from './systemClock';

export function createDeviceServices(): DeviceServices {
  return {
    audioPlayer: expoAudioPlayer,
    clock: systemClock,
    createUuid: randomUUID,
    documentPicker: deviceDocumentPicker,
    fileStorage: expoFileStorage,
    keyValueStorage: AsyncStorage,
    layoutDirection: nativeLayoutDirection,
    network: netInfoNetwork,
    notifications: expoNotifications,
    passkeys: devicePasskeys,
    recorder: expoRecorder,
    sharing: deviceSharing,
    sqlite: deviceSqlite,
    textToSpeech: expoTextToSpeech,
    timeDialog: androidTimeDialog,
  };
}
