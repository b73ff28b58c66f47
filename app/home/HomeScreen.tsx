import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { AccessNotice } from '@/components/access/AccessNotice';
import { RecommendedCourse } from '@/components/catalog/RecommendedCourse';
import { BacklogOffer } from '@/components/dailyHabit/BacklogOffer';
import { StreakCard } from '@/components/dailyHabit/StreakCard';
import { SyncStatusRow } from '@/components/sync/SyncStatusRow';
import { Entrance } from '@/components/ui/Entrance';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { useI18n } from '@/contexts/I18nContext';
import { useProfile } from '@/hooks/useProfile';
import { isStorageErrorCode } from '@/hooks/useStorageErrorNotice';
import { useUserData } from '@/hooks/useUserData';

import { CoursesInProgress } from './CoursesInProgress';
import { HomeEmptyState } from './HomeEmptyState';
import { ReviewCard } from './ReviewCard';

export function HomeScreen(): ReactElement {
  const { t, getLanguageName } = useI18n();
  const navigation = useNavigation();
  const { targetLang } = useProfile();
  const hasCourses = useUserData((state) => state.courses.length > 0);
  const isSyncStatusUrgent = useUserData(
    ({ syncStatus }) =>
      isStorageErrorCode(syncStatus.errorCode) ||
      syncStatus.restoreProgress !== null ||
      syncStatus.rejectedCount > 0,
  );

  return (
    <Screen
      testID="home-screen"
      title={t('home.title')}
      subtitle={t('home.learning', { language: getLanguageName(targetLang) })}
      actions={
        <IconButton
          icon="person"
          variant="tinted"
          accessibilityLabel={t('home.profile')}
          onPress={() => navigation.navigate('Settings')}
        />
      }
    >
      {isSyncStatusUrgent && <SyncStatusRow />}
      <AccessNotice />
      {hasCourses ? (
        <>
          <Entrance>
            <ReviewCard />
          </Entrance>
          <BacklogOffer />
          <Entrance index={1}>
            <StreakCard />
          </Entrance>
          <Entrance index={2}>
            <CoursesInProgress />
          </Entrance>
        </>
      ) : (
        <HomeEmptyState />
      )}
      {/* Loads from the server, so it comes last, where its arrival moves none of the buttons above. */}
      <RecommendedCourse />
      {!isSyncStatusUrgent && <SyncStatusRow />}
    </Screen>
  );
}
