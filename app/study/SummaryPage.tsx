import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, type ReactElement } from 'react';

import { ReminderOffer } from '@/components/dailyHabit/ReminderOffer';
import { StreakCard } from '@/components/dailyHabit/StreakCard';
import { SyncStatusRow } from '@/components/sync/SyncStatusRow';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Entrance } from '@/components/ui/Entrance';
import { useHaptics } from '@/contexts/HapticsContext';
import { useI18n } from '@/contexts/I18nContext';
import { useUserData } from '@/hooks/useUserData';

import { TransitionGuard } from './controls/TransitionGuard';
import { FailedCardList } from './FailedCardList';
import { SessionScore } from './SessionScore';
import { StudyPage } from './StudyPage';
import { useStudyState } from './StudyStoreContext';
import { useLockedCourseNotice } from './useLockedCourseNotice';

export function SummaryPage(): ReactElement {
  const { t } = useI18n();
  const { playHaptic } = useHaptics();
  const navigation = useNavigation();
  const totals = useStudyState((state) => state.totals);
  const lockedCourseNotice = useLockedCourseNotice();
  const availableCount = useUserData(({ overview }) => overview.total.dueCount + overview.total.newCount);

  const signalCompletion = useEffectEvent(() => playHaptic('success'));
  useEffect(() => signalCompletion(), []);

  return (
    <StudyPage
      testID="study-summary"
      footer={
        <TransitionGuard>
          {availableCount > 0 && (
            <Button
              label={t('study.summary.studyMore', { count: availableCount })}
              variant="secondary"
              onPress={() => navigation.dispatch(StackActions.replace('Study'))}
            />
          )}
          <Button label={t('common.done')} onPress={navigation.goBack} />
        </TransitionGuard>
      }
    >
      {lockedCourseNotice && <Banner {...lockedCourseNotice} />}
      <SessionScore totals={totals} />
      <ReminderOffer />
      <Entrance index={2}>
        <StreakCard />
      </Entrance>
      {totals.failedCount > 0 && <FailedCardList totals={totals} />}
      <SyncStatusRow />
    </StudyPage>
  );
}
