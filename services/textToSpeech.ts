import type { PlaybackOptions } from './audioPlayer';

export interface SpeechOptions extends PlaybackOptions {
  /** An entry of `listVoiceLanguages`. */
  readonly voiceLanguage: string;
}

export interface TextToSpeech {
  /** The language tags of the device's voices, as the device spells them. */
  listVoiceLanguages(): Promise<string[]>;
  /** Resolves when the speech ends. Rejects if the device cannot synthesise it. */
  speakText(text: string, options: SpeechOptions): Promise<void>;
}
