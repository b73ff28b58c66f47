import type { ReactElement } from 'react';

import { IconButton } from '@/components/ui/IconButton';
import { useI18n } from '@/contexts/I18nContext';

export function ReportButton({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useI18n();
  return (
    <IconButton icon="flag-outline" color="textMuted" accessibilityLabel={t('ai.report')} onPress={onPress} />
  );
}
