import type { ReactElement } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';

import { useStudyState } from '@/app/study/StudyStoreContext';
import { TouchGuard } from '@/components/ui/TouchGuard';
import { SPACING } from '@/constants/layout';

/** Ignores touches during a transition, so that the second tap of a double tap presses no new button. */
export function TransitionGuard({ style, ...viewProps }: ViewProps): ReactElement {
  const isTransitioning = useStudyState((state) => state.isTransitioning);
  return <TouchGuard {...viewProps} isActive={isTransitioning} style={[styles.column, style]} />;
}

const styles = StyleSheet.create({
  column: { gap: SPACING.sm },
});
