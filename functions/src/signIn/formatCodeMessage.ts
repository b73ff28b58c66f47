import { selectUiLanguage } from '@/domain/languages';

import { CODE_MESSAGES, type CodeMessages } from './messages';

export function formatCodeMessage(key: keyof CodeMessages, lang: string, code: string): string {
  const messages = CODE_MESSAGES[selectUiLanguage([lang])];
  return messages[key].replaceAll('%{code}', code);
}
