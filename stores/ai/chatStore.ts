import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ChatMessage, ChatThread } from '@/domain/ai/chat';
import { aiRequestContract, type AiSuccess, type TextOrAudio } from '@/domain/ai/contracts';
import type { RequestInput, ResponseOf } from '@/domain/callable';
import type { Services } from '@/services/services';

import type { AiOutcome } from './aiRequestStore';
import type { AiStores } from './createAiStores';
import { createHistoryListStore, type HistoryListStore } from './historyListStore';

export type ChatInput = TextOrAudio | { readonly isOpening: true };
export type ChatReply = Extract<ResponseOf<typeof aiRequestContract>, AiSuccess>;

/** What a new thread is created with. */
export type ThreadSettings = Pick<ChatThread, 'mode' | 'lang' | 'nativeLang' | 'level'> &
  Pick<RequestInput<typeof aiRequestContract>, 'scenario' | 'card' | 'practiceWords'>;

export interface ChatState {
  /** Null until the first reply. */
  readonly thread: ChatThread | null;
  readonly messageListStore: HistoryListStore<ChatMessage>;
  /** The input that is waiting for its reply. */
  readonly pendingInput: ChatInput | null;
  sendMessage(input: ChatInput, settings: ThreadSettings): Promise<AiOutcome<ChatReply>>;
}

export type ChatStore = StoreApi<ChatState>;

/** One screen's thread: a new one, or the entry `threadId` of `threadListStore`. */
export function createChatStore(
  { aiHistory, backend }: Pick<Services, 'aiHistory' | 'backend'>,
  { requestStore, threadListStore }: AiStores,
  threadId?: string,
): ChatStore {
  function createMessageListStore(isNewThread: boolean): HistoryListStore<ChatMessage> {
    const listStore = createHistoryListStore<ChatMessage>(async (cursor) => {
      const { thread } = store.getState();
      return thread
        ? aiHistory.listMessages(thread.userId, thread.id, cursor)
        : { items: [], nextCursor: null };
    });
    listStore.setState({ isLoaded: isNewThread });
    return listStore;
  }

  const initialThread = threadListStore.getState().items.find(({ id }) => id === threadId) ?? null;

  const store: ChatStore = createStore<ChatState>((set, get) => ({
    thread: initialThread,
    messageListStore: createMessageListStore(initialThread === null),
    pendingInput: null,

    async sendMessage(input, settings) {
      const { thread, messageListStore } = get();
      set({ pendingInput: input });
      const outcome = await requestStore
        .getState()
        .sendRequest({ ...settings, ...input, threadId: thread?.id }, (request) =>
          backend.callFunction(aiRequestContract, request),
        );

      if (outcome.status === 'ok') {
        for (const message of outcome.messages) messageListStore.getState().putItem(message);
        threadListStore.getState().putItem(outcome.thread);
        set({ thread: outcome.thread });
      } else if (thread && outcome.status === 'refused' && outcome.reason === 'thread_not_found') {
        threadListStore.getState().removeItem(thread.id);
        set({ thread: null, messageListStore: createMessageListStore(true) });
      }
      set({ pendingInput: null });
      return outcome;
    },
  }));
  return store;
}
