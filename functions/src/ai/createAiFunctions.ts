import {
  aiRequestContract,
  deleteAiRecordContract,
  generateCardsContract,
  translateContract,
} from '@/domain/ai/contracts';
import { type Callable, defineCallable } from '@/functions/src/common/defineCallable';

import { answerChatMessage } from './answerChatMessage';
import { deleteAiRecord } from './deleteAiRecord';
import { generateCards } from './generateCards';
import type { AiDependencies } from './models';
import { translateInput } from './translateInput';

type AiFunctionName = 'aiRequest' | 'translate' | 'generateCards' | 'deleteAiRecord';

export function createAiFunctions(dependencies: AiDependencies): Record<AiFunctionName, Callable> {
  return {
    aiRequest: defineCallable(dependencies, aiRequestContract, (request, { userId }) =>
      answerChatMessage(dependencies, request, userId),
    ),
    translate: defineCallable(dependencies, translateContract, (request, { userId }) =>
      translateInput(dependencies, request, userId),
    ),
    generateCards: defineCallable(dependencies, generateCardsContract, (request, { userId }) =>
      generateCards(dependencies, request, userId),
    ),
    deleteAiRecord: defineCallable(dependencies, deleteAiRecordContract, async (request, { userId }) => {
      await deleteAiRecord(dependencies.firestore, request, userId);
      return {};
    }),
  };
}
