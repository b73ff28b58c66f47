import type { ReactElement } from 'react';

import { BacklogProgressCard } from '@/components/dailyHabit/BacklogProgressCard';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { CardHeading } from '@/components/ui/CardHeading';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Screen } from '@/components/ui/Screen';
import { useDialog } from '@/contexts/DialogContext';
import { useI18n } from '@/contexts/I18nContext';
import type { BacklogPlan } from '@/domain/user';
import { useProfileUpdate } from '@/hooks/useProfileUpdate';
import { useUserData } from '@/hooks/useUserData';

import { PlanRules } from './PlanRules';

type ActivePlanPageProps = { plan: BacklogPlan; onChangePlan: () => void; onEnded: () => void };

export function ActivePlanPage({ plan, onChangePlan, onEnded }: ActivePlanPageProps): ReactElement {
  const { t } = useI18n();
  const { confirm } = useDialog();
  const updateProfile = useProfileUpdate();
  const reviewedTodayCount = useUserData(({ overview }) => overview.today.dueCount);
  const todayText = t('backlog.progress.today', {
    reviewed: reviewedTodayCount,
    limit: plan.dailyReviewLimit,
  });

  async function confirmEnd(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('backlog.end.title'),
      message: t('backlog.end.message'),
      confirmLabel: t('backlog.end.confirm'),
      isDestructive: true,
    });
    if (isConfirmed && (await updateProfile({ backlogPlan: null }))) onEnded();
  }

  return (
    <Screen
      testID="backlog-plan-screen"
      title={t('backlog.title')}
      footer={
        <>
          <Button label={t('backlog.progress.adjust')} variant="secondary" onPress={onChangePlan} />
          <Button label={t('backlog.end.action')} variant="ghost" onPress={confirmEnd} />
        </>
      }
    >
      <BacklogProgressCard plan={plan} />
      <Card>
        <CardHeading
          icon="speedometer"
          tone="info"
          title={t('backlog.limit', { count: plan.dailyReviewLimit })}
          message={todayText}
        />
        <ProgressBar
          tone="info"
          progress={reviewedTodayCount / plan.dailyReviewLimit}
          accessibilityLabel={todayText}
        />
      </Card>
      <PlanRules />
    </Screen>
  );
}
