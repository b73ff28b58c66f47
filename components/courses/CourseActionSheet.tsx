import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useDialog } from '@/contexts/DialogContext';
import { useI18n } from '@/contexts/I18nContext';
import { useUserStores } from '@/contexts/StoresContext';
import { useToast } from '@/contexts/ToastContext';
import type { UserCourse } from '@/domain/course';
import { useDatabaseAction } from '@/hooks/useDatabaseAction';
import { useExport } from '@/hooks/useExport';
import { useLeaveCourse } from '@/hooks/useLeaveCourse';

import { ActionSheet, type SheetAction } from '@/components/ui/ActionSheet';

type CourseActionSheetProps = {
  course: UserCourse;
  isVisible: boolean;
  onClose: () => void;
  /** Listed before the actions that every course menu has. */
  leadingActions: readonly SheetAction[];
  /** Called before an own course is deleted, so that a screen that shows it can close. */
  onDeletionConfirmed?: () => void;
};

export function CourseActionSheet({
  course,
  leadingActions,
  onDeletionConfirmed,
  ...sheetProps
}: CourseActionSheetProps): ReactElement {
  const { t } = useI18n();
  const { confirm } = useDialog();
  const { showToast } = useToast();
  const { draftStore } = useUserStores();
  const { exportCourse } = useExport();
  const navigation = useNavigation();
  const leaveCourse = useLeaveCourse();
  const runDatabaseAction = useDatabaseAction();
  const courseId = course.id;

  async function deleteCourse(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('courseEditor.deleteCourse.title', { title: course.title }),
      message: t('courseEditor.deleteCourse.message'),
      confirmLabel: t('common.delete'),
      icon: 'trash-outline',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    onDeletionConfirmed?.();
    await runDatabaseAction(async (database) => {
      await database.deleteCourse(courseId);
      draftStore.getState().removeCourseDrafts(courseId);
      showToast(t('courseEditor.deleteCourse.done'), { tone: 'success' });
    });
  }

  const statisticsAction: SheetAction = {
    label: t('courseEditor.actions.statistics'),
    icon: 'stats-chart-outline',
    onPress: () => navigation.navigate('Statistics', { courseId }),
  };
  const ownCourseActions: SheetAction[] = [
    {
      label: t('courseEditor.actions.export'),
      icon: 'share-outline',
      isDisabled: course.cardCount === 0,
      onPress: () => exportCourse(courseId),
    },
    {
      label: t('courseEditor.actions.delete'),
      icon: 'trash-outline',
      isDestructive: true,
      onPress: deleteCourse,
    },
  ];
  const leaveAction: SheetAction = {
    label: t('catalog.detail.leave'),
    icon: 'exit-outline',
    isDestructive: true,
    onPress: () => leaveCourse(course),
  };

  return (
    <ActionSheet
      {...sheetProps}
      title={course.title}
      actions={[
        ...leadingActions,
        statisticsAction,
        ...(course.kind === 'own' ? ownCourseActions : [leaveAction]),
      ]}
    />
  );
}
