import { setTimeout } from 'node:timers/promises';

import { APIConnectionError, APIError, OpenAI } from 'openai';
import { z } from 'zod';

const DEFAULT_RETRY_DELAY_MS = 250;
/** A longer delay would leave too little of the deadline for the second attempt. */
const MAX_RETRY_DELAY_MS = 3000;

/** Required, because the client sends to its publisher's service when `baseURL` is empty. */
export const baseUrlSchema = z.url({ protocol: /^https?$/ });
export const requiredSettingSchema = z.string().trim().min(1);

export function createEndpointClient(baseUrl: string, apiKey: string): OpenAI {
  // The client's own retries wait without regard to the abort signal.
  return new OpenAI({ baseURL: baseUrl, apiKey, organization: null, project: null, maxRetries: 0 });
}

/** Returns null if a retry cannot help. */
function getRetryDelayMs(error: unknown): number | null {
  if (error instanceof APIConnectionError) return DEFAULT_RETRY_DELAY_MS;
  if (!(error instanceof APIError)) return null;
  const isTransient = error.status === 408 || error.status === 429 || error.status >= 500;
  const delayMs = Number(error.headers?.get('retry-after')) * 1000 || DEFAULT_RETRY_DELAY_MS;
  return isTransient && delayMs <= MAX_RETRY_DELAY_MS ? delayMs : null;
}

/** Repeats `sendRequest` once after a transient failure. */
export async function sendWithRetry<Result>(
  sendRequest: () => Promise<Result>,
  signal: AbortSignal,
): Promise<Result> {
  try {
    return await sendRequest();
  } catch (error) {
    const delayMs = getRetryDelayMs(error);
    if (delayMs === null) throw error;
    await setTimeout(delayMs, undefined, { signal });
    return sendRequest();
  }
}
