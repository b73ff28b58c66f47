import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { RADIUS, SPACING } from '@/constants/layout';
import type { ColorName } from '@/constants/theme';
import { useI18n } from '@/contexts/I18nContext';
import { useTheme } from '@/contexts/ThemeContext';
import { MATURITIES, type Maturity, type MaturityCounts } from '@/domain/statistics/cardStatistics';
import type { TranslationKey } from '@/locales';

const BAR_HEIGHT = 16;

const SERIES: Record<Maturity, { color: ColorName; labelKey: TranslationKey }> = {
  mature: { color: 'accent', labelKey: 'statistics.maturity.mature' },
  young: { color: 'info', labelKey: 'statistics.maturity.young' },
  learning: { color: 'streak', labelKey: 'cardBrowser.states.learning' },
  suspended: { color: 'borderStrong', labelKey: 'cardBrowser.states.suspended' },
  new: { color: 'surfaceRaised', labelKey: 'cardBrowser.states.new' },
};

export function MaturityCard({ counts }: { counts: MaturityCounts }): ReactElement {
  const { t, isRtl, formatNumber } = useI18n();
  const { colors } = useTheme();

  function sumCounts(maturities: readonly Maturity[]): number {
    return maturities.reduce((sum, maturity) => sum + counts[maturity], 0);
  }

  function getBarPercentage(maturities: readonly Maturity[]): string {
    return `${(100 * sumCounts(maturities)) / Math.max(1, sumCounts(MATURITIES))}%`;
  }

  return (
    <Card testID="maturity-card">
      <View accessible accessibilityRole="header">
        <AppText variant="captionStrong" color="accent">
          {t('statistics.maturity.title')}
        </AppText>
        <AppText variant="heading">{t('common.cardCount', { count: sumCounts(MATURITIES) })}</AppText>
      </View>
      <View aria-hidden style={[styles.bar, isRtl && styles.mirrored]}>
        <Svg width="100%" height={BAR_HEIGHT}>
          {MATURITIES.map((maturity, index) => (
            <Rect
              key={maturity}
              x={getBarPercentage(MATURITIES.slice(0, index))}
              width={getBarPercentage([maturity])}
              height={BAR_HEIGHT}
              fill={colors[SERIES[maturity].color]}
            />
          ))}
        </Svg>
      </View>
      <View style={styles.legend}>
        {MATURITIES.map((maturity) => {
          const label = t(SERIES[maturity].labelKey);
          const countText = formatNumber(counts[maturity]);
          return (
            <View
              key={maturity}
              accessible
              accessibilityLabel={`${label}: ${countText}`}
              style={styles.entry}
            >
              <View style={[styles.swatch, { backgroundColor: colors[SERIES[maturity].color] }]} />
              <AppText style={styles.label}>{label}</AppText>
              <AppText variant="bodyStrong">{countText}</AppText>
            </View>
          );
        })}
      </View>
      <AppText variant="caption" color="textMuted">
        {t('statistics.maturity.hint')}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: { overflow: 'hidden', borderRadius: RADIUS.full },
  mirrored: { transform: [{ scaleX: -1 }] },
  legend: { gap: SPACING.sm },
  entry: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  swatch: { width: 12, height: 12, borderRadius: RADIUS.full },
  label: { flex: 1 },
});
