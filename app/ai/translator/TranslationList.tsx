import type { FlashListRef } from '@shopify/flash-list';
import { memo, useEffect, useRef, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { HistoryStatus } from '@/app/ai/HistoryStatus';
import { useOnlineRefresh } from '@/app/ai/useOnlineRefresh';
import { type SaveCardRequest, SaveCardSheet } from '@/components/cards/SaveCardSheet';
import { ReportSheet } from '@/components/ReportSheet';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { LoadingState } from '@/components/ui/LoadingState';
import { ScreenList } from '@/components/ui/ScreenList';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SPACING } from '@/constants/layout';
import { useI18n } from '@/contexts/I18nContext';
import { useUserStores } from '@/contexts/StoresContext';
import type { Translation } from '@/domain/ai/translation';
import type { ReportTarget } from '@/domain/catalog/reports';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { TranslationResult } from '@/stores/ai/translatorStore';

import { TranslationCard } from './TranslationCard';

type TranslationListProps = {
  /** The last translation made since the screen opened. */
  latestResult: TranslationResult | null;
  isTranslating: boolean;
};

export const TranslationList = memo(function TranslationList({
  latestResult,
  isTranslating,
}: TranslationListProps): ReactElement {
  const { t } = useI18n();
  const isOnline = useIsOnline();
  const list = useStore(useUserStores().aiStores.translationListStore);
  const [saveRequest, setSaveRequest] = useState<SaveCardRequest | null>(null);
  const [reportTarget, setReportTarget] = useState<ReportTarget | null>(null);
  const listRef = useRef<FlashListRef<Translation>>(null);
  const latestId = latestResult?.translation.id;
  const firstHistoryId = list.items.find(({ id }) => id !== latestId)?.id;
  useOnlineRefresh(list.reloadItems);

  useEffect(() => {
    if (isTranslating) listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [isTranslating]);

  function renderTranslation({ item: translation }: { item: Translation }): ReactElement {
    const isLatest = translation.id === latestId;
    return (
      <View style={styles.row}>
        {translation.id === firstHistoryId && <SectionHeader title={t('ai.translator.history')} />}
        <TranslationCard
          key={translation.id}
          translation={translation}
          isLatest={isLatest}
          audioUri={isLatest ? latestResult?.audioUri : null}
          onSave={setSaveRequest}
          onReport={setReportTarget}
        />
      </View>
    );
  }

  if (list.items.length === 0 && !isTranslating && (list.isLoaded || !isOnline)) {
    return (
      <ScrollView contentContainerStyle={styles.emptyContent}>
        <EmptyState
          icon="language-outline"
          tone="info"
          title={t('ai.translator.emptyTitle')}
          message={t('ai.translator.emptyMessage')}
        />
      </ScrollView>
    );
  }
  return (
    <>
      <ScreenList
        ref={listRef}
        data={list.items}
        keyExtractor={({ id }) => id}
        renderItem={renderTranslation}
        ListHeaderComponent={
          isTranslating ? (
            <Card isPadded={false} style={styles.row}>
              <LoadingState message={t('ai.translator.translating')} />
            </Card>
          ) : null
        }
        ListFooterComponent={<HistoryStatus list={list} />}
      />
      <SaveCardSheet request={saveRequest} onClose={() => setSaveRequest(null)} />
      <ReportSheet target={reportTarget} onClose={() => setReportTarget(null)} />
    </>
  );
});

const styles = StyleSheet.create({
  row: { gap: SPACING.md, marginBottom: SPACING.md },
  emptyContent: { flexGrow: 1 },
});
