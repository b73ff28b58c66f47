import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DeleteRecordButton } from '@/app/ai/DeleteRecordButton';
import type { AiInput } from '@/app/ai/input/useAiInput';
import { Screen } from '@/components/ui/Screen';
import { SPACING } from '@/constants/layout';
import { useI18n } from '@/contexts/I18nContext';
import type { ChatState, ThreadSettings } from '@/stores/ai/chatStore';

import { ChatFooter } from './ChatFooter';
import { MessageList } from './MessageList';

type ChatLayoutProps = {
  title: string;
  chat: ChatState;
  settings: ThreadSettings;
  input: AiInput;
  header: ReactNode;
  /** Shown until the first message. */
  children: ReactNode;
};

export function ChatLayout({
  title,
  chat,
  settings,
  input,
  header,
  children,
}: ChatLayoutProps): ReactElement {
  const navigation = useNavigation();
  const { t, getLanguageName } = useI18n();
  const { thread, pendingInput, messageListStore } = chat;
  const { mode, lang, nativeLang, level } = settings;
  const isEmpty = thread === null && pendingInput === null;

  function closeDeletedThread(): void {
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <Screen
      testID={`${mode}-screen`}
      title={title}
      subtitle={`${getLanguageName(lang)} · ${level}`}
      actions={
        thread && (
          <DeleteRecordButton
            collectionName="chatThreads"
            recordId={thread.id}
            accessibilityLabel={t('ai.chat.delete')}
            onDeleted={closeDeletedThread}
          />
        )
      }
      header={header && <View style={styles.header}>{header}</View>}
      footer={<ChatFooter input={input} settings={settings} />}
      isScrollable={isEmpty}
      isPadded={isEmpty}
    >
      {isEmpty ? (
        children
      ) : (
        <MessageList
          listStore={messageListStore}
          pendingInput={pendingInput}
          mode={mode}
          lang={lang}
          nativeLang={nativeLang}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.sm, paddingTop: SPACING.sm },
});
