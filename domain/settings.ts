import type { z } from 'zod';

/** Validates deployment settings, and throws an error that names each missing or invalid one. */
export function parseSettings<Schema extends z.ZodType>(schema: Schema, values: unknown): z.output<Schema> {
  const result = schema.safeParse(values);
  if (result.success) return result.data;
  const problems = result.error.issues.map((issue) => `${issue.path.join('.')} (${issue.message})`);
  throw new Error(`Missing or invalid settings: ${problems.join(', ')}`);
}
