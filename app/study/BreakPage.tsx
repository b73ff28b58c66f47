import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { useI18n } from '@/contexts/I18nContext';
import { getQueueLength } from '@/domain/studySession/sessionQueue';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import { TransitionGuard } from './controls/TransitionGuard';
import { SessionProgressBar } from './SessionProgressBar';
import { StudyPage } from './StudyPage';
import { useStudyActions, useStudyState } from './StudyStoreContext';

export function BreakPage(): ReactElement {
  const { t } = useI18n();
  const navigation = useNavigation();
  const { dismissBreak } = useStudyActions();
  const remainingCount = useStudyState((state) => getQueueLength(state.queue));
  useAnnouncement(t('study.break.title'));

  return (
    <StudyPage title={t('study.title')} header={<SessionProgressBar />} contentStyle={styles.content}>
      <TransitionGuard>
        <EmptyState
          icon="cafe"
          title={t('study.break.title')}
          message={t('study.break.message', { count: remainingCount })}
          action={{ label: t('study.break.continue'), icon: 'play', onPress: dismissBreak }}
          secondaryAction={{ label: t('study.break.stop'), onPress: navigation.goBack }}
        />
      </TransitionGuard>
    </StudyPage>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center' },
});
