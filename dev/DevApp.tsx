import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { App } from '@/app/App';
import type { Services } from '@/services/services';

import { getBrowserDirection } from './browser/browserLayoutDirection';

export function DevApp({ services }: { readonly services: Services }): ReactElement {
  // react-native-web ignores I18nManager and takes the direction from the `dir` prop.
  const browserProps = Platform.OS === 'web' ? { dir: getBrowserDirection() } : {};
  return (
    <View style={StyleSheet.absoluteFill} {...browserProps}>
      <App services={services} />
    </View>
  );
}
