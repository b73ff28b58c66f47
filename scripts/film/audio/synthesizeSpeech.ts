import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';

import type { ActorName, FilmLine } from '@/scripts/film/filmLines';
import { SAMPLE_RATE_HZ } from '@/scripts/film/format';

import { normalizeVolume } from './loudness';

interface Voice {
  readonly fliteVoice: string;
  readonly pitchHz: number;
  /** Resampling factor. Higher values sound younger, but large shifts reduce intelligibility. */
  readonly formantFactor: number;
  readonly durationFactor: number;
}

const VOICES: Record<ActorName, Voice> = {
  Maya: { fliteVoice: 'slt', pitchHz: 178, formantFactor: 0.98, durationFactor: 1.12 },
  Ben: { fliteVoice: 'rms', pitchHz: 116, formantFactor: 1.06, durationFactor: 1.02 },
  Angus: { fliteVoice: 'awb', pitchHz: 112, formantFactor: 0.97, durationFactor: 1.16 },
  Rosie: { fliteVoice: 'slt', pitchHz: 240, formantFactor: 1.02, durationFactor: 1.1 },
};
const FLITE_SAMPLE_RATE_HZ = 16_000;
const LEADING_SILENCE_MS = 450;
const TRAILING_SILENCE_MS = 750;

/** Writes the spoken line to `outputPath` as raw mono s16le PCM at SAMPLE_RATE_HZ. */
export function synthesizeSpeech(line: FilmLine, outputPath: string): void {
  const { fliteVoice, pitchHz, formantFactor, durationFactor } = VOICES[line.speaker];
  const wavePath = `${outputPath}.wav`;
  // Flite drops non-ASCII letters, so it would read "café" as "caf".
  const asciiText = line.text.normalize('NFD').replace(/\p{Mark}/gu, '');
  execFileSync('flite', [
    ...['-voice', fliteVoice, '--setf', `duration_stretch=${durationFactor * formantFactor}`],
    ...['--setf', `int_f0_target_mean=${pitchHz / formantFactor}`],
    ...['-t', asciiText, '-o', wavePath],
  ]);

  const filters = [
    `asetrate=${Math.round(FLITE_SAMPLE_RATE_HZ * formantFactor)}`,
    `aresample=${SAMPLE_RATE_HZ}`,
    `adelay=${LEADING_SILENCE_MS}`,
    `apad=pad_dur=${TRAILING_SILENCE_MS}ms`,
  ];
  const pcm = execFileSync('ffmpeg', [
    '-v',
    'error',
    '-i',
    wavePath,
    '-af',
    filters.join(),
    '-f',
    's16le',
    '-',
  ]);
  writeFileSync(outputPath, normalizeVolume(pcm));
}
