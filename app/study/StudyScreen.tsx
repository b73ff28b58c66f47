import { useEffect, useMemo, type ReactElement } from 'react';

import type { ScreenProps } from '@/app/navigation/routes';
import { SyncStatusRow } from '@/components/sync/SyncStatusRow';
import { ErrorState } from '@/components/ui/ErrorState';
import { LoadingState } from '@/components/ui/LoadingState';
import { useI18n } from '@/contexts/I18nContext';
import { useServices } from '@/contexts/ServicesContext';
import { useUserStores } from '@/contexts/StoresContext';
import { createStudyStore } from '@/stores/study/studyStore';

import { BreakPage } from './BreakPage';
import { CardPage } from './CardPage';
import { EmptyQueueState } from './EmptyQueueState';
import { StudyPage } from './StudyPage';
import { StudyStoreContext, useStudyActions, useStudyState } from './StudyStoreContext';
import { SummaryPage } from './SummaryPage';

export function StudyScreen({ route }: ScreenProps<'Study'>): ReactElement {
  const { courseId, includeDueLaterToday } = route.params ?? {};
  const { clock } = useServices();
  const { database, userDataStore } = useUserStores();
  const store = useMemo(
    () =>
      createStudyStore(
        { database, userDataStore, clock, getRandomNumber: Math.random },
        { courseId, includeDueLaterToday },
      ),
    [database, userDataStore, clock, courseId, includeDueLaterToday],
  );

  useEffect(() => store.getState().actions.startSession(), [store]);

  return (
    <StudyStoreContext value={store}>
      <CurrentPage courseId={courseId} />
    </StudyStoreContext>
  );
}

function CurrentPage({ courseId }: { courseId?: string }): ReactElement {
  const { t } = useI18n();
  const { retryLoading } = useStudyActions();
  const status = useStudyState((state) => state.status);
  const currentCard = useStudyState((state) => state.currentCard);
  const isBreakOffered = useStudyState((state) => state.isBreakOffered);
  const hasReviews = useStudyState((state) => state.totals.reviewCount > 0);

  if (currentCard) return isBreakOffered ? <BreakPage /> : <CardPage studyCard={currentCard} />;
  if (status === 'ready' && hasReviews) return <SummaryPage />;
  return (
    <StudyPage title={t('study.title')}>
      {status === 'loading' && <LoadingState />}
      {status === 'ready' && <EmptyQueueState courseId={courseId} />}
      {status === 'failed' && (
        <>
          <ErrorState
            title={t('study.loadFailed.title')}
            message={t('study.loadFailed.message')}
            onRetry={retryLoading}
          />
          <SyncStatusRow />
        </>
      )}
    </StudyPage>
  );
}
