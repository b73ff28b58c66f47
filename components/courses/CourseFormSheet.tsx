import type { ReactElement } from 'react';

import { useI18n } from '@/contexts/I18nContext';
import { type CourseFields, courseFieldsSchema } from '@/domain/course';
import { useDatabaseAction } from '@/hooks/useDatabaseAction';
import { useDraftForm } from '@/hooks/useDraftForm';
import { useSheetTarget } from '@/hooks/useSheetTarget';

import { CourseFormFields } from './CourseFormFields';
import { FormSheet } from '@/components/FormSheet';

/** An own course to edit or, without `id`, the initial fields of a course to create. */
type CourseFormTarget = CourseFields & { readonly id?: string };

type CourseFormSheetProps = {
  /** Null hides the sheet. It is read once, when the sheet opens. */
  target: CourseFormTarget | null;
  onClose: () => void;
  onCreated?: (courseId: string) => void;
};

export function CourseFormSheet({ target, ...callbacks }: CourseFormSheetProps): ReactElement | null {
  const sheet = useSheetTarget(target);
  return (
    sheet && <CourseForm key={sheet.key} target={sheet.target} isVisible={sheet.isVisible} {...callbacks} />
  );
}

type CourseFormProps = CourseFormSheetProps & { target: CourseFormTarget; isVisible: boolean };

function CourseForm({ target, isVisible, onClose, onCreated }: CourseFormProps): ReactElement {
  const { t } = useI18n();
  const runDatabaseAction = useDatabaseAction();
  const { id: courseId, title, description, langFrom, langTo } = target;
  const draftForm = useDraftForm<CourseFields>({
    schema: courseFieldsSchema,
    initialValues: { title, description, langFrom, langTo },
    draftTarget: courseId ? { kind: 'course', courseId } : null,
  });
  const { form, pickChanges, removeDraft } = draftForm;

  async function saveCourse(fields: CourseFields): Promise<void> {
    await runDatabaseAction(async (database) => {
      if (courseId) {
        await database.updateCourse(courseId, pickChanges(fields));
      } else {
        const createdCourseId = await database.createCourse(fields);
        onCreated?.(createdCourseId);
      }
      removeDraft();
      onClose();
    });
  }

  return (
    <FormSheet
      draftForm={draftForm}
      isVisible={isVisible}
      onClose={onClose}
      title={t(courseId ? 'courseEditor.course.edit' : 'courseEditor.course.new')}
      submitLabel={t(courseId ? 'common.save' : 'courseEditor.course.create')}
      onSubmit={saveCourse}
    >
      <CourseFormFields control={form.control} hasDescription={Boolean(courseId)} autoFocus={title === ''} />
    </FormSheet>
  );
}
