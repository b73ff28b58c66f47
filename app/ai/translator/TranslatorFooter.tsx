import { useState, type ReactElement } from 'react';

import { Composer } from '@/app/ai/input/Composer';
import { InputNotices } from '@/app/ai/input/InputNotices';
import type { AiInput } from '@/app/ai/input/useAiInput';
import { useI18n } from '@/contexts/I18nContext';
import { useIsLargeText } from '@/hooks/useIsLargeText';

import { HoldToRecord } from './HoldToRecord';

export function TranslatorFooter({ input, srcLang }: { input: AiInput; srcLang: string }): ReactElement {
  const { t } = useI18n();
  const isLargeText = useIsLargeText();
  const [isTyping, setIsTyping] = useState(false);
  const { isPermissionDenied } = input.recording;
  // With large text, the notice and the composer do not both fit above the keyboard.
  const isMicrophoneNoticeVisible = isPermissionDenied && !(isLargeText && isTyping);

  return (
    <>
      <InputNotices input={input} isMicrophoneNoticeVisible={isMicrophoneNoticeVisible} />
      {isTyping || isPermissionDenied ? (
        <Composer
          input={input}
          lang={srcLang}
          label={t('ai.translator.inputLabel')}
          placeholder={t('ai.translator.inputLabel')}
          sendLabel={t('ai.translator.translate')}
          autoFocus={isTyping}
          onFocus={() => setIsTyping(true)}
          onMicrophonePress={isPermissionDenied ? undefined : (): void => setIsTyping(false)}
        />
      ) : (
        <HoldToRecord input={input} onTypePress={() => setIsTyping(true)} />
      )}
    </>
  );
}
