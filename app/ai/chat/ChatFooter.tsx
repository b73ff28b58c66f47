import { useState, type ReactElement } from 'react';

import { Composer } from '@/app/ai/input/Composer';
import { InputNotices } from '@/app/ai/input/InputNotices';
import type { AiInput } from '@/app/ai/input/useAiInput';
import { useI18n } from '@/contexts/I18nContext';
import { getMessageLanguage } from '@/domain/ai/chat';
import type { ThreadSettings } from '@/stores/ai/chatStore';

import { RecordingBar } from './RecordingBar';

export function ChatFooter({ input, settings }: { input: AiInput; settings: ThreadSettings }): ReactElement {
  const { t } = useI18n();
  const [isSpeechRequested, setIsSpeechRequested] = useState(false);
  const { recording } = input;

  function startRecording(): void {
    setIsSpeechRequested(true);
    void input.recordAndSend();
  }

  return (
    <>
      <InputNotices
        input={input}
        isMicrophoneNoticeVisible={isSpeechRequested && recording.isPermissionDenied}
      />
      {recording.isRecording ? (
        <RecordingBar store={recording.store} />
      ) : (
        <Composer
          input={input}
          lang={getMessageLanguage(settings)}
          label={t('ai.composer.label')}
          sendLabel={t('ai.composer.send')}
          placeholder={t(`ai.${settings.mode}.placeholder`)}
          // Autocorrection would replace words of the language being learned.
          autoCorrect={settings.mode === 'assistant'}
          onFocus={() => setIsSpeechRequested(false)}
          onMicrophonePress={startRecording}
        />
      )}
    </>
  );
}
