import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { SCREEN_MARGIN, SPACING } from '@/constants/layout';

type ChipGroupProps = {
  /** Lays the chips out on one line that extends over the parent's SCREEN_MARGIN padding. */
  isScrollable?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

export function ChipGroup({ isScrollable = false, style, children }: ChipGroupProps): ReactElement {
  if (!isScrollable) return <View style={[styles.wrapping, style]}>{children}</View>;

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.scrollView, style]}
      contentContainerStyle={styles.scrollContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  wrapping: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SCREEN_MARGIN },
  scrollContent: { gap: SPACING.sm, paddingHorizontal: SCREEN_MARGIN },
});
