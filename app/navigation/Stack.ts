import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';

import type { RootStackParamList } from './routes';

export const Stack = createNativeStackNavigator<RootStackParamList>();

/** Each screen draws its own header. */
export const STACK_OPTIONS: NativeStackNavigationOptions = { headerShown: false };

/** Not `presentation: 'modal'`: on iOS a native modal would cover the app's dialogs and toasts. */
export const MODAL_OPTIONS: NativeStackNavigationOptions = {
  animation: 'slide_from_bottom',
  gestureEnabled: false,
};
