import { copyFileSync, mkdirSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { program } from 'commander';

import { sampleFrame } from '@/scripts/film/animation/sampleFrame';
import { buildSegments, buildTimeline, type Segment } from '@/scripts/film/animation/timeline';
import { findSpeechInterval, measureLoudness } from '@/scripts/film/audio/loudness';
import { synthesizeSpeech } from '@/scripts/film/audio/synthesizeSpeech';
import { STORYBOARD } from '@/scripts/film/storyboard/storyboard';

import { encodeSegment } from './encodeSegment';
import { readFilmLines } from './filmLines';
import { FRAMES_PER_SECOND } from './format';
import { rasterizeFrame } from './rasterizeFrame';

const OUTPUT_DIRECTORY = 'content/media/film';

function* generateFrames(segment: Segment, loudness: readonly number[]): Generator<Buffer> {
  const timeline = buildTimeline(segment, findSpeechInterval(loudness));
  for (const [frameIndex, level] of loudness.entries()) {
    yield rasterizeFrame(sampleFrame(segment, timeline, frameIndex / FRAMES_PER_SECOND, level));
  }
}

/** Encodes in a temporary directory, so that a failed run leaves the existing segment intact. */
async function renderSegment(segment: Segment, outputPath: string): Promise<void> {
  const temporaryDirectory = mkdtempSync(join(tmpdir(), 'wordtide-film-'));
  const audioPath = join(temporaryDirectory, 'speech.pcm');
  const videoPath = join(temporaryDirectory, 'segment.mp4');
  try {
    synthesizeSpeech(segment.line, audioPath);
    const loudness = measureLoudness(readFileSync(audioPath));
    await encodeSegment(generateFrames(segment, loudness), audioPath, videoPath);
    copyFileSync(videoPath, outputPath);
  } finally {
    rmSync(temporaryDirectory, { recursive: true });
  }
}

async function renderFilm(idPrefixes: readonly string[]): Promise<void> {
  const segments = buildSegments(readFilmLines(), STORYBOARD);
  const unknownPrefix = idPrefixes.find((prefix) => !segments.some(({ line }) => line.id.startsWith(prefix)));
  if (unknownPrefix !== undefined) {
    throw new Error(`No line id starts with "${unknownPrefix}".`);
  }

  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  for (const segment of segments) {
    if (idPrefixes.length === 0 || idPrefixes.some((prefix) => segment.line.id.startsWith(prefix))) {
      const outputPath = join(OUTPUT_DIRECTORY, `${segment.line.id}.mp4`);
      await renderSegment(segment, outputPath);
      console.log(`Rendered ${outputPath}`);
    }
  }
}

program
  .name('npm run film:render --')
  .description('Renders one video segment per film line. Requires ffmpeg and flite on PATH.')
  .argument('[idPrefixes...]', 'line ids or their prefixes, such as e2-05 or e2; all lines by default')
  .action(renderFilm)
  .parseAsync()
  .catch((error: unknown) => program.error(String(error)));
