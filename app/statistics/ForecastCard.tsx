import type { ReactElement } from 'react';

import { useI18n } from '@/contexts/I18nContext';
import { addDays, type LocalDate } from '@/domain/localDate';
import type { Forecast } from '@/domain/statistics/cardStatistics';

import { BarChartCard } from './BarChartCard';

export function ForecastCard({ forecast, today }: { forecast: Forecast; today: LocalDate }): ReactElement {
  const { t, formatDate } = useI18n();
  const { dueCounts, overdueCount } = forecast;

  return (
    <BarChartCard
      testID="forecast-chart"
      title={t('statistics.forecast.title')}
      total={dueCounts.reduce((sum, count) => sum + count, 0)}
      caption={overdueCount > 0 ? t('statistics.forecast.overdue', { count: overdueCount }) : undefined}
      bars={dueCounts.map((value, dayIndex) => ({
        label: formatDate(addDays(today, dayIndex), 'short'),
        value,
      }))}
      initialSelection="first"
      color="accent"
      formatValue={(count) => t('common.cardCount', { count })}
    />
  );
}
