import { type ReactElement, useMemo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { StatTile } from '@/components/ui/StatTile';
import { SPACING } from '@/constants/layout';
import { useI18n } from '@/contexts/I18nContext';
import type { LocalDate } from '@/domain/localDate';
import { summarizeStreaks } from '@/domain/statistics/activeDates';
import { useUserData } from '@/hooks/useUserData';

const MIN_TILE_WIDTH = 88;

export function StreakTiles({ today }: { today: LocalDate }): ReactElement {
  const { t } = useI18n();
  const activeDates = useUserData((state) => state.activeDates);
  const { currentLength, longestLength } = useMemo(
    () => summarizeStreaks(activeDates, today),
    [activeDates, today],
  );
  const style = { minWidth: MIN_TILE_WIDTH * useWindowDimensions().fontScale };

  return (
    <View style={styles.tiles}>
      <StatTile
        icon="flame"
        tone="warning"
        value={currentLength}
        label={t('statistics.streak.current')}
        style={style}
      />
      <StatTile
        icon="trophy"
        tone="accent"
        value={longestLength}
        label={t('statistics.streak.longest')}
        style={style}
      />
      <StatTile
        icon="calendar"
        tone="info"
        value={activeDates.size}
        label={t('statistics.streak.activeDays')}
        style={style}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
