import { useState, type ReactElement } from 'react';
import { Keyboard, Platform, View, type ViewProps } from 'react-native';
import { create } from 'zustand';

/** `keyboardTop` is a window coordinate, or null while the keyboard is hidden. */
const useKeyboardStore = create<{ keyboardTop: number | null }>(() => ({ keyboardTop: null }));

Keyboard.addListener(Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow', (event) => {
  // With "Prefer Cross-Fade Transitions", iOS reports a screenY of 0 for a hidden keyboard.
  const keyboardTop = event.endCoordinates.screenY || null;
  if (keyboardTop === useKeyboardStore.getState().keyboardTop) return;
  Keyboard.scheduleLayoutAnimation(event);
  useKeyboardStore.setState({ keyboardTop });
});

Keyboard.addListener(Platform.OS === 'ios' ? 'keyboardWillHide' : 'keyboardDidHide', () =>
  useKeyboardStore.setState({ keyboardTop: null }),
);

type KeyboardInsetViewProps = Omit<ViewProps, 'onLayout'> & {
  /** Safe-area padding at the bottom of the content, which the keyboard may cover. */
  bottomInset?: number;
};

/**
 * Pads its content by the height that the keyboard covers. Its top must be at the top of the window.
 * It replaces KeyboardAvoidingView, which ignores a keyboard that is already open when it mounts.
 */
export function KeyboardInsetView({
  bottomInset = 0,
  style,
  ...viewProps
}: KeyboardInsetViewProps): ReactElement {
  const keyboardTop = useKeyboardStore((state) => state.keyboardTop);
  const [height, setHeight] = useState(0);
  const paddingBottom = keyboardTop === null ? 0 : Math.max(0, height - keyboardTop - bottomInset);

  return (
    <View
      {...viewProps}
      // Otherwise a change of `pointerEvents` or `aria-hidden` reparents the native children.
      collapsable={false}
      onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
      style={[style, { paddingBottom }]}
    />
  );
}
