import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AnimatedView } from '@/components/ui/AnimatedView';
import { AppText } from '@/components/ui/AppText';
import { Entrance } from '@/components/ui/Entrance';
import { ProgressRing } from '@/components/ui/ProgressRing';
import { StatTile } from '@/components/ui/StatTile';
import { SPACING } from '@/constants/layout';
import { DURATION_MS } from '@/constants/motion';
import { useI18n } from '@/contexts/I18nContext';
import { MINUTE_MS } from '@/domain/localDate';
import { getRecallRate, type SessionTotals } from '@/domain/studySession/sessionTotals';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import type { TranslationKey } from '@/locales';

const EXCELLENT_RECALL_RATE = 0.8;
const GOOD_RECALL_RATE = 0.5;

function getHeadlineKey(recallRate: number): TranslationKey {
  if (recallRate >= EXCELLENT_RECALL_RATE) return 'study.summary.excellent';
  return recallRate >= GOOD_RECALL_RATE ? 'study.summary.good' : 'study.summary.practice';
}

export function SessionScore({ totals }: { totals: SessionTotals }): ReactElement {
  const { t } = useI18n();
  const tileStyle = useIsLargeText() && styles.fullWidthTile;
  const { recalledCount, failedCount, elapsedMs } = totals;
  const recallRate = getRecallRate(totals);
  const headline = t(getHeadlineKey(recallRate));
  const cardsText = t('study.summary.cardsStudied', { count: recalledCount + failedCount });
  const durationText = t('study.summary.minutes', { count: Math.max(1, Math.round(elapsedMs / MINUTE_MS)) });
  useAnnouncement(`${headline} ${cardsText}`);

  return (
    <>
      <AnimatedView animation="zoomIn" durationMs={DURATION_MS.celebration} style={styles.score}>
        <ProgressRing progress={recallRate} size={116} accessibilityLabel={t('study.summary.recallRate')} />
        <AppText accessibilityRole="header" variant="title" align="center" style={styles.headline}>
          {headline}
        </AppText>
        <AppText color="textMuted" align="center">
          {cardsText} · {durationText}
        </AppText>
      </AnimatedView>
      <Entrance index={1} style={styles.tiles}>
        <StatTile
          value={recalledCount}
          label={t('study.summary.recallRate')}
          icon="checkmark-circle"
          tone="success"
          style={tileStyle}
        />
        <StatTile
          value={failedCount}
          label={t('study.summary.failed')}
          icon="repeat"
          tone={failedCount > 0 ? 'warning' : 'neutral'}
          style={tileStyle}
        />
      </Entrance>
    </>
  );
}

const styles = StyleSheet.create({
  score: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', paddingVertical: SPACING.sm },
  headline: { marginTop: SPACING.lg },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  fullWidthTile: { minWidth: '100%' },
});
