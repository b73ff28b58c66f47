import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { WeekdayDots } from './WeekdayDots';
import { SPACING } from '@/constants/layout';
import { useI18n } from '@/contexts/I18nContext';
import { getStreakLength } from '@/domain/streak';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useUserData } from '@/hooks/useUserData';

export function StreakCard(): ReactElement {
  const { t } = useI18n();
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const activeDates = useUserData((state) => state.activeDates);
  const today = useUserData((state) => state.overview.today.date);
  const streakLength = useMemo(() => getStreakLength(activeDates, today), [activeDates, today]);
  const hasStreak = streakLength > 0;

  function getMessage(): string {
    if (!hasStreak) return t('home.streak.start');
    return t(activeDates.has(today) ? 'home.streak.extended' : 'home.streak.extend');
  }

  return (
    <Card
      testID="streak-card"
      accessibilityHint={t('home.streak.hint')}
      onPress={() => navigation.navigate('Statistics')}
    >
      <View style={styles.summary}>
        {!isLargeText && <Icon name={hasStreak ? 'flame' : 'flame-outline'} size={34} color="streak" />}
        <View style={styles.labels}>
          <AppText variant="subheading">
            {hasStreak ? t('home.streak.length', { count: streakLength }) : t('home.streak.none')}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {getMessage()}
          </AppText>
        </View>
        <Icon name="chevron-forward" size={18} color="textMuted" />
      </View>
      <WeekdayDots activeDates={activeDates} today={today} />
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  labels: { flex: 1 },
});
