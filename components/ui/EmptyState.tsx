import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { SPACING } from '@/constants/layout';
import type { Tone } from '@/constants/theme';

import { AppText } from './AppText';
import { Button, type ButtonAction } from './Button';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';

type EmptyStateProps = {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: ButtonAction;
  secondaryAction?: ButtonAction;
  style?: StyleProp<ViewStyle>;
};

export function EmptyState({
  icon,
  title,
  message,
  tone,
  action,
  secondaryAction,
  style,
}: EmptyStateProps): ReactElement {
  return (
    <View style={[styles.container, style]}>
      <IconTile icon={icon} tone={tone} size={72} />
      <View style={styles.section}>
        <AppText accessibilityRole="header" variant="heading" align="center">
          {title}
        </AppText>
        {!!message && (
          <AppText color="textMuted" align="center">
            {message}
          </AppText>
        )}
      </View>
      {(action ?? secondaryAction) && (
        <View style={styles.section}>
          {action && <Button {...action} />}
          {secondaryAction && <Button {...secondaryAction} variant="secondary" />}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 20,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xl,
  },
  section: { width: '100%', maxWidth: 340, gap: SPACING.sm },
});
