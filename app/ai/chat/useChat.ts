import { useState } from 'react';
import { useStore } from 'zustand';

import { type AiInput, useAiInput } from '@/app/ai/input/useAiInput';
import { useSpokenAnswer } from '@/app/ai/input/useSpokenAnswer';
import { useServices } from '@/contexts/ServicesContext';
import { useUserStores } from '@/contexts/StoresContext';
import { getMessageLanguage } from '@/domain/ai/chat';
import { type ChatReply, type ChatState, createChatStore, type ThreadSettings } from '@/stores/ai/chatStore';

export function useChat(threadId: string | undefined): ChatState {
  const services = useServices();
  const { aiStores } = useUserStores();
  const [store] = useState(() => createChatStore(services, aiStores, threadId));
  return useStore(store);
}

export function useChatInput({ sendMessage }: ChatState, settings: ThreadSettings): AiInput {
  const speakAnswer = useSpokenAnswer();

  return useAiInput<ChatReply>(
    (input) => sendMessage(input, settings),
    ({ text }, isSpoken) => speakAnswer({ text, lang: getMessageLanguage(settings) }, isSpoken),
  );
}
