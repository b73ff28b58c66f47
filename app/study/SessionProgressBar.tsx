import type { ReactElement } from 'react';

import { ProgressBar } from '@/components/ui/ProgressBar';
import { useI18n } from '@/contexts/I18nContext';
import { getSessionLength } from '@/stores/study/studyState';

import { useStudyState } from './StudyStoreContext';

export function SessionProgressBar(): ReactElement {
  const { t } = useI18n();
  const progress = useStudyState(
    (state) => state.totals.completedCount / Math.max(1, getSessionLength(state)),
  );

  return <ProgressBar progress={progress} height={4} accessibilityLabel={t('study.progress')} />;
}
