import { useState, type ReactElement } from 'react';

import type { CardText } from '@/domain/card';
import { orientCardText } from '@/domain/studyDirection';
import { useSheetTarget } from '@/hooks/useSheetTarget';
import { useUserCourse } from '@/hooks/useUserCourse';

import { CardEditorSheet } from './CardEditorSheet';
import { CoursePickerSheet } from '@/components/courses/CoursePickerSheet';

export interface SaveCardRequest {
  readonly text: Partial<CardText>;
  /** The language of `text.front`. */
  readonly langTo: string;
  /** The language of `text.back`. */
  readonly langFrom: string;
}

type SaveCardSheetProps = {
  /** Null hides the sheet. It is read once, when the sheet opens. */
  request: SaveCardRequest | null;
  onClose: () => void;
};

/** Asks for an own course, then shows the prefilled card. */
export function SaveCardSheet({ request, onClose }: SaveCardSheetProps): ReactElement | null {
  const sheet = useSheetTarget(request);
  const [courseId, setCourseId] = useState<string>();
  const course = useUserCourse(courseId);

  function closeEditor(): void {
    setCourseId(undefined);
    onClose();
  }

  if (!sheet) return null;
  const { target, isVisible } = sheet;
  return (
    <>
      <CoursePickerSheet
        isVisible={isVisible && !course}
        langTo={target.langTo}
        langFrom={target.langFrom}
        onSelect={setCourseId}
        onClose={onClose}
      />
      <CardEditorSheet
        target={
          isVisible && course
            ? { courseId: course.id, initialText: orientCardText(target.text, target, course) }
            : null
        }
        onClose={closeEditor}
      />
    </>
  );
}
