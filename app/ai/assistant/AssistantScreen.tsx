import { useCallback, useState, type ReactElement } from 'react';

import { ChatLayout } from '@/app/ai/chat/ChatLayout';
import { useChat, useChatInput } from '@/app/ai/chat/useChat';
import type { ScreenProps } from '@/app/navigation/routes';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { useI18n } from '@/contexts/I18nContext';
import type { UserDatabase } from '@/data/userDatabase';
import { cardTextSchema } from '@/domain/card';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useProfile } from '@/hooks/useProfile';
import { useUserCourse } from '@/hooks/useUserCourse';
import type { ThreadSettings } from '@/stores/ai/chatStore';

import { ContextCard } from './ContextCard';

const CARD_SUGGESTIONS = ['examples', 'grammar', 'mnemonic'] as const;
const GENERAL_SUGGESTIONS = ['politeness', 'past', 'mistakes'] as const;

export function AssistantScreen({ route }: ScreenProps<'Assistant'>): ReactElement {
  const { t } = useI18n();
  const profile = useProfile();
  const course = useUserCourse(route.params?.card?.courseId);
  const chat = useChat(route.params?.threadId);
  const { thread } = chat;
  const [cardReference, setCardReference] = useState(route.params?.card);
  const queryCardText = useCallback(
    async (database: UserDatabase) => {
      const entry = cardReference && (await database.getCard(cardReference));
      return entry ? cardTextSchema.parse(entry.card) : undefined;
    },
    [cardReference],
  );
  const studiedCard = useDatabaseQuery(queryCardText).data;
  const card = thread ? (thread.card ?? undefined) : studiedCard;

  const { nativeLang, level } = thread ?? profile;
  const lang = thread?.lang ?? course?.langTo ?? profile.targetLang;
  const settings: ThreadSettings = { mode: 'assistant', lang, nativeLang, level, card };
  const input = useChatInput(chat, settings);
  const suggestions = (cardReference ? CARD_SUGGESTIONS : GENERAL_SUGGESTIONS).map((name) =>
    t(`ai.assistant.suggestions.${name}`),
  );
  const canRemoveCard = !thread && !chat.pendingInput;

  return (
    <ChatLayout
      title={t('ai.assistant.title')}
      chat={chat}
      settings={settings}
      input={input}
      header={
        card && (
          <ContextCard
            card={card}
            lang={lang}
            nativeLang={nativeLang}
            canRemove={canRemoveCard}
            onRemove={() => setCardReference(undefined)}
          />
        )
      }
    >
      <EmptyState
        icon="school-outline"
        tone="warning"
        title={t('ai.assistant.introTitle')}
        message={t('ai.assistant.introMessage')}
      />
      <ListGroup>
        {suggestions.map((question) => (
          <ListRow
            key={question}
            testID="suggested-question"
            title={question}
            isDisabled={!input.canSend || input.recording.isRecording}
            onPress={() => input.sendText(question)}
          />
        ))}
      </ListGroup>
    </ChatLayout>
  );
}
