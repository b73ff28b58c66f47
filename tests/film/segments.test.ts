import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { createElement } from 'react';
import { renderToStaticMarkup } from 'react-dom/server';

import { sampleFrame } from '@/scripts/film/animation/sampleFrame';
import { buildSegments, buildTimeline } from '@/scripts/film/animation/timeline';
import { Frame } from '@/scripts/film/drawing/Frame';
import { readFilmLines } from '@/scripts/film/filmLines';
import { STORYBOARD } from '@/scripts/film/storyboard/storyboard';

const VIDEO_DIRECTORY = 'content/media/film';
const fileNames = readdirSync(VIDEO_DIRECTORY).sort();
const readVideo = (fileName) => readFileSync(join(VIDEO_DIRECTORY, fileName));

test('every cue matches its line and draws with known props and finite coordinates', () => {
  for (const segment of buildSegments(readFilmLines(), STORYBOARD)) {
    const timeline = buildTimeline(segment, { startSeconds: 0.5, endSeconds: 3.5 });
    for (const { startSeconds } of timeline) {
      const frame = sampleFrame(segment, timeline, startSeconds, 1);
      expect(renderToStaticMarkup(createElement(Frame, { frame }))).not.toMatch(/NaN|Infinity|undefined/);
    }
  }
});

test('every line has exactly one video segment', () => {
  expect(fileNames).toEqual(
    readFilmLines()
      .map((line) => `${line.id}.mp4`)
      .sort(),
  );
});

test('the segments total at most 10 MB', () => {
  expect(fileNames.reduce((sum, fileName) => sum + readVideo(fileName).length, 0)).toBeLessThanOrEqual(
    10_000_000,
  );
});

test('every segment stores its index before its media data, for progressive playback', () => {
  for (const fileName of fileNames) {
    expect(
      readVideo(fileName)
        .toString('latin1')
        .match(/moov|mdat/)[0],
    ).toBe('moov');
  }
});
