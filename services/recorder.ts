import type { RecordedAudio } from '@/domain/ai/contracts';

/** `undetermined` means that a request would show the system's prompt. */
export type MicrophonePermission = 'granted' | 'denied' | 'undetermined';

/** Call exactly one of the methods. Either releases the microphone and leaves no file behind. */
export interface ActiveRecording {
  finishRecording(): Promise<RecordedAudio>;
  discardRecording(): Promise<void>;
}

export interface Recorder {
  getPermission(): Promise<MicrophonePermission>;
  /** Shows no prompt if the user has already decided. */
  requestPermission(): Promise<Exclude<MicrophonePermission, 'undetermined'>>;
  /** Opens the system's page where the user can grant the permission. */
  openPermissionSettings(): Promise<void>;
  startRecording(): Promise<ActiveRecording>;
}
