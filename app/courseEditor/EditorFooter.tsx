import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { useI18n } from '@/contexts/I18nContext';
import type { UserCourse } from '@/domain/course';
import { useStudyAction } from '@/hooks/useStudyAction';

type EditorFooterProps = { course: UserCourse; onAddCards: () => void };

export function EditorFooter({ course, onAddCards }: EditorFooterProps): ReactElement {
  const { t } = useI18n();
  const studyAction = useStudyAction(course.id);

  return (
    <ButtonRow>
      {course.cardCount > 0 && <Button {...studyAction} variant="secondary" />}
      <Button label={t('courseEditor.entry.title')} icon="add" onPress={onAddCards} />
    </ButtonRow>
  );
}
