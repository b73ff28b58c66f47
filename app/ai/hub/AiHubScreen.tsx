import type { ReactElement } from 'react';

import { Entrance } from '@/components/ui/Entrance';
import { IconButton } from '@/components/ui/IconButton';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { Screen } from '@/components/ui/Screen';
import { useI18n } from '@/contexts/I18nContext';
import { useAiConsent } from '@/hooks/useAiConsent';
import { useIsOnline } from '@/hooks/useIsOnline';

import { ConversationEntry } from './ConversationEntry';
import { QuotaCard } from './QuotaCard';
import { RecentThreads } from './RecentThreads';
import { ToolEntries } from './ToolEntries';

export function AiHubScreen(): ReactElement {
  const { t } = useI18n();
  const isOnline = useIsOnline();
  const { reviewConsent } = useAiConsent();

  return (
    <Screen
      testID="ai-hub-screen"
      title={t('shell.tabs.ai')}
      actions={
        <IconButton
          icon="shield-checkmark-outline"
          variant="tinted"
          accessibilityLabel={t('ai.consent.manage')}
          onPress={reviewConsent}
        />
      }
    >
      {!isOnline && <OfflineBanner message={t('ai.offline.message')} />}
      <Entrance>
        <ConversationEntry />
      </Entrance>
      <Entrance index={1}>
        <ToolEntries />
      </Entrance>
      <QuotaCard />
      <RecentThreads />
    </Screen>
  );
}
