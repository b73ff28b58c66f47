import type { ChatThread } from '@/domain/ai/chat';
import { deleteAiRecordContract } from '@/domain/ai/contracts';
import type { Translation } from '@/domain/ai/translation';
import type { RequestOf } from '@/domain/callable';
import type { UserStoreDependencies } from '@/stores/userStoreDependencies';

import { type AiRequestStore, createAiRequestStore } from './aiRequestStore';
import { createCardGenerator, type GenerateCards } from './createCardGenerator';
import { createHistoryListStore, type HistoryListStore } from './historyListStore';
import { createTranslatorStore, type TranslatorStore } from './translatorStore';

export type AiRecordReference = RequestOf<typeof deleteAiRecordContract>;

export interface AiStores {
  readonly requestStore: AiRequestStore;
  readonly threadListStore: HistoryListStore<ChatThread>;
  readonly translationListStore: HistoryListStore<Translation>;
  readonly translatorStore: TranslatorStore;
  readonly generateCards: GenerateCards;
  /** Rejects with a BackendError. */
  deleteRecord(reference: AiRecordReference): Promise<void>;
}

/** Nothing here uses the network until an AI screen opens. */
export function createAiStores(dependencies: UserStoreDependencies): AiStores {
  const { userId, services } = dependencies;
  const requestStore = createAiRequestStore(dependencies);
  const threadListStore = createHistoryListStore((cursor) => services.aiHistory.listThreads(userId, cursor));
  const translationListStore = createHistoryListStore((cursor) =>
    services.aiHistory.listTranslations(userId, cursor),
  );

  return {
    requestStore,
    threadListStore,
    translationListStore,
    translatorStore: createTranslatorStore(dependencies, requestStore, translationListStore),
    generateCards: createCardGenerator(dependencies, requestStore),

    async deleteRecord(reference) {
      await services.backend.callFunction(deleteAiRecordContract, reference);
      const listStore = reference.collectionName === 'chatThreads' ? threadListStore : translationListStore;
      listStore.getState().removeItem(reference.recordId);
    },
  };
}
