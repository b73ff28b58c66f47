import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { CourseActionSheet } from '@/components/courses/CourseActionSheet';
import type { SheetAction } from '@/components/ui/ActionSheet';
import { useI18n } from '@/contexts/I18nContext';
import type { UserCourse } from '@/domain/course';
import { useCourseCounts } from '@/hooks/useCourseCounts';
import { useStudyAction } from '@/hooks/useStudyAction';

type CourseMenuProps = { course: UserCourse; isVisible: boolean; onClose: () => void };

export function CourseMenu({ course, ...sheetProps }: CourseMenuProps): ReactElement {
  const { t } = useI18n();
  const navigation = useNavigation();
  const { isLocked } = useCourseCounts(course.id);
  const studyAction = useStudyAction(course.id);
  const browseAction: SheetAction = {
    label: t('courseEditor.actions.browse'),
    icon: 'search',
    onPress: () => navigation.navigate('CardBrowser', { courseId: course.id }),
  };

  return (
    <CourseActionSheet
      {...sheetProps}
      course={course}
      leadingActions={isLocked ? [browseAction] : [studyAction, browseAction]}
    />
  );
}
