import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CONTENT_COLUMN, RADIUS, SCREEN_MARGIN, SPACING } from '@/constants/layout';
import { DURATION_MS } from '@/constants/motion';
import { MAX_FONT_SCALE } from '@/constants/typography';
import { useI18n } from '@/contexts/I18nContext';
import { createThemedStyles } from '@/contexts/ThemeContext';

import { AnimatedView } from './AnimatedView';
import { AppModal, MODAL_EXIT_DURATION_MS, type AppModalProps } from './AppModal';
import { AppText } from './AppText';
import { FormScrollView } from './FormScrollView';
import { IconButton } from './IconButton';
import { KeyboardInsetView } from './KeyboardInsetView';
import { Scrim } from './Scrim';

type BottomSheetProps = AppModalProps & {
  title: string;
  titleLang?: string;
  footer?: ReactNode;
  /** When false the sheet takes its full height and `children` must scroll by itself. */
  isScrollable?: boolean;
};

export function BottomSheet({
  title,
  titleLang,
  footer,
  isScrollable = true,
  children,
  ...modalProps
}: BottomSheetProps): ReactElement {
  const { isVisible, onClose } = modalProps;
  const { t } = useI18n();
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <AppModal {...modalProps}>
      <KeyboardInsetView
        aria-hidden={!isVisible}
        bottomInset={insets.bottom}
        onAccessibilityEscape={onClose}
        style={[styles.overlay, !isVisible && styles.closing, { paddingTop: insets.top + SPACING.xxl }]}
      >
        <Scrim isVisible={isVisible} onPress={onClose} />
        <AnimatedView
          animation={isVisible ? 'slideIn' : 'slideOut'}
          durationMs={isVisible ? DURATION_MS.normal : MODAL_EXIT_DURATION_MS}
          style={[styles.sheet, !isScrollable && styles.fill, { paddingBottom: insets.bottom }]}
        >
          <View style={styles.header}>
            <AppText
              accessibilityRole="header"
              variant="subheading"
              lang={titleLang}
              numberOfLines={2}
              maxFontSizeMultiplier={MAX_FONT_SCALE.constrained}
              style={styles.title}
            >
              {title}
            </AppText>
            <IconButton
              icon="close"
              color="textMuted"
              accessibilityLabel={t('common.close')}
              onPress={onClose}
              style={styles.closeButton}
            />
          </View>
          {isScrollable ? (
            <FormScrollView
              alwaysBounceVertical={false}

              contentContainerStyle={[styles.body, styles.scrollContent]}
            >
              {children}
            </FormScrollView>
          ) : (
            <View style={[styles.body, styles.fill]}>{children}</View>
          )}
          {!!footer && <View style={styles.footer}>{footer}</View>}
        </AnimatedView>
      </KeyboardInsetView>
    </AppModal>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  overlay: { flex: 1, justifyContent: 'flex-end' },
  closing: { pointerEvents: 'none' },
  fill: { flex: 1 },
  sheet: {
    ...CONTENT_COLUMN,
    flexShrink: 1,
    borderTopStartRadius: RADIUS.xl,
    borderTopEndRadius: RADIUS.xl,
    backgroundColor: colors.sheet,
    boxShadow: shadows.medium,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.sm,
  },
  title: { flexShrink: 1 },
  closeButton: { backgroundColor: colors.surface },
  body: { gap: SPACING.md, paddingHorizontal: SCREEN_MARGIN, paddingTop: SPACING.xs },
  scrollContent: { paddingBottom: SPACING.lg },
  footer: { gap: SPACING.sm, padding: SCREEN_MARGIN, paddingTop: SPACING.sm },
}));
