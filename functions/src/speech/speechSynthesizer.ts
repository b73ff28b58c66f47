export interface SpeechRequest {
  readonly text: string;
  /** BCP 47 tag. */
  readonly lang: string;
}

interface SpeechAudio {
  readonly bytes: Uint8Array;
  /** Always MP3: a card's audio id, which names the file on a device, is fixed before synthesis. */
  readonly contentType: 'audio/mpeg';
}

export interface SpeechSynthesizer {
  /** Rejects if no voice speaks `request.lang`, if synthesis fails, or if `signal` aborts. */
  synthesizeSpeech(request: SpeechRequest, signal: AbortSignal): Promise<SpeechAudio>;
}
