import { useState, type ReactElement } from 'react';

import type { ScreenProps } from '@/app/navigation/routes';
import { MissingCourseScreen } from '@/components/courses/MissingCourseScreen';
import { useUserCourse } from '@/hooks/useUserCourse';

import { CourseEditor } from './CourseEditor';
import { NewCourseForm } from './NewCourseForm';

export function CourseEditorScreen({ route, navigation }: ScreenProps<'CourseEditor'>): ReactElement {
  const courseId = route.params?.courseId;
  const course = useUserCourse(courseId);
  const [isNewCourse] = useState(courseId === undefined);

  if (courseId === undefined) {
    return (
      <NewCourseForm onCreated={(createdCourseId) => navigation.setParams({ courseId: createdCourseId })} />
    );
  }
  if (course?.kind !== 'own') return <MissingCourseScreen />;
  return <CourseEditor key={course.id} course={course} isNewCourse={isNewCourse} />;
}
