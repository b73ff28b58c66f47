import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CONTENT_COLUMN, SPACING } from '@/constants/layout';
import { MAX_FONT_SCALE } from '@/constants/typography';
import { useI18n } from '@/contexts/I18nContext';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

export type ScreenHeaderProps = {
  title?: string;
  titleLang?: string;
  maxTitleLineCount?: number;
  subtitle?: string;
  /** The navigation button before the title. Without one the title is large. */
  leading?: 'back' | 'close' | 'none';
  onLeadingPress?: () => void;
  actions?: ReactNode;
};

export function ScreenHeader({
  title,
  titleLang,
  maxTitleLineCount = 2,
  subtitle,
  leading = 'none',
  onLeadingPress,
  actions,
}: ScreenHeaderProps): ReactElement | null {
  const { t } = useI18n();
  const isLarge = leading === 'none';
  if (isLarge && !title && !actions) return null;

  return (
    <View style={[styles.header, isLarge && styles.largeHeader]}>
      {!isLarge && (
        <IconButton
          icon={leading === 'back' ? 'chevron-back' : 'close'}
          accessibilityLabel={t(`common.${leading}`)}
          onPress={onLeadingPress}
        />
      )}
      <View style={styles.titles}>
        {!!title && (
          <AppText
            accessibilityRole="header"
            variant={isLarge ? 'title' : 'subheading'}
            lang={titleLang}
            numberOfLines={maxTitleLineCount}
            maxFontSizeMultiplier={MAX_FONT_SCALE.constrained}
            style={styles.title}
          >
            {title}
          </AppText>
        )}
        {!!subtitle && (
          <AppText
            variant="caption"
            color="textMuted"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_FONT_SCALE.constrained}
            style={styles.title}
          >
            {subtitle}
          </AppText>
        )}
      </View>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    ...CONTENT_COLUMN,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    minHeight: 56,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
  },
  largeHeader: {
    minHeight: 68,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.sm,
  },
  titles: { flex: 1, alignItems: 'flex-start' },
  title: { maxWidth: '100%' },
});
