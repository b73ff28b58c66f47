import { useDialog } from '@/contexts/DialogContext';
import { useI18n } from '@/contexts/I18nContext';
import type { CourseMetadata } from '@/domain/course';

import { useDownloadAction } from './useDownloadAction';
import { useDownloadsState } from './useDownloadsState';

/** Returns a function that asks for confirmation, and resolves to whether the user left the course. */
export function useLeaveCourse(): (course: CourseMetadata) => Promise<boolean> {
  const { t } = useI18n();
  const { confirm } = useDialog();
  const runAction = useDownloadAction();
  const leaveCourse = useDownloadsState((state) => state.leaveCourse);

  return async ({ id, title }) => {
    const isConfirmed = await confirm({
      title: t('catalog.leave.title', { title }),
      message: t('catalog.leave.message'),
      confirmLabel: t('catalog.leave.confirm'),
      isDestructive: true,
    });
    return isConfirmed && runAction(leaveCourse(id));
  };
}
