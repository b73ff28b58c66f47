import type { StageState } from './stage';
import type { Timeline } from './timeline';

export type GetDurationSeconds = (from: StageState, to: StageState) => number;

const GESTURE_SECONDS = 0.3;

export function clampValue(value: number, minimum: number, maximum: number): number {
  return Math.min(maximum, Math.max(minimum, value));
}

function getEasedProgress(elapsedSeconds: number, durationSeconds: number): number {
  if (elapsedSeconds >= durationSeconds) return 1;
  return (1 - Math.cos((Math.PI * elapsedSeconds) / durationSeconds)) / 2;
}

/**
 * Interpolates one numeric property of the stage at `seconds`. Transitions are summed, so a keyframe
 * that interrupts an earlier transition causes no discontinuity.
 */
export function interpolateValue(
  timeline: Timeline,
  seconds: number,
  getValue: (stage: StageState) => number,
  getDurationSeconds: GetDurationSeconds = () => GESTURE_SECONDS,
): number {
  let previousStage = timeline[0].stage;
  let value = getValue(previousStage);
  for (const { startSeconds, stage } of timeline.filter((keyframe) => keyframe.startSeconds <= seconds)) {
    const progress = getEasedProgress(seconds - startSeconds, getDurationSeconds(previousStage, stage));
    value += (getValue(stage) - getValue(previousStage)) * progress;
    previousStage = stage;
  }
  return value;
}

/** Returns the stage of the last keyframe that has started at `seconds`. */
export function getCurrentStage(timeline: Timeline, seconds: number): StageState {
  return timeline.reduce((current, keyframe) => (keyframe.startSeconds <= seconds ? keyframe : current))
    .stage;
}
