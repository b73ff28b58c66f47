import { type ReactElement, useCallback } from 'react';

import { useI18n } from '@/contexts/I18nContext';
import { useServices } from '@/contexts/ServicesContext';
import { useUserStores } from '@/contexts/StoresContext';
import { loadBacklogProgress } from '@/data/backlogQueries';
import { countPlanDays } from '@/domain/backlog/planning';
import type { BacklogPlan } from '@/domain/user';
import { useAsyncResult } from '@/hooks/useAsyncResult';
import { useProfileUpdate } from '@/hooks/useProfileUpdate';
import { useUserData } from '@/hooks/useUserData';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { CardHeading } from '@/components/ui/CardHeading';
import { ProgressBar } from '@/components/ui/ProgressBar';

type BacklogProgressCardProps = { plan: BacklogPlan; onOpenPlan?: () => void };

export function BacklogProgressCard({ plan, onOpenPlan }: BacklogProgressCardProps): ReactElement {
  const { t, formatDate } = useI18n();
  const { clock } = useServices();
  const { database } = useUserStores();
  const updateProfile = useProfileUpdate();
  const { total, today } = useUserData((state) => state.overview);
  const revision = useUserData((state) => state.revision);
  const loadProgress = useCallback(() => loadBacklogProgress(database, clock), [database, clock]);
  const { data: progress } = useAsyncResult(loadProgress, `${today.date} ${revision}`);
  const waitingCount = total.totalDueCount;

  if (waitingCount === 0) {
    return (
      <Card testID="backlog-complete">
        <CardHeading
          icon="trophy"
          tone="success"
          title={t('backlog.complete.title')}
          message={t('backlog.complete.message')}
        />
        <Button
          label={t('backlog.complete.action')}
          variant="secondary"
          size="compact"
          onPress={() => updateProfile({ backlogPlan: null })}
        />
      </Card>
    );
  }

  const date = formatDate(plan.endDate, 'short');
  const isBehind = progress?.isOnSchedule === false;
  return (
    <Card testID="backlog-progress">
      <CardHeading
        icon={isBehind ? 'alert-circle' : 'calendar'}
        tone={isBehind ? 'warning' : 'accent'}
        title={t('backlog.progress.title', {
          day: countPlanDays(plan.startDate, today.date),
          total: countPlanDays(plan.startDate, plan.endDate),
        })}
        message={t(isBehind ? 'backlog.progress.behind' : 'backlog.endDate', { date })}
      />
      <ProgressBar
        progress={progress ? progress.reviewedCount / (progress.reviewedCount + waitingCount) : 0}
        accessibilityLabel={t('backlog.progress.label')}
      />
      <AppText variant="caption" color="textMuted">
        {t('backlog.waiting', { count: waitingCount })}
      </AppText>
      {onOpenPlan && (
        <Button label={t('backlog.progress.view')} variant="secondary" size="compact" onPress={onOpenPlan} />
      )}
    </Card>
  );
}
