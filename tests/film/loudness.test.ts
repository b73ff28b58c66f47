import { findSpeechInterval, measureLoudness, normalizeVolume } from '@/scripts/film/audio/loudness';

const SAMPLES_PER_FRAME = 1200;

function createSquareWave(frameAmplitudes) {
  const samples = frameAmplitudes.flatMap((amplitude) =>
    Array.from({ length: SAMPLES_PER_FRAME }, (_, index) => (index % 2 === 0 ? amplitude : -amplitude)),
  );
  return Buffer.from(Int16Array.from(samples).buffer);
}

test.each([300, 20_000])('normalises a line of amplitude %i to the common volume', (amplitude) => {
  expect(normalizeVolume(createSquareWave([amplitude])).readInt16LE(0)).toBe(3600);
});

test('limits the gain so that a short peak does not clip', () => {
  const pcm = createSquareWave([10_000, ...Array(99).fill(0)]);
  expect(normalizeVolume(pcm).readInt16LE(0)).toBe(28_000);
});

test('measures each frame relative to the loudest and treats noise as silence', () => {
  expect(measureLoudness(createSquareWave([0, 4000, 8000, 100]))).toEqual([0, 0.5, 1, 0]);
});

test('rejects audio without speech', () => {
  expect(() => normalizeVolume(createSquareWave([0]))).toThrow('pcm must contain speech');
});

test('includes pauses inside the line in the speech interval', () => {
  expect(findSpeechInterval([0, 0, 1, 0, 0.5, 0])).toEqual({ startSeconds: 0.1, endSeconds: 0.25 });
});
