import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { ReportSheet } from '@/components/ReportSheet';
import { ActionSheet, type SheetAction } from '@/components/ui/ActionSheet';
import { IconButton } from '@/components/ui/IconButton';
import { useI18n } from '@/contexts/I18nContext';
import type { CourseMetadata } from '@/domain/course';
import { useBlockedAuthors } from '@/hooks/useBlockedAuthors';
import { useIsCourseLocked } from '@/hooks/useIsCourseLocked';
import { useLeaveCourse } from '@/hooks/useLeaveCourse';
import { useUserData } from '@/hooks/useUserData';

type CourseMenuProps = { course: CourseMetadata; isEnrolled: boolean };

export function CourseMenu({ course, isEnrolled }: CourseMenuProps): ReactElement {
  const { id: courseId, ownerId } = course;
  const { t } = useI18n();
  const navigation = useNavigation();
  const leaveCourse = useLeaveCourse();
  const isLocked = useIsCourseLocked(course);
  const userId = useUserData((state) => state.userId);
  const { blockedAuthorIds, blockAuthor, unblockAuthors } = useBlockedAuthors();
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const [isReportVisible, setIsReportVisible] = useState(false);

  const actions: SheetAction[] = [];
  if (isEnrolled && !isLocked) {
    actions.push({
      label: t('catalog.detail.browseCards'),
      icon: 'list',
      onPress: () => navigation.navigate('CardBrowser', { courseId }),
    });
  }
  if (ownerId !== userId) {
    actions.push({
      label: t('reports.titles.course'),
      icon: 'flag-outline',
      onPress: () => setIsReportVisible(true),
    });
  }
  if (ownerId !== null && ownerId !== userId) {
    actions.push(
      blockedAuthorIds.includes(ownerId)
        ? {
            label: t('catalog.blocking.unblock'),
            icon: 'eye-outline',
            onPress: () => unblockAuthors([ownerId]),
          }
        : { label: t('catalog.blocking.block'), icon: 'ban', onPress: () => blockAuthor(ownerId) },
    );
  }
  if (isEnrolled) {
    actions.push({
      label: t('catalog.detail.leave'),
      icon: 'exit-outline',
      isDestructive: true,
      onPress: () => leaveCourse(course),
    });
  }

  return (
    <>
      <IconButton
        testID="course-detail-menu"
        icon="ellipsis-horizontal"
        accessibilityLabel={t('common.moreOptions')}
        onPress={() => setIsMenuVisible(true)}
      />
      <ActionSheet
        isVisible={isMenuVisible}
        title={course.title}
        actions={actions}
        onClose={() => setIsMenuVisible(false)}
      />
      <ReportSheet
        target={isReportVisible ? { kind: 'course', courseId } : null}
        onClose={() => setIsReportVisible(false)}
      />
    </>
  );
}
