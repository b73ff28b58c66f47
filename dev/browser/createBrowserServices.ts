import { browserLocalPersistence } from 'firebase/auth';

import { createEmulatorClient } from '@/dev/createEmulatorClient';
import { DEFAULT_EMULATOR_PORTS, type EmulatorPorts } from '@/dev/emulatorSettings';
import { createDeviceServices } from '@/services/device/createDeviceServices';
import { createRemoteServices } from '@/services/firebase/createRemoteServices';
import type { DeviceServices, RemoteServices } from '@/services/services';

import { browserDocumentPicker } from './browserDocumentPicker';
import { browserFileStorage } from './browserFileStorage';
import { createBrowserLayoutDirection } from './browserLayoutDirection';
import { browserNetwork } from './browserNetwork';
import { browserRecorder } from './browserRecorder';
import { browserSharing } from './browserSharing';
import { browserSqlite } from './browserSqlite';
import { browserTimeDialog } from './browserTimeDialog';
import { createBrowserNotifications } from './createBrowserNotifications';

declare global {
  interface Window {
    /** Set by browser tests, whose emulators listen on free ports. */
    emulatorPorts?: EmulatorPorts;
  }
}

/** The production device services, with replacements for what a browser lacks. */
export function createBrowserServices(): DeviceServices & RemoteServices {
  const client = createEmulatorClient({
    host: window.location.hostname,
    ports: window.emulatorPorts ?? DEFAULT_EMULATOR_PORTS,
    persistence: browserLocalPersistence,
  });
  return {
    ...createDeviceServices(),
    ...createRemoteServices(client),
    fileStorage: browserFileStorage,
    layoutDirection: createBrowserLayoutDirection(),
    network: browserNetwork,
    timeDialog: browserTimeDialog,
    notifications: createBrowserNotifications(),
    recorder: browserRecorder,
    documentPicker: browserDocumentPicker,
    sharing: browserSharing,
    sqlite: browserSqlite,
  };
}
