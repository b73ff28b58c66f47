import { FRAMES_PER_SECOND, SAMPLE_RATE_HZ } from '@/scripts/film/format';

export interface SpeechInterval {
  readonly startSeconds: number;
  readonly endSeconds: number;
}

const SAMPLES_PER_FRAME = SAMPLE_RATE_HZ / FRAMES_PER_SECOND;
const SILENCE_THRESHOLD = 0.06;
const TARGET_RMS_AMPLITUDE = 3600;
const MAX_PEAK_AMPLITUDE = 28_000;

function decodeSamples(pcm: Buffer): Int16Array {
  const samples = new Int16Array(Uint8Array.from(pcm).buffer);
  if (samples.every((sample) => sample === 0)) {
    throw new Error(`pcm must contain speech; received ${pcm.length} bytes of silence.`);
  }
  return samples;
}

function getRootMeanSquare(samples: Int16Array): number {
  return Math.sqrt(samples.reduce((sum, sample) => sum + sample ** 2, 0) / samples.length);
}

/**
 * Scales mono s16le `pcm` to TARGET_RMS_AMPLITUDE without exceeding MAX_PEAK_AMPLITUDE.
 * ffmpeg's loudnorm filter is unsuitable: it leaves some clips of a few seconds about 20 dB too quiet.
 */
export function normalizeVolume(pcm: Buffer): Buffer {
  const samples = decodeSamples(pcm);
  const peakAmplitude = samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0);
  const gain = Math.min(
    TARGET_RMS_AMPLITUDE / getRootMeanSquare(samples),
    MAX_PEAK_AMPLITUDE / peakAmplitude,
  );
  return Buffer.from(samples.map((sample) => Math.round(sample * gain)).buffer);
}

/** Returns one level per video frame of mono s16le `pcm`: 0 for silence, 1 for the loudest frame. */
export function measureLoudness(pcm: Buffer): number[] {
  const samples = decodeSamples(pcm);
  const levels = Array.from({ length: Math.ceil(samples.length / SAMPLES_PER_FRAME) }, (_, frameIndex) =>
    getRootMeanSquare(samples.subarray(frameIndex * SAMPLES_PER_FRAME, (frameIndex + 1) * SAMPLES_PER_FRAME)),
  );
  const peakLevel = Math.max(...levels);
  return levels.map((level) => (level / peakLevel < SILENCE_THRESHOLD ? 0 : level / peakLevel));
}

export function findSpeechInterval(loudness: readonly number[]): SpeechInterval {
  const audibleFrames = loudness.map((level) => level > 0);
  return {
    startSeconds: audibleFrames.indexOf(true) / FRAMES_PER_SECOND,
    endSeconds: (audibleFrames.lastIndexOf(true) + 1) / FRAMES_PER_SECOND,
  };
}
