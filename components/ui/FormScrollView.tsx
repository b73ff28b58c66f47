import { useImperativeHandle, useRef, type ReactElement, type Ref, type RefObject } from 'react';
import { Platform, ScrollView, TextInput, type ScrollViewProps, type View } from 'react-native';

import { SPACING } from '@/constants/layout';

const SCROLL_EVENT_INTERVAL_MS = 100;

type FormScrollViewProps = Omit<ScrollViewProps, 'onLayout' | 'onScroll'> & { ref?: Ref<ScrollView> };

/** Keeps the focused input visible when the keyboard shrinks the view. iOS does not for a multiline input. */
export function FormScrollView({ ref, ...scrollViewProps }: FormScrollViewProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const scrollOffsetRef = useRef(0);
  useImperativeHandle<ScrollView | null, ScrollView | null>(ref, () => scrollViewRef.current);

  function scrollToFocusedInput(viewportHeight: number): void {
    if (Platform.OS !== 'ios' || !contentRef.current) return;
    // The callback does not run for an input outside this view.
    TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (_x, top, _width, height) => {
      const minOffset = Math.min(top, top + height + SPACING.lg - viewportHeight);
      if (minOffset > scrollOffsetRef.current) scrollViewRef.current?.scrollTo({ y: minOffset });
    });
  }

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      {...scrollViewProps}
      ref={scrollViewRef}
      innerViewRef={contentRef as RefObject<View>}
      scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
      onScroll={(event) => {
        scrollOffsetRef.current = event.nativeEvent.contentOffset.y;
      }}
      onLayout={(event) => scrollToFocusedInput(event.nativeEvent.layout.height)}
    />
  );
}
