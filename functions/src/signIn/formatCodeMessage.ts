import { selectUiLanguage } from '@/domain/languages';

import { CODE_MESSAGES, type CodeMessages, DEFAULT_CODE_MESSAGES } from './messages';

export function formatCodeMessage(key: keyof CodeMessages, lang: string, code: string): string {
  const messages = CODE_MESSAGES[selectUiLanguage([lang])] ?? DEFAULT_CODE_MESSAGES;
  return messages[key].replaceAll('%{code}', code);
}
