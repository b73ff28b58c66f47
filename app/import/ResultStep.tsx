import { type ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useI18n } from '@/contexts/I18nContext';
import type { ImportResult } from '@/data/import/saveImport';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useUserCourse } from '@/hooks/useUserCourse';

interface ResultStepProps {
  result: ImportResult;
  onStudy: () => void;
  onDone: () => void;
}

export function ResultStep({ result, onStudy, onDone }: ResultStepProps): ReactElement {
  const { t } = useI18n();
  const course = useUserCourse(result.courseId);
  const title = t('import.result.added', { count: result.addedCount });

  useAnnouncement(title);

  return (
    <Screen
      title={t('import.title')}
      leading="close"
      footer={
        <>
          <Button label={t('import.result.study')} onPress={onStudy} />
          <Button label={t('common.done')} variant="secondary" onPress={onDone} />
        </>
      }
    >
      <EmptyState
        icon="checkmark-circle"
        tone="success"
        title={title}
        message={course && t('import.result.message', { title: course.title })}
      />
      {result.existingCount > 0 && (
        <Banner message={t('import.preview.someExisting', { count: result.existingCount })} />
      )}
    </Screen>
  );
}
