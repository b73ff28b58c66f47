import { memo, useEffect, useRef, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { HistoryStatus } from '@/app/ai/HistoryStatus';
import { useOnlineRefresh } from '@/app/ai/useOnlineRefresh';
import { ReportSheet } from '@/components/ReportSheet';
import { SCREEN_MARGIN, SPACING } from '@/constants/layout';
import { type ChatMessage, getMessageLanguage, type ThreadLanguages } from '@/domain/ai/chat';
import type { ReportTarget } from '@/domain/catalog/reports';
import type { ChatInput } from '@/stores/ai/chatStore';
import type { HistoryListStore } from '@/stores/ai/historyListStore';

import { CorrectionNote } from './CorrectionNote';
import { MessageListFallback } from './MessageListFallback';
import { PendingTurn } from './PendingTurn';
import type { WordTarget } from './PhrasePickerSheet';
import { ReplyBubble } from './ReplyBubble';
import { UserBubble } from './UserBubble';
import { WordSheet } from './WordSheet';

type MessageListProps = ThreadLanguages & {
  listStore: HistoryListStore<ChatMessage>;
  pendingInput: ChatInput | null;
};

// Memoized, because the screen renders on every keystroke.
export const MessageList = memo(function MessageList({
  listStore,
  pendingInput,
  ...languages
}: MessageListProps): ReactElement {
  const list = useStore(listStore);
  const [wordTarget, setWordTarget] = useState<WordTarget | null>(null);
  const [reportTarget, setReportTarget] = useState<ReportTarget | null>(null);
  const lang = getMessageLanguage(languages);
  const { nativeLang } = languages;
  const listRef = useRef<FlatList<ChatMessage>>(null);
  useOnlineRefresh(list.loadFirstPage);

  useEffect(() => {
    if (pendingInput) listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [pendingInput]);

  function renderMessage({ item: message }: { item: ChatMessage }): ReactElement {
    if (message.role === 'ai') {
      return (
        <ReplyBubble
          message={message}
          lang={lang}
          nativeLang={nativeLang}
          onSelectWord={setWordTarget}
          onReport={setReportTarget}
        />
      );
    }
    return (
      // One view, because an inverted list also reverses the children of a row.
      <View>
        <UserBubble text={message.text} lang={lang} />
        {message.correction && (
          <CorrectionNote correction={message.correction} lang={lang} nativeLang={nativeLang} />
        )}
      </View>
    );
  }

  if (!list.isLoaded && list.items.length === 0 && !pendingInput) {
    return <MessageListFallback hasLoadFailed={list.status === 'failed'} onRetry={list.loadFirstPage} />;
  }
  return (
    <>
      {/* Inverted, so that the newest message stays in view when the keyboard opens or a page loads. */}
      <FlatList
        ref={listRef}
        inverted
        // Android's default of true keeps the text of a message from being selected.
        removeClippedSubviews={false}
        data={list.items}
        keyExtractor={({ id }) => id}
        renderItem={renderMessage}
        ListHeaderComponent={pendingInput && <PendingTurn input={pendingInput} lang={lang} />}
        ListFooterComponent={<HistoryStatus list={list} />}
        onEndReached={list.status === 'idle' ? list.loadMoreItems : undefined}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
      <WordSheet
        target={wordTarget}
        lang={lang}
        nativeLang={nativeLang}
        onClose={() => setWordTarget(null)}
      />
      <ReportSheet target={reportTarget} onClose={() => setReportTarget(null)} />
    </>
  );
});

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    gap: SPACING.md,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: SPACING.sm,
  },
});
