import { useNavigation } from '@react-navigation/native';

import type { ButtonAction } from '@/components/ui/Button';
import type { IconName } from '@/components/ui/Icon';
import { useI18n } from '@/contexts/I18nContext';
import { useUserData } from '@/hooks/useUserData';

import { useStudyState } from './StudyStoreContext';

type LockedCourseNotice = {
  icon: IconName;
  tone: 'warning';
  title: string;
  message: string;
  action: ButtonAction;
};

/** Describes the course that locked during the study session, or else `sessionCourseId` if that is locked. */
export function useLockedCourseNotice(sessionCourseId?: string): LockedCourseNotice | null {
  const { t } = useI18n();
  const navigation = useNavigation();
  const courseId = useStudyState((state) => state.queue.lockedEntries.at(0)?.courseId) ?? sessionCourseId;
  const course = useUserData(({ courses, overview }) =>
    courses.find(({ id }) => id === courseId && overview.byCourseId.get(id)?.isLocked),
  );
  if (!course) return null;

  return {
    icon: 'lock-closed',
    tone: 'warning',
    title: t('study.locked.title', { title: course.title }),
    message: t('study.locked.message'),
    action: {
      label: t('study.locked.action'),
      onPress: () => navigation.navigate('Paywall', { trigger: 'expired_access', courseId }),
    },
  };
}
