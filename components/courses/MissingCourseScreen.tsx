import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useI18n } from '@/contexts/I18nContext';

import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';

export function MissingCourseScreen(): ReactElement {
  const { t } = useI18n();
  const navigation = useNavigation();

  return (
    <Screen leading="back">
      <EmptyState
        icon="albums-outline"
        tone="neutral"
        title={t('courseEditor.missing.title')}
        message={t('courseEditor.missing.message')}
        action={{ label: t('common.back'), onPress: navigation.goBack }}
      />
    </Screen>
  );
}
