import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { LoadingState } from '@/components/ui/LoadingState';
import { useI18n } from '@/contexts/I18nContext';
import { useIsOnline } from '@/hooks/useIsOnline';

type MessageListFallbackProps = { hasLoadFailed: boolean; onRetry: () => void };

/** Replaces the messages of a resumed thread until their first page has loaded. */
export function MessageListFallback({ hasLoadFailed, onRetry }: MessageListFallbackProps): ReactElement {
  const { t } = useI18n();
  const isOnline = useIsOnline();
  if (isOnline && !hasLoadFailed) return <LoadingState />;

  return (
    <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
      {isOnline ? (
        <ErrorState message={t('ai.history.failed')} onRetry={onRetry} />
      ) : (
        <EmptyState
          icon="chatbubbles-outline"
          tone="neutral"
          title={t('ai.history.failed')}
          message={t('common.offline.message')}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
