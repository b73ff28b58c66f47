import type { ReactElement } from 'react';

import { RequestNotice } from '@/app/ai/RequestNotice';
import { Banner } from '@/components/ui/Banner';
import { useI18n } from '@/contexts/I18nContext';
import { useServices } from '@/contexts/ServicesContext';

import type { AiInput } from './useAiInput';

type InputNoticesProps = { input: AiInput; isMicrophoneNoticeVisible: boolean };

export function InputNotices({ input, isMicrophoneNoticeVisible }: InputNoticesProps): ReactElement {
  const { t } = useI18n();
  const { recorder } = useServices();

  return (
    <>
      <RequestNotice refusalReason={input.request.refusalReason} onRetry={input.resendRecording} />
      {isMicrophoneNoticeVisible && (
        <Banner
          icon="mic-off-outline"
          message={t('ai.recording.denied')}
          action={{ label: t('common.openSettings'), onPress: () => recorder.openPermissionSettings() }}
        />
      )}
    </>
  );
}
