import { sampleFrame } from '@/scripts/film/animation/sampleFrame';
import { buildSegments, buildTimeline } from '@/scripts/film/animation/timeline';
import { Station } from '@/scripts/film/sets/Station';

const SPEECH = { startSeconds: 1, endSeconds: 3 };
const LINES = [
  { id: 'first', scene: 'station', speaker: 'Maya', text: 'Hello Angus!' },
  { id: 'second', scene: 'station', speaker: 'Angus', text: 'Hello!' },
];

function createSegments(cues) {
  const scene = { set: Station, opening: { Maya: { x: 100 } }, cuesByLineId: { first: cues, second: [] } };
  return buildSegments(LINES, { station: scene });
}

function sampleFirstLine(cues, seconds) {
  const [segment] = createSegments(cues);
  return sampleFrame(segment, buildTimeline(segment, SPEECH), seconds, 0.8);
}

test.each([
  [2, 100],
  [2.5, 160],
  [3, 220],
])('starts a walk at its cue words: at %d s, x is %d', (seconds, expectedX) => {
  expect(sampleFirstLine([{ at: 'Angus', Maya: { x: 220 } }], seconds).speaker.x).toBeCloseTo(expectedX);
});

test("moves only the speaker's mouth", () => {
  const { speaker, listeners } = sampleFirstLine([], 2);
  expect([speaker, ...listeners].map((actor) => actor.loudness)).toEqual([0.8, 0, 0, 0]);
});

test('keeps the camera inside the set', () => {
  expect(sampleFirstLine([{ camera: { x: 630, y: 0, zoom: 2 } }], 0).viewBox).toEqual([320, 0, 320, 180]);
});

test('carries positions into the next line and clears the bubble', () => {
  const [, second] = createSegments([{ Maya: { x: 220 }, bubble: ['sun'] }]);
  expect(second.initialStage).toMatchObject({ Maya: { x: 220 }, bubble: [] });
});

test('rejects a cue whose words are not in the line', () => {
  expect(() => sampleFirstLine([{ at: 'Ben' }], 0)).toThrow(
    'Cue "Ben" does not occur in the text of line first',
  );
});

test('rejects cues that are out of order', () => {
  expect(() => sampleFirstLine([{ at: 'Angus' }, { at: 'Hello' }], 0)).toThrow(
    'starts before the previous cue',
  );
});

test('rejects a line without cues', () => {
  expect(() => buildSegments(LINES, {})).toThrow('no cues for line first');
});
