import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { SPACING } from '@/constants/layout';

import { AppText } from './AppText';
import { Button, type ButtonAction } from './Button';

type SectionHeaderProps = { title: string; action?: ButtonAction; style?: StyleProp<ViewStyle> };

export function SectionHeader({ title, action, style }: SectionHeaderProps): ReactElement {
  return (
    <View style={[styles.header, style]}>
      <AppText accessibilityRole="header" variant="label" color="textMuted" style={styles.title}>
        {title}
      </AppText>
      {action && <Button {...action} variant="ghost" size="compact" style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    rowGap: SPACING.md,
    paddingTop: SPACING.md,
  },
  title: { flexGrow: 1, flexShrink: 1, paddingHorizontal: SPACING.xs },
  // The negative margin keeps the header's height independent of the action.
  action: { maxWidth: '100%', marginVertical: -SPACING.md, paddingHorizontal: SPACING.xs },
});
