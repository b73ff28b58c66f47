import { z } from 'zod';

export const MIN_PASSWORD_LENGTH = 8;

export const emailSchema = z.string().trim().pipe(z.email('invalid_email'));

export const CREDENTIALS_SCHEMAS = {
  register: z.object({ email: emailSchema, password: z.string().min(MIN_PASSWORD_LENGTH, 'too_short') }),
  signIn: z.object({ email: emailSchema, password: z.string().min(1, 'required') }),
  resetPassword: z.object({ email: emailSchema, password: z.string() }),
};

export type CredentialsMode = keyof typeof CREDENTIALS_SCHEMAS;
export type Credentials = z.infer<typeof CREDENTIALS_SCHEMAS.signIn>;
