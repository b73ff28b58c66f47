import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { useI18n } from '@/contexts/I18nContext';
import { useStorageErrorNotice } from '@/hooks/useStorageErrorNotice';
import type { StudyNotice } from '@/stores/study/studyState';

import { useLockedCourseNotice } from './useLockedCourseNotice';

export function StudyNoticeBanner({ notice }: { notice: StudyNotice }): ReactElement | null {
  const { t } = useI18n();
  const lockedCourseNotice = useLockedCourseNotice();
  const storageErrorNotice = useStorageErrorNotice();

  switch (notice.code) {
    case 'course_locked':
      return lockedCourseNotice && <Banner {...lockedCourseNotice} />;
    case 'card_deleted':
    case 'card_not_due':
      return <Banner icon="sync" message={t(`study.notices.${notice.code}`)} />;
    case 'grade_not_stored':
    case 'change_not_stored':
      return (
        <Banner
          tone="danger"
          title={t(`study.notices.${notice.code}`)}
          message={t(`sync.storageErrors.${notice.errorCode}.message`)}
          action={notice.errorCode === 'corrupt_data' ? storageErrorNotice?.action : undefined}
        />
      );
  }
}
