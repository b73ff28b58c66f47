import { type ReactElement, useState } from 'react';
import { FlatList } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { CHIP_SCROLL_PROPS } from '@/components/ui/ChipGroup';
import { useI18n } from '@/contexts/I18nContext';
import { useUserData } from '@/hooks/useUserData';

type CourseFilterProps = { courseId: string | undefined; onChange: (courseId: string | undefined) => void };

export function CourseFilter({ courseId, onChange }: CourseFilterProps): ReactElement {
  const { t } = useI18n();
  const courses = useUserData((state) => state.courses);
  // The course that the screen opened with comes first, so that it is visible without scrolling.
  const [firstCourseId] = useState(courseId);
  const options = [
    { id: undefined, title: t('statistics.allCourses') },
    ...courses.filter(({ id }) => id === firstCourseId),
    ...courses.filter(({ id }) => id !== firstCourseId),
  ];

  return (
    <FlatList
      {...CHIP_SCROLL_PROPS}
      data={options}
      keyExtractor={({ id }) => id ?? ''}
      windowSize={5}
      renderItem={({ item: { id, title } }) => (
        <Chip label={title} isSelected={id === courseId} onPress={() => onChange(id)} />
      )}
    />
  );
}
