import type { ReactElement } from 'react';

import { LegalDocumentScreen } from '@/app/paywall/LegalDocumentScreen';
import { CodeSignInScreen } from '@/app/signIn/CodeSignInScreen';
import { PasskeySignInScreen } from '@/app/signIn/PasskeySignInScreen';
import { WelcomeScreen } from '@/app/welcome/WelcomeScreen';

import { renderScreenLayout } from './ScreenErrorBoundary';
import { Stack, STACK_OPTIONS } from './Stack';

export function SignedOutNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS} screenLayout={renderScreenLayout}>
      <Stack.Screen name="Welcome" component={WelcomeScreen} />
      <Stack.Screen name="LegalDocument" component={LegalDocumentScreen} />
      <Stack.Screen name="CodeSignIn" component={CodeSignInScreen} />
      <Stack.Screen name="PasskeySignIn" component={PasskeySignInScreen} />
    </Stack.Navigator>
  );
}
