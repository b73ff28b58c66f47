import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { App } from '@/app/App';
import type { Services } from '@/services/services';

import type { FakeBilling } from './billing/FakeBilling';
import { FakeStorePanel } from './billing/FakeStorePanel';
import { getBrowserDirection } from './browser/browserLayoutDirection';

interface DevAppProps {
  readonly services: Services & { readonly billing: FakeBilling };
}

export function DevApp({ services }: DevAppProps): ReactElement {
  // react-native-web ignores I18nManager and takes the direction from the `dir` prop.
  const browserProps = Platform.OS === 'web' ? { dir: getBrowserDirection() } : {};
  return (
    <View style={StyleSheet.absoluteFill} {...browserProps}>
      <App services={services} />
      <FakeStorePanel billing={services.billing} />
    </View>
  );
}
