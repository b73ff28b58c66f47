import type { RecordedAudio } from '@/domain/ai/contracts';
import type { ActiveRecording, MicrophonePermission, Recorder } from '@/services/recorder';

export const FAKE_AUDIO: RecordedAudio = { audioBase64: btoa('recorded audio'), audioFormat: 'm4a' };

export class FakeRecorder implements Recorder {
  permission: MicrophonePermission = 'undetermined';
  /** The user's answer to the system's prompt. */
  promptAnswer: 'granted' | 'denied' = 'granted';
  isFailing = false;
  isRecording = false;
  settingsOpenCount = 0;

  async getPermission(): Promise<MicrophonePermission> {
    return this.permission;
  }

  async requestPermission(): Promise<'granted' | 'denied'> {
    if (this.permission === 'undetermined') this.permission = this.promptAnswer;
    return this.permission;
  }

  async openPermissionSettings(): Promise<void> {
    this.settingsOpenCount++;
  }

  async startRecording(): Promise<ActiveRecording> {
    if (this.isFailing || this.isRecording || this.permission !== 'granted') {
      throw new Error('The microphone is unavailable');
    }
    this.isRecording = true;
    return {
      finishRecording: async () => {
        this.isRecording = false;
        return FAKE_AUDIO;
      },
      discardRecording: async () => {
        this.isRecording = false;
      },
    };
  }
}
