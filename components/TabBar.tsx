import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { CONTENT_COLUMN, RADIUS, SPACING } from '@/constants/layout';
import { MAX_FONT_SCALE } from '@/constants/typography';
import { useI18n } from '@/contexts/I18nContext';
import { createThemedStyles, useTheme } from '@/contexts/ThemeContext';

const MAX_BADGE_COUNT = 9;
/** VoiceOver ignores "tablist", and Android throws on "tabbar". */
const TAB_BAR_ROLE = Platform.OS === 'ios' ? 'tabbar' : 'tablist';

/** Reads `title`, `tabBarIcon` and `tabBarBadge` (the due card count) from each screen's options. */
export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps): ReactElement {
  const { colors } = useTheme();
  const { t, formatNumber } = useI18n();
  const styles = useStyles();

  const tabs = state.routes.map((route, index) => {
    const { title = route.name, tabBarIcon, tabBarBadge = 0 } = descriptors[route.key].options;
    const dueCount = Number(tabBarBadge);
    const isFocused = state.index === index;
    const color = isFocused ? 'accent' : 'textMuted';

    function selectTab(): void {
      const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
      if (!isFocused && !event.defaultPrevented) navigation.navigate(route.name, route.params);
    }

    return (
      <Touchable
        key={route.key}
        accessibilityRole="tab"
        accessibilityLabel={dueCount > 0 ? t('common.tabWithDueCount', { title, count: dueCount }) : title}
        aria-selected={isFocused}
        onPress={selectTab}
        style={styles.tab}
      >
        <View style={[styles.indicator, isFocused && styles.activeIndicator]} />
        <View>
          {tabBarIcon?.({ focused: isFocused, color: colors[color], size: 24 })}
          {dueCount > 0 && (
            <View style={styles.badge}>
              <AppText variant="small" color="card" align="center" numberOfLines={1} allowFontScaling={false}>
                {dueCount > MAX_BADGE_COUNT ? `${formatNumber(MAX_BADGE_COUNT)}+` : formatNumber(dueCount)}
              </AppText>
            </View>
          )}
        </View>
        <AppText
          variant="small"
          color={color}
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={MAX_FONT_SCALE.constrained}
        >
          {title}
        </AppText>
      </Touchable>
    );
  });

  return (
    <View style={styles.container}>
      <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
        <View accessibilityRole={TAB_BAR_ROLE} collapsable={false} style={styles.tabs}>
          {tabs}
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { backgroundColor: colors.background },
  bar: {
    borderTopStartRadius: RADIUS.lg,
    borderTopEndRadius: RADIUS.lg,
    backgroundColor: colors.card,
    boxShadow: `0 0 0 1px ${colors.border}`,
  },
  tabs: { ...CONTENT_COLUMN, flexDirection: 'row', paddingHorizontal: SPACING.xs },
  tab: { flex: 1, alignItems: 'center', gap: 2, minHeight: 62, paddingHorizontal: 2, paddingBottom: 6 },
  indicator: { width: 28, height: 3, marginBottom: 6, borderRadius: RADIUS.full },
  activeIndicator: { backgroundColor: colors.accent },
  badge: {
    position: 'absolute',
    top: -3,
    start: 17,
    width: 28,
    borderRadius: RADIUS.full,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.danger,
  },
}));
