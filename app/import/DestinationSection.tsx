import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';

import { CourseFormFields } from '@/components/courses/CourseFormFields';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { OptionCard } from '@/components/ui/OptionCard';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useI18n } from '@/contexts/I18nContext';
import type { ImportDestination } from '@/data/import/saveImport';
import { type CourseFields, courseFieldsSchema, type UserCourse } from '@/domain/course';
import { useLanguagePairText } from '@/hooks/useLanguagePairText';

import type { DestinationSelection } from './useImportDestination';

export function DestinationSection({ selection }: { selection: DestinationSelection }): ReactElement {
  const { t } = useI18n();
  const getLanguagePairText = useLanguagePairText();
  const { ownCourses, selectedCourse, newCourseFields, selectDestination } = selection;
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const form = useForm({ resolver: zodResolver(courseFieldsSchema), defaultValues: newCourseFields });

  function describeCourse(course: UserCourse | CourseFields): string {
    const status =
      'cardCount' in course
        ? t('common.cardCount', { count: course.cardCount })
        : t('import.destination.newCourse');
    return `${getLanguagePairText(course)} · ${status}`;
  }

  function confirmDestination(destination: ImportDestination): void {
    selectDestination(destination);
    setIsSheetVisible(false);
  }

  function confirmNewCourse(fields: CourseFields): void {
    confirmDestination({ kind: 'new', fields });
  }

  function openSheet(): void {
    form.reset(newCourseFields);
    setIsSheetVisible(true);
  }

  function closeSheet(): void {
    setIsSheetVisible(false);
  }

  return (
    <>
      <SectionHeader title={t('import.destination.title')} />
      <ListGroup>
        <ListRow
          icon={selectedCourse ? 'albums-outline' : 'add'}
          title={(selectedCourse ?? newCourseFields).title}
          subtitle={describeCourse(selectedCourse ?? newCourseFields)}
          onPress={openSheet}
          testID="import-destination"
        />
      </ListGroup>
      <BottomSheet
        title={t('import.destination.title')}
        isVisible={isSheetVisible}
        // Dismissing the sheet keeps valid edits.
        onClose={selectedCourse ? closeSheet : form.handleSubmit(confirmNewCourse, closeSheet)}
        footer={
          !selectedCourse && <Button label={t('common.done')} onPress={form.handleSubmit(confirmNewCourse)} />
        }
      >
        <OptionCard
          icon="add"
          title={t('import.destination.newCourse')}
          isSelected={!selectedCourse}
          onPress={() => selectDestination({ kind: 'new', fields: newCourseFields })}
        />
        {!selectedCourse && <CourseFormFields control={form.control} />}
        {ownCourses.map((course) => (
          <OptionCard
            key={course.id}
            icon="albums-outline"
            title={course.title}
            description={describeCourse(course)}
            isSelected={course === selectedCourse}
            onPress={() => confirmDestination({ kind: 'existing', courseId: course.id })}
          />
        ))}
      </BottomSheet>
    </>
  );
}
