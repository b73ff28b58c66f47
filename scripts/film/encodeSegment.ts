import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { pipeline } from 'node:stream/promises';

import { FRAME_HEIGHT, FRAME_WIDTH, FRAMES_PER_SECOND, SAMPLE_RATE_HZ } from './format';

const VIDEO_INPUT_OPTIONS = `-f rawvideo -pix_fmt rgba -s ${FRAME_WIDTH}x${FRAME_HEIGHT} -r ${FRAMES_PER_SECOND}`;
const AUDIO_INPUT_OPTIONS = `-f s16le -ac 1 -ar ${SAMPLE_RATE_HZ}`;
// H.264 Main with yuv420p and AAC-LC plays on both iOS and Android. faststart allows progressive playback.
const OUTPUT_OPTIONS = [
  '-c:v libx264 -profile:v main -pix_fmt yuv420p -preset slow -tune animation -crf 23 -threads 1',
  '-vf scale=out_color_matrix=bt709 -colorspace bt709 -color_primaries bt709 -color_trc bt709',
  '-c:a aac -b:a 48k -movflags +faststart -fflags +bitexact',
].join(' ');

/** Encodes RGBA `frames` and the raw PCM file at `audioPath` as an MP4 file. */
export async function encodeSegment(
  frames: Iterable<Buffer>,
  audioPath: string,
  outputPath: string,
): Promise<void> {
  const ffmpeg = spawn(
    'ffmpeg',
    [
      ['-v', 'error', '-y'],
      [...VIDEO_INPUT_OPTIONS.split(' '), '-i', 'pipe:0'],
      [...AUDIO_INPUT_OPTIONS.split(' '), '-i', audioPath],
      [...OUTPUT_OPTIONS.split(' '), outputPath],
    ].flat(),
    { stdio: ['pipe', 'inherit', 'inherit'] },
  );
  const [[exitCode]] = await Promise.all([once(ffmpeg, 'close'), pipeline(frames, ffmpeg.stdin)]);
  if (exitCode !== 0) {
    throw new Error(`ffmpeg exited with code ${exitCode} for outputPath ${outputPath}.`);
  }
}
