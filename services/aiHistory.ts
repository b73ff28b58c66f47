import type { ChatMessage, ChatThread } from '@/domain/ai/chat';
import type { StoredAiUsage } from '@/domain/ai/quota';
import type { Translation } from '@/domain/ai/translation';

export interface HistoryPage<Item> {
  /** Newest first. */
  readonly items: readonly Item[];
  /** Null on the last page. */
  readonly nextCursor: number | null;
}

/** Reads what the AI functions stored. A null `cursor` is the first page. Rejects with a BackendError. */
export interface AiHistory {
  getLatestUsage(userId: string): Promise<StoredAiUsage | null>;
  listThreads(userId: string, cursor: number | null): Promise<HistoryPage<ChatThread>>;
  listMessages(userId: string, threadId: string, cursor: number | null): Promise<HistoryPage<ChatMessage>>;
  listTranslations(userId: string, cursor: number | null): Promise<HistoryPage<Translation>>;
}
