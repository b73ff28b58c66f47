import { collection, getDocs, limit, orderBy, query, startAfter } from 'firebase/firestore/lite';
import type { z } from 'zod';

import { chatMessageSchema, chatThreadSchema } from '@/domain/ai/chat';
import { storedAiUsageSchema } from '@/domain/ai/quota';
import { translationSchema } from '@/domain/ai/translation';
import type { AiHistory, HistoryPage } from '@/services/aiHistory';

import type { FirebaseClient } from './firebaseClient';
import { runBackendRequest } from './runBackendRequest';

interface PageOptions<Item> {
  readonly schema: z.ZodType<Item>;
  readonly sortField: string;
  readonly pageSize: number;
}

const USAGE_PAGE = { schema: storedAiUsageSchema, sortField: 'date', pageSize: 1 };
const THREAD_PAGE = { schema: chatThreadSchema, sortField: 'updatedAt', pageSize: 10 };
const MESSAGE_PAGE = { schema: chatMessageSchema, sortField: 'createdAt', pageSize: 30 };
const TRANSLATION_PAGE = { schema: translationSchema, sortField: 'createdAt', pageSize: 20 };

export function createFirebaseAiHistory(client: FirebaseClient): AiHistory {
  async function readPage<Item>(
    path: string,
    { schema, sortField, pageSize }: PageOptions<Item>,
    cursor: number | null,
  ): Promise<HistoryPage<Item>> {
    const firstPageQuery = query(
      collection(client.firestore, path),
      orderBy(sortField, 'desc'),
      limit(pageSize),
    );
    const pageQuery = cursor === null ? firstPageQuery : query(firstPageQuery, startAfter(cursor));
    const { docs } = await runBackendRequest(client, getDocs(pageQuery));
    return {
      items: docs.map((snapshot) => schema.parse(snapshot.data())),
      nextCursor: docs[pageSize - 1]?.get(sortField) ?? null,
    };
  }

  return {
    getLatestUsage: async (userId) =>
      (await readPage(`users/${userId}/aiUsage`, USAGE_PAGE, null)).items[0] ?? null,
    listThreads: (userId, cursor) => readPage(`users/${userId}/chatThreads`, THREAD_PAGE, cursor),
    listMessages: (userId, threadId, cursor) =>
      readPage(`users/${userId}/chatThreads/${threadId}/messages`, MESSAGE_PAGE, cursor),
    listTranslations: (userId, cursor) => readPage(`users/${userId}/translations`, TRANSLATION_PAGE, cursor),
  };
}
