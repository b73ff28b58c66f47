import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useI18n } from '@/contexts/I18nContext';
import { getActiveBacklogPlan } from '@/data/backlogQueries';
import { shouldOfferBacklogPlan } from '@/domain/backlog/planning';
import { useUserData } from '@/hooks/useUserData';

import { BacklogProgressCard } from './BacklogProgressCard';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { CardHeading } from '@/components/ui/CardHeading';

/** Offers a backlog plan, or shows the progress of the active one. */
export function BacklogOffer(): ReactElement | null {
  const { t } = useI18n();
  const navigation = useNavigation();
  const activePlan = useUserData((state) => getActiveBacklogPlan(state, state.overview));
  const isOffered = useUserData(({ overview, activeDates }) =>
    shouldOfferBacklogPlan(overview.total.totalDueCount, activeDates, overview.today.date),
  );
  const openPlan = (): void => navigation.navigate('BacklogPlan');

  if (activePlan) return <BacklogProgressCard plan={activePlan} onOpenPlan={openPlan} />;
  if (!isOffered) return null;

  return (
    <Card testID="backlog-offer">
      <CardHeading icon="calendar" title={t('backlog.offer.title')} message={t('backlog.offer.message')} />
      <Button label={t('backlog.offer.action')} variant="secondary" size="compact" onPress={openPlan} />
    </Card>
  );
}
