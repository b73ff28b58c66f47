import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { RADIUS, SPACING } from '@/constants/layout';
import { DURATION_MS } from '@/constants/motion';
import type { AlertOptions, ConfirmOptions } from '@/contexts/DialogContext';
import { useI18n } from '@/contexts/I18nContext';
import { createThemedStyles } from '@/contexts/ThemeContext';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useHardwareBack } from '@/hooks/useHardwareBack';
import { useIsLargeText } from '@/hooks/useIsLargeText';

import { AnimatedView } from './AnimatedView';
import { AppText } from './AppText';
import { Button } from './Button';
import { IconTile } from './IconTile';
import { Scrim } from './Scrim';

/** Without `confirmLabel` the dialog is an alert with a single button. */
export type DialogProps = AlertOptions &
  Partial<ConfirmOptions> & { onResult: (isConfirmed: boolean) => void };

export function Dialog({
  title,
  message,
  icon,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  onResult,
}: DialogProps): ReactElement {
  const { t } = useI18n();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const cancelDialog = (): void => onResult(false);
  useHardwareBack(cancelDialog);

  useAnnouncement(title);

  return (
    <View onAccessibilityEscape={cancelDialog} style={styles.overlay}>
      <Scrim onPress={cancelDialog} />
      <AnimatedView role="alertdialog" animation="zoomIn" durationMs={DURATION_MS.fast} style={styles.dialog}>
        <ScrollView alwaysBounceVertical={false} persistentScrollbar contentContainerStyle={styles.summary}>
          {icon && !isLargeText && (
            <IconTile icon={icon} tone={isDestructive ? 'danger' : 'accent'} size={56} />
          )}
          <AppText accessibilityRole="header" variant="subheading" align="center">
            {title}
          </AppText>
          {!!message && (
            <AppText color="textMuted" align="center">
              {message}
            </AppText>
          )}
        </ScrollView>
        <View style={styles.buttons}>
          <Button
            label={confirmLabel ?? t('common.ok')}
            variant={isDestructive ? 'danger' : 'primary'}
            onPress={() => onResult(true)}
          />
          {confirmLabel !== undefined && (
            <Button label={cancelLabel ?? t('common.cancel')} variant="ghost" onPress={cancelDialog} />
          )}
        </View>
      </AnimatedView>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  overlay: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.lg,
  },
  dialog: {
    width: '100%',
    maxWidth: 344,
    maxHeight: '88%',
    borderRadius: RADIUS.xl,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: shadows.medium,
  },
  summary: { alignItems: 'center', gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingTop: SPACING.xl },
  buttons: { gap: SPACING.xs, padding: 20 },
}));
