import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useI18n } from '@/contexts/I18nContext';
import { useAiConsent } from '@/hooks/useAiConsent';
import { useExport } from '@/hooks/useExport';
import { useProfile } from '@/hooks/useProfile';

import { ActionRow } from '@/components/ActionRow';
import { BlockedAuthorsRow } from './BlockedAuthorsRow';
import { useCourseSizes } from './useCourseSizes';

export function DataSection(): ReactElement {
  const { t, formatByteSize } = useI18n();
  const navigation = useNavigation();
  const { totalSizeBytes } = useCourseSizes();
  const { exportAllData, isExporting } = useExport();
  const { aiConsentAt } = useProfile();
  const { reviewConsent } = useAiConsent();

  return (
    <ListGroup>
      <ListRow
        icon="server"
        tone="warning"
        title={t('settings.storage.title')}
        subtitle={t('downloads.storedSize', { size: formatByteSize(totalSizeBytes) })}
        onPress={() => navigation.navigate('Storage')}
      />
      <ActionRow
        icon="share"
        tone="warning"
        title={t('settings.export.title')}
        subtitle={t('settings.export.description')}
        isRunning={isExporting}
        onPress={exportAllData}
      />
      <SwitchRow
        icon="sparkles"
        tone="warning"
        title={t('settings.aiConsent.title')}
        subtitle={t('settings.aiConsent.description')}
        value={aiConsentAt !== null}
        onValueChange={reviewConsent}
      />
      <BlockedAuthorsRow />
    </ListGroup>
  );
}
