import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { createElement } from 'react';
import { renderToStaticMarkup } from 'react-dom/server';

import { sampleFrame } from '@/scripts/film/animation/sampleFrame';
import { buildSegments, buildTimeline } from '@/scripts/film/animation/timeline';
import { Frame } from '@/scripts/film/drawing/Frame';
import { Prop } from '@/scripts/film/drawing/Prop';
import { ACTOR_NAMES, readFilmLines } from '@/scripts/film/filmLines';
import { STORYBOARD } from '@/scripts/film/storyboard/storyboard';

const VIDEO_DIRECTORY = 'content/media/film';
const fileNames = readdirSync(VIDEO_DIRECTORY).sort();
const readVideo = (fileName) => readFileSync(join(VIDEO_DIRECTORY, fileName));

const SPEECH = { startSeconds: 0.5, endSeconds: 3.5 };
const segments = buildSegments(readFilmLines(), STORYBOARD);

test('every cue matches its line and names props that can be drawn', () => {
  const propNames = segments
    .flatMap((segment) => buildTimeline(segment, SPEECH))
    .flatMap(({ stage }) => [
      ...stage.bubble,
      ...[...ACTOR_NAMES, 'seagull'].flatMap((name) => stage[name].prop ?? []),
    ]);
  for (const name of new Set(propNames)) {
    expect(renderToStaticMarkup(createElement(Prop, { name }))).toMatch(/<(path|ellipse)/);
  }
});

test.each(Object.keys(STORYBOARD))('draws the %s scene with finite coordinates', (scene) => {
  const segment = segments.find(({ line }) => line.scene === scene);
  const frame = sampleFrame(segment, buildTimeline(segment, SPEECH), 3, 1);
  expect(renderToStaticMarkup(createElement(Frame, { frame }))).not.toMatch(/NaN|Infinity|undefined/);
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
