import { ACTOR_NAMES } from '@/scripts/film/filmLines';
import type { SetComponent } from '@/scripts/film/sets/types';

import { getViewBox, type ViewBox } from './camera';
import { getCurrentStage, interpolateValue } from './interpolation';
import { type ActorFrame, sampleActor } from './sampleActor';
import type { PropName, SeagullState, StageState } from './stage';
import type { Segment, Timeline } from './timeline';

export interface FrameState {
  readonly seconds: number;
  readonly set: SetComponent;
  readonly setProgress: number;
  readonly viewBox: ViewBox;
  readonly speaker: ActorFrame;
  readonly listeners: readonly ActorFrame[];
  readonly seagull: SeagullState;
  readonly bubble: readonly PropName[];
  readonly bubbleScale: number;
}

const SET_ANIMATION_SECONDS = 3;
const FLIGHT_SECONDS_PER_100_PIXELS = 0.45;

/** The duration grows with the square root of the distance, as under constant acceleration. */
function getFlightSeconds({ seagull: from }: StageState, { seagull: to }: StageState): number {
  return Math.sqrt(Math.hypot(to.x - from.x, to.y - from.y) / 100) * FLIGHT_SECONDS_PER_100_PIXELS;
}

function sampleSeagull(timeline: Timeline, seconds: number): SeagullState {
  const target = getCurrentStage(timeline, seconds).seagull;
  const x = interpolateValue(timeline, seconds, (stage) => stage.seagull.x, getFlightSeconds);
  const y = interpolateValue(timeline, seconds, (stage) => stage.seagull.y, getFlightSeconds);
  return { ...target, x, y, isFlapping: target.isFlapping || Math.hypot(target.x - x, target.y - y) > 1 };
}

export function sampleFrame(
  { line, set }: Segment,
  timeline: Timeline,
  seconds: number,
  loudness: number,
): FrameState {
  const currentStage = getCurrentStage(timeline, seconds);
  const listenerNames = ACTOR_NAMES.filter((name) => name !== line.speaker);
  return {
    seconds,
    set,
    setProgress: interpolateValue(
      timeline,
      seconds,
      (stage) => stage.setProgress,
      () => SET_ANIMATION_SECONDS,
    ),
    viewBox: getViewBox(currentStage),
    speaker: sampleActor(timeline, seconds, line.speaker, loudness),
    listeners: listenerNames.map((name) => sampleActor(timeline, seconds, name, 0)),
    seagull: sampleSeagull(timeline, seconds),
    bubble: currentStage.bubble,
    bubbleScale: interpolateValue(timeline, seconds, (stage) => Math.sign(stage.bubble.length)),
  };
}
