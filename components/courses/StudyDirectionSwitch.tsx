import type { ReactElement } from 'react';

import { useI18n } from '@/contexts/I18nContext';
import type { UserCourse } from '@/domain/course';
import { canReverseCourse } from '@/domain/studyDirection';
import { useDatabaseAction } from '@/hooks/useDatabaseAction';

import { ListGroup } from '@/components/ui/ListGroup';
import { SwitchRow } from '@/components/ui/SwitchRow';

/** Renders nothing for a course that cannot be studied back to front. */
export function StudyDirectionSwitch({ course }: { course: UserCourse }): ReactElement | null {
  const { t } = useI18n();
  const runDatabaseAction = useDatabaseAction();
  if (!canReverseCourse(course)) return null;

  return (
    <ListGroup>
      <SwitchRow
        icon="swap-horizontal"
        title={t('cardBrowser.reverse')}
        value={course.isReversed}
        onValueChange={(isReversed) =>
          runDatabaseAction((database) => database.setCourseReversed(course.id, isReversed))
        }
      />
    </ListGroup>
  );
}
