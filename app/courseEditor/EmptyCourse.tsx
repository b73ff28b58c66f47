import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { useI18n } from '@/contexts/I18nContext';

export function EmptyCourse({ courseId }: { courseId: string }): ReactElement {
  const { t } = useI18n();
  const navigation = useNavigation();

  return (
    <>
      <EmptyState
        icon="albums"
        title={t('courseEditor.empty.title')}
        message={t('courseEditor.empty.message')}
      />
      <ListGroup>
        <ListRow
          icon="download-outline"
          tone="info"
          title={t('courseEditor.actions.import')}
          subtitle={t('courseEditor.actions.importSources')}
          onPress={() => navigation.navigate('Import', { courseId })}
        />
        <ListRow
          icon="sparkles-outline"
          title={t('courseEditor.actions.generate')}
          subtitle={t('courseEditor.actions.generateSources')}
          onPress={() => navigation.navigate('GenerateCards', { courseId })}
        />
      </ListGroup>
    </>
  );
}
