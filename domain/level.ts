import { z } from 'zod';

export const CEFR_LEVELS = ['A1', 'A2', 'B1', 'B2', 'C1', 'C2'] as const;

export type Level = (typeof CEFR_LEVELS)[number];

export const levelSchema = z.enum(CEFR_LEVELS, 'required');
