import type { z } from 'zod';

export const FUNCTIONS_REGION = 'us-central1';

/** Declares one Cloud Function once, for the app that calls it and the server that implements it. */
export interface CallableContract {
  readonly name: string;
  readonly requestSchema: z.ZodType;
  readonly responseSchema: z.ZodType;
  /** How long the app waits for the response. A client timeout does not stop the function. */
  readonly timeoutMs?: number;
}

export type RequestInput<Contract extends CallableContract> = z.input<Contract['requestSchema']>;
export type RequestOf<Contract extends CallableContract> = z.output<Contract['requestSchema']>;
export type ResponseOf<Contract extends CallableContract> = z.output<Contract['responseSchema']>;

/** Callables encode an undefined property as null, which an optional schema field rejects. */
export function omitUndefinedProperties(payload: unknown): unknown {
  return JSON.parse(JSON.stringify(payload));
}
