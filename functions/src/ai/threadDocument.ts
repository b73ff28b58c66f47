import { z } from 'zod';

import { chatMessageSchema, chatThreadSchema } from '@/domain/ai/chat';

const historyEntrySchema = chatMessageSchema.pick({ role: true, text: true });

export const threadDocumentSchema = chatThreadSchema.extend({
  /** A copy of the messages that the model receives, so that a turn reads no message document. */
  history: z.array(historyEntrySchema),
});

export type HistoryEntry = Readonly<z.infer<typeof historyEntrySchema>>;
export type ThreadDocument = Readonly<z.infer<typeof threadDocumentSchema>>;
