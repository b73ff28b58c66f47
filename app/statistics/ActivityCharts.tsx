import type { ReactElement } from 'react';

import { useI18n } from '@/contexts/I18nContext';
import type { ReviewTotals } from '@/domain/dailyStats';
import { type Activity, type Period, roundToMinutes } from '@/domain/statistics/activity';

import { type Bar, BarChartCard } from './BarChartCard';
import { RetentionCard } from './RetentionCard';

const BUCKET_DATE_STYLES = { week: 'short', month: 'short', year: 'shortMonthAndYear', all: 'year' } as const;

export function ActivityCharts({ activity, period }: { activity: Activity; period: Period }): ReactElement {
  const { t, formatDate, formatMinutes, formatNumber } = useI18n();
  const { buckets, totals, activeDayCount } = activity;

  function createBars(getValue: (bucketTotals: ReviewTotals) => number): Bar[] {
    return buckets.map((bucket) => ({
      label: formatDate(bucket.startDate, BUCKET_DATE_STYLES[period]),
      value: getValue(bucket.totals),
    }));
  }

  function describeAverage(total: number, formatAverage: (average: number) => string): string | undefined {
    if (activeDayCount === 0) return undefined;
    return t('statistics.dailyAverage', { average: formatAverage(total / activeDayCount) });
  }

  return (
    <>
      <BarChartCard
        testID="reviews-chart"
        title={t('statistics.reviews')}
        total={totals.reviewCount}
        caption={describeAverage(totals.reviewCount, (count) => formatNumber(Math.round(count)))}
        bars={createBars(({ reviewCount }) => reviewCount)}
        initialSelection="last"
        color="accent"
        formatValue={(count) => t('statistics.reviewCount', { count })}
      />
      <BarChartCard
        testID="study-time-chart"
        title={t('statistics.studyTime')}
        total={roundToMinutes(totals.elapsedMs)}
        caption={describeAverage(totals.elapsedMs, (elapsedMs) => formatMinutes(roundToMinutes(elapsedMs)))}
        bars={createBars(({ elapsedMs }) => roundToMinutes(elapsedMs))}
        initialSelection="last"
        color="info"
        formatValue={formatMinutes}
      />
      <RetentionCard totals={totals} />
    </>
  );
}
