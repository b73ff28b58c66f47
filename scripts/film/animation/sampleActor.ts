import { ACTOR_NAMES, type ActorName } from '@/scripts/film/filmLines';
import { FRAMES_PER_SECOND } from '@/scripts/film/format';

import { EXPRESSIONS } from './expressions';
import { getCurrentStage, interpolateValue } from './interpolation';
import { type ArmPosition, CARRYING_ARMS, POSES } from './poses';
import type { ActorState } from './stage';
import type { Timeline } from './timeline';

export interface ActorFrame extends ActorState {
  readonly name: ActorName;
  readonly frontArm: ArmPosition;
  readonly backArm: ArmPosition;
  readonly strideDegrees: number;
  readonly headTiltDegrees: number;
  readonly bodyOffsetY: number;
  readonly loudness: number;
  readonly isBlinking: boolean;
}

const WALKING_PIXELS_PER_SECOND = 120;
const MAX_STRIDE_DEGREES = 22;
const BLINK_INTERVAL_SECONDS = 2.7;
const BLINK_SECONDS = 0.12;

function getBackArm({ carriedItem, pose }: ActorState): ArmPosition {
  return carriedItem ? CARRYING_ARMS[carriedItem] : POSES[pose].back;
}

export function sampleActor(
  timeline: Timeline,
  seconds: number,
  name: ActorName,
  loudness: number,
): ActorFrame {
  function sampleX(atSeconds: number): number {
    return interpolateValue(
      timeline,
      atSeconds,
      (stage) => stage[name].x,
      (from, to) => Math.abs(to[name].x - from[name].x) / WALKING_PIXELS_PER_SECOND,
    );
  }

  function sampleArm(getArm: (actor: ActorState) => ArmPosition): ArmPosition {
    const sampleProperty = (key: keyof ArmPosition): number =>
      interpolateValue(timeline, seconds, (stage) => getArm(stage[name])[key]);
    const swingAmplitude = sampleProperty('swingAmplitude');
    return {
      elbowX: sampleProperty('elbowX'),
      elbowY: sampleProperty('elbowY'),
      handX: sampleProperty('handX') + swingAmplitude * Math.sin(seconds * 11),
      handY: sampleProperty('handY'),
      fingerLength: sampleProperty('fingerLength'),
      swingAmplitude,
    };
  }

  const x = sampleX(seconds);
  const pixelsPerSecond = Math.abs(sampleX(seconds + 1 / FRAMES_PER_SECOND) - x) * FRAMES_PER_SECOND;
  const stride = Math.min(1, pixelsPerSecond / WALKING_PIXELS_PER_SECOND) * Math.sin(seconds * 12);
  // A phase offset per actor keeps the cast from blinking and breathing in unison.
  const phaseSeconds = seconds + 0.3 + ACTOR_NAMES.indexOf(name) * 0.6;
  const tiltDegrees = interpolateValue(
    timeline,
    seconds,
    (stage) => EXPRESSIONS[stage[name].expression].headTiltDegrees,
  );

  return {
    ...getCurrentStage(timeline, seconds)[name],
    name,
    x,
    frontArm: sampleArm((actor) => POSES[actor.pose].front),
    backArm: sampleArm(getBackArm),
    strideDegrees: stride * MAX_STRIDE_DEGREES,
    headTiltDegrees: tiltDegrees + 1.4 * Math.sin(phaseSeconds * 2.6) - 1.2 * loudness,
    bodyOffsetY: 0.8 * Math.sin(phaseSeconds * 2.2) - 3 * Math.abs(stride),
    loudness,
    isBlinking: phaseSeconds % BLINK_INTERVAL_SECONDS < BLINK_SECONDS,
  };
}
