import { type ChatMessage, chatThreadSchema, getMessageLanguage } from '@/domain/ai/chat';
import { aiRequestContract } from '@/domain/ai/contracts';
import { HISTORY_WINDOW_SIZE } from '@/domain/ai/limits';
import { DEFAULT_SCENARIO_ID } from '@/domain/ai/scenarios';
import type { RequestOf, ResponseOf } from '@/domain/callable';
import { DEFAULT_PROFILE_FIELDS } from '@/domain/user';

import { type AiOperation, startOperation } from './aiOperation';
import { generateTurn, type Turn } from './generateTurn';
import type { AiDependencies } from './models';
import { readUserText } from './modelSteps';
import { runMeteredOperation } from './runMeteredOperation';
import { type ThreadDocument, threadDocumentSchema } from './threadDocument';

const PREVIEW_LENGTH = 120;

type ChatRequest = RequestOf<typeof aiRequestContract>;

async function readNativeLanguage({ firestore }: AiDependencies, userId: string): Promise<string> {
  const profile = await firestore.doc(`users/${userId}`).get();
  return profile.get('nativeLang') ?? DEFAULT_PROFILE_FIELDS.nativeLang;
}

async function createThread(
  dependencies: AiDependencies,
  { recordId, userId }: AiOperation,
  { mode, lang, nativeLang, level, scenario, card, practiceWords }: ChatRequest,
): Promise<ThreadDocument> {
  return {
    id: recordId,
    userId,
    mode,
    lang,
    nativeLang: nativeLang ?? (await readNativeLanguage(dependencies, userId)),
    level,
    scenario: mode === 'conversation' ? (scenario ?? DEFAULT_SCENARIO_ID) : null,
    card: card ?? null,
    practiceWords: [...new Set(practiceWords)],
    usedWords: [],
    firstMessagePreview: '',
    history: [],
    createdAt: dependencies.getTime(),
    updatedAt: 0,
  };
}

function createMessages(thread: ThreadDocument, turn: Turn, operationId: string, now: number): ChatMessage[] {
  const { userText, correction, replyText, sentences } = turn;
  const contents = [
    ...(userText === null ? [] : [{ role: 'user' as const, text: userText, correction }]),
    { role: 'ai' as const, text: replyText, sentences },
  ];
  // `createdAt` is the sort key, so it increases strictly within a thread.
  const startTime = Math.max(now, thread.updatedAt + 1);
  return contents.map((content, index) => ({
    ...content,
    id: `${operationId}-${content.role}`,
    threadId: thread.id,
    createdAt: startTime + index,
  }));
}

function appendTurn(thread: ThreadDocument, turn: Turn, messages: readonly ChatMessage[]): ThreadDocument {
  const reply = messages[messages.length - 1];
  return {
    ...thread,
    usedWords: [...thread.usedWords, ...turn.usedWords],
    firstMessagePreview:
      thread.firstMessagePreview || [...messages[0].text].slice(0, PREVIEW_LENGTH).join(''),
    history: [...thread.history, ...messages.map(({ role, text }) => ({ role, text }))].slice(
      -HISTORY_WINDOW_SIZE,
    ),
    updatedAt: reply.createdAt,
  };
}

export async function answerChatMessage(
  dependencies: AiDependencies,
  request: ChatRequest,
  userId: string,
): Promise<ResponseOf<typeof aiRequestContract>> {
  const operation = startOperation(aiRequestContract.name, userId, request);
  const { signal } = operation;
  const threadReference = dependencies.firestore.doc(`users/${userId}/chatThreads/${operation.recordId}`);
  const thread =
    request.threadId === undefined
      ? await createThread(dependencies, operation, request)
      : threadDocumentSchema.optional().parse((await threadReference.get()).data());
  if (!thread) return { status: 'refused', reason: 'thread_not_found' };

  return runMeteredOperation(dependencies, operation, async (batch) => {
    const userText = request.isOpening
      ? null
      : await readUserText(dependencies.transcriber, request, getMessageLanguage(thread), signal);
    const turn = await generateTurn(dependencies, thread, userText, signal);
    const messages = createMessages(thread, turn, operation.id, dependencies.getTime());
    const updatedThread = appendTurn(thread, turn, messages);

    // An update fails if the thread was deleted during the turn, where a set would restore it.
    if (request.threadId === undefined) batch.set(threadReference, updatedThread);
    else batch.update(threadReference, updatedThread);
    for (const message of messages)
      batch.set(threadReference.collection('messages').doc(message.id), message);
    return {
      text: turn.replyText,
      threadId: thread.id,
      thread: chatThreadSchema.parse(updatedThread),
      messages,
    };
  });
}
