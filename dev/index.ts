import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { Platform } from 'react-native';

import { FakeBilling } from './billing/FakeBilling';
import { createBrowserServices } from './browser/createBrowserServices';
import { emulateFontScale } from './browser/emulateFontScale';
import { emulateMultilineInputSizing } from './browser/emulateMultilineInputSizing';
import { preserveCoveredScreenLayout } from './browser/preserveCoveredScreenLayout';
import { createNativeServices } from './createNativeServices';
import { DevApp } from './DevApp';
import { DEV_APP_SETTINGS } from './devAppSettings';

if (Platform.OS === 'web') {
  preserveCoveredScreenLayout();
  emulateFontScale();
  emulateMultilineInputSizing();
}

const platformServices = Platform.OS === 'web' ? createBrowserServices() : createNativeServices();
const services = {
  ...platformServices,
  billing: new FakeBilling(Platform.OS === 'android' ? 'android' : 'ios', AsyncStorage),
  settings: DEV_APP_SETTINGS,
};

registerRootComponent(() => createElement(DevApp, { services }));
