import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { initializeApp } from 'firebase/app';
import { getReactNativePersistence } from 'firebase/auth';
import { createElement } from 'react';

import { App } from '@/app/App';
import { createNativeBilling } from '@/services/device/billing/createNativeBilling';
import { createDeviceServices } from '@/services/device/createDeviceServices';
import { readBuildSettings } from '@/services/device/readBuildSettings';
import { createRemoteServices } from '@/services/firebase/createRemoteServices';
import { createFirebaseClient } from '@/services/firebase/firebaseClient';
import type { Services } from '@/services/services';

const { firebaseOptions, settings } = readBuildSettings();
const client = createFirebaseClient(initializeApp(firebaseOptions), getReactNativePersistence(AsyncStorage));

const services: Services = {
  ...createDeviceServices(),
  ...createRemoteServices(client),
  billing: createNativeBilling(),
  settings,
};

registerRootComponent(() => createElement(App, { services }));
