import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { Platform } from 'react-native';

import { createBrowserServices } from './browser/createBrowserServices';
import { createNativeServices } from './createNativeServices';
import { DevApp } from './DevApp';
import { DEV_APP_SETTINGS } from './devAppSettings';

const platformServices = Platform.OS === 'web' ? createBrowserServices() : createNativeServices();
const services = { ...platformServices, settings: DEV_APP_SETTINGS };

registerRootComponent(() => createElement(DevApp, { services }));
