import { AI_DEADLINE_MS } from '@/domain/ai/limits';
import type { ChatModel } from '@/functions/src/ai/models';
import { requestReply } from '@/functions/src/ai/modelSteps';

import type { CheckCase } from './checkCases';
import type { CheckResult } from './textChecks';

/** A reply that is late, refused or malformed fails the schema check, and the other checks are skipped. */
export async function runCheckCase(chatModel: ChatModel, checkCase: CheckCase): Promise<CheckResult[]> {
  try {
    const results = await checkCase.runChecks((prompt) =>
      requestReply(chatModel, prompt, AbortSignal.timeout(AI_DEADLINE_MS)),
    );
    return [{ name: 'schema', isPassed: true, detail: 'valid within the deadline' }, ...results];
  } catch (error) {
    return [{ name: 'schema', isPassed: false, detail: String(error) }];
  }
}
