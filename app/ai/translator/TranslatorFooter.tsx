import { useState, type ReactElement } from 'react';

import { Composer } from '@/app/ai/input/Composer';
import { InputNotices } from '@/app/ai/input/InputNotices';
import type { AiInput } from '@/app/ai/input/useAiInput';
import { useI18n } from '@/contexts/I18nContext';

import { HoldToRecord } from './HoldToRecord';

export function TranslatorFooter({ input, srcLang }: { input: AiInput; srcLang: string }): ReactElement {
  const { t } = useI18n();
  const [isTyping, setIsTyping] = useState(false);
  const { isPermissionDenied } = input.recording;

  return (
    <>
      <InputNotices input={input} isMicrophoneNoticeVisible={isPermissionDenied} />
      {isTyping || isPermissionDenied ? (
        <Composer
          input={input}
          lang={srcLang}
          label={t('ai.translator.inputLabel')}
          placeholder={t('ai.translator.inputLabel')}
          sendLabel={t('ai.translator.translate')}
          autoFocus={isTyping}
          onMicrophonePress={isPermissionDenied ? undefined : (): void => setIsTyping(false)}
        />
      ) : (
        <HoldToRecord input={input} onTypePress={() => setIsTyping(true)} />
      )}
    </>
  );
}
