import type { ReactElement } from 'react';

import { CourseFormFields } from '@/components/courses/CourseFormFields';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { useI18n } from '@/contexts/I18nContext';
import { type CourseFields, courseFieldsSchema } from '@/domain/course';
import { useDatabaseAction } from '@/hooks/useDatabaseAction';
import { useDraftForm } from '@/hooks/useDraftForm';
import { useProfile } from '@/hooks/useProfile';

/** Leaving the screen keeps the draft, so it asks no question. */
export function NewCourseForm({ onCreated }: { onCreated: (courseId: string) => void }): ReactElement {
  const { t } = useI18n();
  const { nativeLang, targetLang } = useProfile();
  const runDatabaseAction = useDatabaseAction();
  const initialValues = { title: '', description: '', langFrom: nativeLang, langTo: targetLang };
  const { form, isDraftRestored, removeDraft, discardChanges } = useDraftForm<CourseFields>({
    schema: courseFieldsSchema,
    initialValues,
    draftTarget: { kind: 'course' },
  });

  async function createCourse(fields: CourseFields): Promise<void> {
    await runDatabaseAction(async (database) => {
      const courseId = await database.createCourse(fields);
      removeDraft();
      onCreated(courseId);
    });
  }

  async function discardDraft(): Promise<void> {
    if (await discardChanges()) form.reset(initialValues);
  }

  return (
    <Screen
      title={t('courseEditor.course.new')}
      footer={
        <Button
          label={t('courseEditor.course.create')}
          isLoading={form.formState.isSubmitting}
          onPress={form.handleSubmit(createCourse)}
        />
      }
    >
      {isDraftRestored && (
        <Banner
          icon="create-outline"
          message={t('courseEditor.course.draftRestored')}
          action={{ label: t('courseEditor.course.discardDraft'), onPress: discardDraft }}
        />
      )}
      <CourseFormFields control={form.control} hasDescription autoFocus={!isDraftRestored} />
    </Screen>
  );
}
