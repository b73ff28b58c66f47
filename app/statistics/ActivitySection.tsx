import { type ReactElement, useCallback, useState } from 'react';

import { SectionHeader } from '@/components/ui/SectionHeader';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useI18n } from '@/contexts/I18nContext';
import { loadActivity, type StatisticsScope } from '@/data/statisticsQueries';
import type { UserDatabase } from '@/data/userDatabase';
import { listBucketStartDates, type Period, PERIODS } from '@/domain/statistics/activity';

import { ActivityCharts } from './ActivityCharts';
import { QueryResult } from './QueryResult';
import { useFirstActiveDate } from './useFirstActiveDate';

export function ActivitySection({ today, courseId }: StatisticsScope): ReactElement {
  const { t } = useI18n();
  const firstActiveDate = useFirstActiveDate(today);
  const [period, setPeriod] = useState<Period>('month');
  const query = useCallback(
    async (database: UserDatabase) => ({
      period,
      activity: await loadActivity(database, { today, courseId }, period),
    }),
    [today, courseId, period],
  );

  const isHistoryOverOneYear = firstActiveDate < listBucketStartDates('year', today, firstActiveDate)[0];
  const periods = PERIODS.filter((value) => value !== 'all' || isHistoryOverOneYear);

  return (
    <>
      <SectionHeader title={t('statistics.sections.activity')} />
      <SegmentedControl
        accessibilityLabel={t('statistics.period')}
        options={periods.map((value) => ({ value, label: t(`statistics.periods.${value}`) }))}
        value={period}
        onChange={setPeriod}
      />
      <QueryResult query={query}>{(data) => <ActivityCharts {...data} />}</QueryResult>
    </>
  );
}
