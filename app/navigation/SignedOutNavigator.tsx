import type { ReactElement } from 'react';

import { WelcomeScreen } from '@/app/welcome/WelcomeScreen';

import { renderScreenLayout } from './ScreenErrorBoundary';
import { Stack, STACK_OPTIONS } from './Stack';

export function SignedOutNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS} screenLayout={renderScreenLayout}>
      <Stack.Screen name="Welcome" component={WelcomeScreen} />
    </Stack.Navigator>
  );
}
