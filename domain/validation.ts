import { z } from 'zod';

// The messages of the schemas that forms use are codes, which screens translate.

export const languageTagSchema = z
  .string('required')
  .regex(/^[a-z]{2,3}(-[A-Za-z0-9]{2,8}){0,3}$/, 'required');

export function createRequiredTextSchema(maxLength: number): z.ZodString {
  return createOptionalTextSchema(maxLength).min(1, 'required');
}

/** Absent text is the empty string. */
export function createOptionalTextSchema(maxLength: number): z.ZodString {
  return z.string('required').trim().max(maxLength, 'too_long');
}
