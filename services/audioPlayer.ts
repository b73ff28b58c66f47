export interface PlaybackOptions {
  /** 1 is the normal speed. */
  readonly rate: number;
  /** Aborting stops the sound at once and resolves the call. */
  readonly signal: AbortSignal;
}

export interface AudioPlayer {
  /** Plays `uri` from its start and resolves at its end. Rejects if it cannot be loaded or decoded. */
  playAudio(uri: string, options: PlaybackOptions): Promise<void>;
}
