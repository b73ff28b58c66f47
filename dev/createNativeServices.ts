import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { getReactNativePersistence } from 'firebase/auth';

import { createDeviceServices } from '@/services/device/createDeviceServices';
import { createRemoteServices } from '@/services/firebase/createRemoteServices';
import type { DeviceServices, RemoteServices } from '@/services/services';

import { createEmulatorClient } from './createEmulatorClient';
import { DEFAULT_EMULATOR_PORTS } from './emulatorSettings';
import { unsupportedPasskeys } from './fakes/unsupportedPasskeys';

function getMetroHost(): string {
  const hostUri = Constants.expoConfig?.hostUri;
  if (!hostUri) throw new Error('expoConfig.hostUri is missing; start the app with "npm run dev:phone"');
  return new URL(`http://${hostUri}`).hostname;
}

/** The production device services, with the emulators on the computer that runs Metro as the backend. */
export function createNativeServices(): DeviceServices & RemoteServices {
  const client = createEmulatorClient({
    host: getMetroHost(),
    ports: DEFAULT_EMULATOR_PORTS,
    persistence: getReactNativePersistence(AsyncStorage),
  });
  // Passkeys need a domain that is associated with the app, which the emulators lack.
  return { ...createDeviceServices(), ...createRemoteServices(client), passkeys: unsupportedPasskeys };
}
