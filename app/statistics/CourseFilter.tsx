import { type ReactElement, useState } from 'react';

import { Chip } from '@/components/ui/Chip';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { useI18n } from '@/contexts/I18nContext';
import { useUserData } from '@/hooks/useUserData';

/** Hundreds of chips would take longer to render than the rest of the screen. */
const INITIAL_CHIP_COUNT = 12;

type CourseFilterProps = { courseId: string | undefined; onChange: (courseId: string | undefined) => void };

export function CourseFilter({ courseId, onChange }: CourseFilterProps): ReactElement {
  const { t } = useI18n();
  const courses = useUserData((state) => state.courses);
  // The course that the screen opened with comes first, so that it is visible without scrolling.
  const [firstCourseId] = useState(courseId);
  const [isExpanded, setIsExpanded] = useState(false);
  const options = [
    { id: undefined, title: t('statistics.allCourses') },
    ...courses.filter(({ id }) => id === firstCourseId),
    ...courses.filter(({ id }) => id !== firstCourseId),
  ];
  const shownOptions = isExpanded ? options : options.slice(0, INITIAL_CHIP_COUNT);

  return (
    <ChipGroup isScrollable>
      {shownOptions.map(({ id, title }) => (
        <Chip key={id ?? ''} label={title} isSelected={id === courseId} onPress={() => onChange(id)} />
      ))}
      {shownOptions.length < options.length && (
        <Chip
          label={t('home.courses.seeAll')}
          trailingIcon="chevron-forward"
          onPress={() => setIsExpanded(true)}
        />
      )}
    </ChipGroup>
  );
}
