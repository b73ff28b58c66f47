import type { ReactElement } from 'react';

import { ChatLayout } from '@/app/ai/chat/ChatLayout';
import { useChat, useChatInput } from '@/app/ai/chat/useChat';
import { getScenarioIcon, getScenarioTitle } from '@/app/ai/scenarioLabels';
import { usePracticeWords } from '@/app/ai/usePracticeWords';
import type { ScreenProps } from '@/app/navigation/routes';
import { EmptyState } from '@/components/ui/EmptyState';
import { useI18n } from '@/contexts/I18nContext';
import { useProfile } from '@/hooks/useProfile';
import type { ChatReply, ThreadSettings } from '@/stores/ai/chatStore';

import { PracticeWordChips } from './PracticeWordChips';

export function ConversationScreen({ route }: ScreenProps<'Conversation'>): ReactElement {
  const { lang, level, scenario, threadId } = route.params;
  const { t } = useI18n();
  const profile = useProfile();
  const chat = useChat(threadId);
  const { thread } = chat;
  const currentWords = usePracticeWords(thread ? null : lang);
  const practiceWords = thread?.practiceWords ?? currentWords;
  const { nativeLang } = thread ?? profile;
  const settings: ThreadSettings = { mode: 'conversation', lang, nativeLang, level, scenario, practiceWords };
  const input = useChatInput(chat, settings);

  function requestOpening(): void {
    void input.request.runRequest<ChatReply>(() => chat.sendMessage({ isOpening: true }, settings));
  }

  function insertWord(word: string): void {
    input.setDraft((draft) => `${draft.trimEnd()} ${word} `.trimStart());
  }

  return (
    <ChatLayout
      title={getScenarioTitle(scenario, t)}
      chat={chat}
      settings={settings}
      input={input}
      header={
        practiceWords.length > 0 && (
          <PracticeWordChips
            words={practiceWords}
            usedWords={thread?.usedWords ?? []}
            lang={lang}
            onPress={insertWord}
          />
        )
      }
    >
      <EmptyState
        icon={getScenarioIcon(scenario)}
        title={t('ai.conversation.introTitle')}
        message={t('ai.conversation.introMessage')}
        secondaryAction={{
          label: t('ai.conversation.letAiStart'),
          icon: 'sparkles-outline',
          isDisabled: !input.canSend || input.recording.isRecording,
          onPress: requestOpening,
        }}
      />
    </ChatLayout>
  );
}
