import type { UiLanguage } from '@/domain/languages';

import en from './en.json';

export type CodeMessages = typeof en;

export const DEFAULT_CODE_MESSAGES = en;

export const CODE_MESSAGES: Partial<Record<UiLanguage, CodeMessages>> = { en };
