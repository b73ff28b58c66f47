import { type ReactElement, useCallback } from 'react';

import { SectionHeader } from '@/components/ui/SectionHeader';
import { useI18n } from '@/contexts/I18nContext';
import { useServices } from '@/contexts/ServicesContext';
import { loadCardStatistics, type StatisticsScope } from '@/data/statisticsQueries';
import type { UserDatabase } from '@/data/userDatabase';

import { ForecastCard } from './ForecastCard';
import { HardestCards } from './HardestCards';
import { MaturityCard } from './MaturityCard';
import { QueryResult } from './QueryResult';

export function CardsSection({ today, courseId }: StatisticsScope): ReactElement {
  const { t } = useI18n();
  const { clock } = useServices();
  const query = useCallback(
    (database: UserDatabase) => loadCardStatistics(database, { today, courseId }, clock),
    [today, courseId, clock],
  );

  return (
    <>
      <SectionHeader title={t('statistics.sections.cards')} />
      <QueryResult query={query}>
        {({ maturityCounts, forecast, hardestCards }) => (
          <>
            <MaturityCard counts={maturityCounts} />
            <ForecastCard forecast={forecast} today={today} />
            <SectionHeader title={t('statistics.hardest.title')} />
            <HardestCards cards={hardestCards} />
          </>
        )}
      </QueryResult>
    </>
  );
}
