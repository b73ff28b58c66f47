import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { ProgressRing } from '@/components/ui/ProgressRing';
import { useI18n } from '@/contexts/I18nContext';
import type { ReviewTotals } from '@/domain/dailyStats';
import { getRetention } from '@/domain/statistics/activity';
import { useIsLargeText } from '@/hooks/useIsLargeText';

export function RetentionCard({ totals }: { totals: ReviewTotals }): ReactElement {
  const { t, formatPercent } = useI18n();
  const isLargeText = useIsLargeText();
  const retention = getRetention(totals);
  const retentionText = retention === null ? '–' : formatPercent(retention);
  const title = t('statistics.retention.title');
  const summary = t('statistics.retention.summary', {
    passed: totals.learnedPassedCount,
    count: totals.learnedCount,
  });

  return (
    <Card testID="retention-card" isPadded={false}>
      <ListRow
        title={isLargeText ? `${title}: ${retentionText}` : title}
        subtitle={retention === null ? t('statistics.retention.empty') : summary}
        leading={
          !isLargeText && (
            <ProgressRing size={72} tone="success" progress={retention ?? 0} accessibilityLabel={title}>
              <AppText variant="bodyStrong" allowFontScaling={false}>
                {retentionText}
              </AppText>
            </ProgressRing>
          )
        }
      />
    </Card>
  );
}
