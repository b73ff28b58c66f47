import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { useI18n } from '@/contexts/I18nContext';
import { useUserStores } from '@/contexts/StoresContext';
import type { UserCourse } from '@/domain/course';
import { useStoreWhileFocused } from '@/hooks/useStoreWhileFocused';
import type { Draft } from '@/stores/draftStore';

/** Leads to the latest draft that can be resumed. Renders nothing without one. */
export function DraftNotice({ courses }: { courses: readonly UserCourse[] }): ReactElement | null {
  const { t } = useI18n();
  const navigation = useNavigation();
  const drafts = useStoreWhileFocused(useUserStores().draftStore, (state) => state.drafts);

  function findCourseTitle({ courseId, changes }: Draft): string | undefined {
    if (courseId === undefined) return changes.title?.trim() || t('courseEditor.course.new');
    return courses.find((course) => course.id === courseId)?.title;
  }

  const draft = drafts.find((candidate) => findCourseTitle(candidate) !== undefined);
  if (!draft) return null;
  return (
    <Card tone="info" isPadded={false}>
      <ListRow
        leading={<Icon name="create-outline" color="info" />}
        title={t('myCourses.resumeDraft')}
        subtitle={findCourseTitle(draft)}
        numberOfLines={2}
        onPress={() => navigation.navigate('CourseEditor', { courseId: draft.courseId })}
      />
    </Card>
  );
}
