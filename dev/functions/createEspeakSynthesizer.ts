import type { EspeakWorker } from '@echogarden/espeak-ng-emscripten';
import type { WasmMediaEncoder } from 'wasm-media-encoders';

import { getPrimaryLanguage } from '@/domain/languages';
import type { SpeechRequest, SpeechSynthesizer } from '@/functions/src/speech/speechSynthesizer';

const SAMPLE_RATE_HZ = 22_050;
const MAX_SAMPLE_MAGNITUDE = 2 ** 15;
/** Every other voice is named by its language's primary subtag. */
const VOICE_NAMES: Readonly<Record<string, string>> = { zh: 'cmn' };

interface SpeechEngine {
  readonly espeak: EspeakWorker;
  readonly encoder: WasmMediaEncoder<'audio/mpeg'>;
}

async function loadEngine(): Promise<SpeechEngine> {
  const { default: createEspeak } = await import('@echogarden/espeak-ng-emscripten');
  const { createMp3Encoder } = await import('wasm-media-encoders');
  const { eSpeakNGWorker } = await createEspeak();
  return { espeak: new eSpeakNGWorker(), encoder: await createMp3Encoder() };
}

function synthesizeSamples(espeak: EspeakWorker, { text, lang }: SpeechRequest): Float32Array {
  const language = getPrimaryLanguage(lang);
  if (espeak.set_voice(VOICE_NAMES[language] ?? language) !== 0) {
    throw new Error(`eSpeak NG has no voice for lang "${lang}"`);
  }
  const samples: number[] = [];
  // eSpeak NG parses its input as SSML.
  espeak.synthesize(text.replace(/[<>]/g, ' '), (chunk) => {
    samples.push(...(chunk ?? []));
    return false;
  });
  return Float32Array.from(samples, (sample) => sample / MAX_SAMPLE_MAGNITUDE);
}

function encodeMp3(encoder: SpeechEngine['encoder'], samples: Float32Array): Uint8Array {
  encoder.configure({ sampleRate: SAMPLE_RATE_HZ, channels: 1, bitrate: 32 });
  // The encoder reuses its output buffer, so the frames are copied before the next call.
  const frames = Buffer.from(encoder.encode([samples]));
  return Buffer.concat([frames, encoder.finalize()]);
}

/** Real, if robotic, speech without a service. It reads Japanese kana but not kanji. */
export function createEspeakSynthesizer(): SpeechSynthesizer {
  let engine: Promise<SpeechEngine> | undefined;

  return {
    async synthesizeSpeech(request, signal) {
      const { espeak, encoder } = await (engine ??= loadEngine());
      signal.throwIfAborted();
      return { bytes: encodeMp3(encoder, synthesizeSamples(espeak, request)), contentType: 'audio/mpeg' };
    },
  };
}
