import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { useStudyState } from '@/app/study/StudyStoreContext';
import { SPACING } from '@/constants/layout';

/** Ignores touches during a transition, so that the second tap of a double tap presses no new button. */
export function TransitionGuard({ style, ...viewProps }: ViewProps): ReactElement {
  const isTransitioning = useStudyState((state) => state.isTransitioning);

  // A collapsable view reparents its native children when `pointerEvents` changes, which resets screen reader focus.
  return (
    <View
      {...viewProps}
      collapsable={false}
      style={[styles.column, style, isTransitioning && styles.nonInteractive]}
    />
  );
}

const styles = StyleSheet.create({
  column: { gap: SPACING.sm },
  nonInteractive: { pointerEvents: 'none' },
});
