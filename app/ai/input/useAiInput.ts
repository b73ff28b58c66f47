import { useNavigation } from '@react-navigation/native';
import { type Dispatch, type SetStateAction, useState } from 'react';

import { type AiRequest, useAiRequest } from '@/app/ai/useAiRequest';
import { useDiscardGuard } from '@/app/ai/useDiscardGuard';
import type { RecordedAudio, TextOrAudio } from '@/domain/ai/contracts';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { AiOutcome, AiRequestFailure } from '@/stores/ai/aiRequestStore';

import { type Recording, useRecording } from './useRecording';

export interface AiInput {
  readonly request: AiRequest;
  readonly recording: Recording;
  /** False while offline or waiting for an answer. */
  readonly canSend: boolean;
  readonly draft: string;
  readonly setDraft: Dispatch<SetStateAction<string>>;
  /** Text that gets no answer returns to the draft. */
  sendText(text: string): Promise<void>;
  recordAndSend(): Promise<void>;
  /** Present while the latest recording has got no answer. */
  readonly resendRecording?: () => Promise<void>;
}

/** The typed and spoken input of a screen. `onAnswered` runs only while the screen has focus. */
export function useAiInput<Answer extends { readonly status: 'ok' }>(
  sendInput: (input: TextOrAudio) => Promise<AiOutcome<Answer>>,
  onAnswered: (answer: Answer, isSpoken: boolean) => void,
): AiInput {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const request = useAiRequest();
  const recording = useRecording();
  const [draft, setDraft] = useState('');
  const [unansweredAudio, setUnansweredAudio] = useState<RecordedAudio | null>(null);
  useDiscardGuard(draft.trim() !== '');

  function restoreInput(input: TextOrAudio, failure: AiRequestFailure): void {
    const isSilent = failure.status === 'refused' && failure.reason === 'no_speech';
    if ('text' in input) setDraft((laterText) => `${input.text} ${laterText}`.trimEnd());
    else if (!isSilent) setUnansweredAudio(input);
  }

  async function submitInput(input: TextOrAudio): Promise<void> {
    const answer = await request.runRequest<Answer>(async () => {
      setUnansweredAudio(null);
      if ('text' in input) setDraft((text) => (text.trim() === input.text ? '' : text));
      const outcome = await sendInput(input);
      if (outcome.status !== 'ok') restoreInput(input, outcome);
      return outcome;
    });
    if (answer && navigation.isFocused()) onAnswered(answer, !('text' in input));
  }

  async function recordAndSend(): Promise<void> {
    setUnansweredAudio(null);
    const audio = await recording.recordAudio(request.confirmAvailability);
    if (audio) await submitInput(audio);
  }

  return {
    request,
    recording,
    canSend: isOnline && !request.isPending,
    draft,
    setDraft,
    sendText: (text) => submitInput({ text: text.trim() }),
    recordAndSend,
    resendRecording: unansweredAudio ? (): Promise<void> => submitInput(unansweredAudio) : undefined,
  };
}
