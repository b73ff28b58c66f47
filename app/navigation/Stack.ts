import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';

import type { RootStackParamList } from './routes';

export const Stack = createNativeStackNavigator<RootStackParamList>();

export const STACK_OPTIONS: NativeStackNavigationOptions = {
  // Each screen draws its own header.
  headerShown: false,
  // From iOS 26 a swipe anywhere goes back by default, which cancels slider drags and hold-to-record.
  fullScreenGestureEnabled: false,
};

/** Not `presentation: 'modal'`: on iOS a native modal would cover the app's dialogs and toasts. */
export function getModalOptions(isMotionReduced: boolean): NativeStackNavigationOptions {
  return { animation: isMotionReduced ? 'fade' : 'slide_from_bottom', gestureEnabled: false };
}
