import type { AudioPlayer, PlaybackOptions } from '@/services/audioPlayer';
import type { SpeechOptions, TextToSpeech } from '@/services/textToSpeech';

export interface FakePlayback {
  readonly uri?: string;
  readonly text?: string;
  readonly voiceLanguage?: string;
  readonly rate: number;
  status: 'playing' | 'finished' | 'stopped' | 'failed';
}

/** Records each sound, which then plays until it is stopped or `finishPlayback` is called. */
class FakeAudioOutput {
  /** Oldest first. */
  readonly playbacks: FakePlayback[] = [];
  /** While true, every new sound fails. */
  isFailing = false;
  private finishLatestPlayback: (() => void) | null = null;

  finishPlayback(): void {
    this.finishLatestPlayback?.();
  }

  protected async startPlayback(request: Omit<FakePlayback, 'status'>, signal: AbortSignal): Promise<void> {
    const playback: FakePlayback = { ...request, status: this.isFailing ? 'failed' : 'playing' };
    this.playbacks.push(playback);
    if (this.isFailing) throw new Error('Playback failed because isFailing is true');

    await new Promise<void>((resolve) => {
      function endPlayback(status: 'finished' | 'stopped'): void {
        if (playback.status === 'playing') playback.status = status;
        resolve();
      }
      this.finishLatestPlayback = () => endPlayback('finished');
      signal.addEventListener('abort', () => endPlayback('stopped'));
    });
  }
}

export class FakeAudioPlayer extends FakeAudioOutput implements AudioPlayer {
  playAudio(uri: string, { rate, signal }: PlaybackOptions): Promise<void> {
    return this.startPlayback({ uri, rate }, signal);
  }
}

export class FakeTextToSpeech extends FakeAudioOutput implements TextToSpeech {
  voiceLanguages = ['en-US', 'es-ES', 'de-DE', 'fr-FR', 'ja-JP'];

  async listVoiceLanguages(): Promise<string[]> {
    return this.voiceLanguages;
  }

  speakText(text: string, { voiceLanguage, rate, signal }: SpeechOptions): Promise<void> {
    return this.startPlayback({ text, voiceLanguage, rate }, signal);
  }
}
