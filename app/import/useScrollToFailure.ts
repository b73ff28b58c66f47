import { type RefObject, useEffect, useRef } from 'react';
import type { ScrollView } from 'react-native';

import type { ImportFailure } from '@/stores/importStore';

/** Returns a scroll view ref that scrolls to the top, where the failure banner is, when `failure` appears. */
export function useScrollToFailure(failure: ImportFailure | null): RefObject<ScrollView | null> {
  const scrollRef = useRef<ScrollView>(null);
  useEffect(() => {
    if (failure) scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [failure]);
  return scrollRef;
}
