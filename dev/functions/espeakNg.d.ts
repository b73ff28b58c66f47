declare module '@echogarden/espeak-ng-emscripten' {
  export interface EspeakWorker {
    /** Returns 0 on success. After a failure the previous voice stays active. */
    set_voice(voice: string): number;
    /** Calls `onSamples` synchronously with 16-bit mono samples. Returning true stops the synthesis. */
    synthesize(ssml: string, onSamples: (samples: Int16Array | undefined) => boolean): void;
  }

  export default function createEspeak(): Promise<{ eSpeakNGWorker: new () => EspeakWorker }>;
}
