import { type ReactElement, useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { LoadingState } from '@/components/ui/LoadingState';
import { OptionCard } from '@/components/ui/OptionCard';
import { PageHeading } from '@/components/ui/PageHeading';
import { Screen } from '@/components/ui/Screen';
import { SPACING } from '@/constants/layout';
import { useI18n } from '@/contexts/I18nContext';
import { useServices } from '@/contexts/ServicesContext';
import { loadBacklogProposals } from '@/data/backlogQueries';
import type { UserDatabase } from '@/data/userDatabase';
import { roundToMinutes } from '@/domain/statistics/activity';
import type { BacklogPlan } from '@/domain/user';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useProfileUpdate } from '@/hooks/useProfileUpdate';
import { useUserData } from '@/hooks/useUserData';

import { PlanRules } from './PlanRules';

type PlanChoicePageProps = { activePlan: BacklogPlan | null; onSaved: () => void; onCancel: () => void };

export function PlanChoicePage({ activePlan, onSaved, onCancel }: PlanChoicePageProps): ReactElement {
  const { t, formatDate, formatMinutes } = useI18n();
  const { clock } = useServices();
  const updateProfile = useProfileUpdate();
  const waitingCount = useUserData(({ overview }) => overview.total.totalDueCount);
  const proposals = useDatabaseQuery(
    useCallback((database: UserDatabase) => loadBacklogProposals(database, clock), [clock]),
  );
  const [selectedEndDate, setSelectedEndDate] = useState(activePlan?.endDate);
  const [isSaving, setIsSaving] = useState(false);

  const { plans = [], reviewDurationMs = 0 } = proposals.data ?? {};
  const selectedPlan =
    plans.find((plan) => plan.endDate === selectedEndDate) ?? plans.at(Math.floor(plans.length / 2));

  function describePlan({ endDate, dailyReviewLimit }: BacklogPlan): string {
    const duration = formatMinutes(roundToMinutes(dailyReviewLimit * reviewDurationMs));
    return `${t('backlog.endDate', { date: formatDate(endDate, 'short') })}\n${t('backlog.duration', { duration })}`;
  }

  async function savePlan(backlogPlan: BacklogPlan): Promise<void> {
    setIsSaving(true);
    if (await updateProfile({ backlogPlan })) onSaved();
    else setIsSaving(false);
  }

  if (waitingCount === 0) {
    return (
      <Screen testID="backlog-plan-screen" title={t('backlog.title')} onLeadingPress={onCancel}>
        <EmptyState
          icon="trophy"
          tone="success"
          title={t('backlog.complete.title')}
          message={t('backlog.complete.message')}
          action={{ label: t('common.done'), onPress: onCancel }}
        />
      </Screen>
    );
  }

  return (
    <Screen
      testID="backlog-plan-screen"
      title={t('backlog.title')}
      onLeadingPress={onCancel}
      footer={
        selectedPlan && (
          <Button
            label={t(activePlan ? 'backlog.choose.save' : 'backlog.choose.start')}
            isLoading={isSaving}
            onPress={() => savePlan(selectedPlan)}
          />
        )
      }
    >
      <PageHeading
        title={t('backlog.waiting', { count: waitingCount })}
        message={t(activePlan ? 'backlog.choose.adjustMessage' : 'backlog.choose.message')}
      />
      {proposals.status === 'loading' && <LoadingState />}
      {proposals.status === 'failed' && <ErrorState onRetry={proposals.reload} />}
      <View accessibilityRole="radiogroup" accessibilityLabel={t('backlog.choose.pace')} style={styles.plans}>
        {plans.map((plan) => (
          <OptionCard
            key={plan.endDate}
            title={t('backlog.limit', { count: plan.dailyReviewLimit })}
            description={describePlan(plan)}
            isSelected={plan === selectedPlan}
            onPress={() => setSelectedEndDate(plan.endDate)}
          />
        ))}
      </View>
      <PlanRules />
    </Screen>
  );
}

const styles = StyleSheet.create({
  plans: { gap: SPACING.sm },
});
