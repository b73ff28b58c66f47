// Sends the production prompts to the chat endpoint that the AI_CHAT_* variables configure.
import { runScript } from '@/dev/launcher/runScript';
import { createHttpChatModel } from '@/functions/src/ai/http/createHttpChatModel';

import { CHECK_CASES } from './aiCheck/checkCases';
import { runCheckCase } from './aiCheck/runCheckCase';

runScript(async () => {
  const chatModel = createHttpChatModel(process.env);
  let passedCount = 0;

  for (const checkCase of CHECK_CASES) {
    const startTime = performance.now();
    const results = await runCheckCase(chatModel, checkCase);
    console.log(`${checkCase.name} (${Math.round(performance.now() - startTime)} ms)`);
    for (const { name, isPassed, detail } of results)
      console.log(`  ${isPassed ? 'pass' : 'FAIL'}  ${name}: ${detail}`);
    if (results.every(({ isPassed }) => isPassed)) passedCount++;
  }

  console.log(`${passedCount} of ${CHECK_CASES.length} prompts passed`);
  if (passedCount < CHECK_CASES.length) process.exitCode = 1;
});
