import type { ReactElement } from 'react';

import { EXPRESSIONS } from '@/scripts/film/animation/expressions';
import type { ArmPosition } from '@/scripts/film/animation/poses';
import type { ActorFrame } from '@/scripts/film/animation/sampleActor';
import { GROUND_Y } from '@/scripts/film/format';

import { CHARACTER_DESIGNS, type CharacterDesign } from './characterDesigns';
import { CARRIED_ITEMS } from './customProps';
import { Face } from './Face';
import { CORAL, INK } from './palette';
import { Group, Stroke, Symmetric } from './primitives';
import { Prop } from './Prop';

const NECK_Y = -126;
/** Shifts the features towards the facing side, for a three-quarter view. */
const FACE_OFFSET_X = 5;

interface ActorProps {
  readonly actor: ActorFrame;
}

interface LimbProps {
  readonly colors: CharacterDesign['colors'];
}

function Arm({ arm, colors }: LimbProps & { readonly arm: ArmPosition }): ReactElement {
  const { elbowX, elbowY, handX, handY, fingerLength } = arm;
  const forearmDegrees = (Math.atan2(handY - elbowY, handX - elbowX) * 180) / Math.PI;
  return (
    <>
      <Stroke d={`M23-116Q${elbowX} ${elbowY} ${handX} ${handY}`} color={colors.sleeves} width={14} />
      <Group x={handX} y={handY} degrees={forearmDegrees}>
        <ellipse cx={3} rx={9} ry={7.8} fill={colors.skin} />
        <Stroke d={`M-1-4l2-6M3-4.5h${fingerLength}`} color={colors.skin} width={5.5} />
      </Group>
    </>
  );
}

function Leg({ colors }: LimbProps): ReactElement {
  return (
    <>
      <Stroke d="M0 0v50" color={colors.legs} width={18} />
      <path d="M-10 50h17q13 2 13 12h-30z" fill={colors.shoes} />
    </>
  );
}

function Head({ actor }: ActorProps): ReactElement {
  const { colors, behindHead, hair, faceDetails } = CHARACTER_DESIGNS[actor.name];
  return (
    <Group y={-33}>
      {behindHead}
      <Symmetric>
        <circle cx={35} cy={4} r={7} fill={colors.skin} />
      </Symmetric>
      <ellipse rx={36} ry={35} fill={colors.skin} />
      <Group x={FACE_OFFSET_X}>
        <Symmetric>
          <ellipse cx={21} cy={12} rx={6.5} ry={4.5} fill={CORAL} fillOpacity={0.3} />
        </Symmetric>
      </Group>
      {hair}
      <Group x={FACE_OFFSET_X}>
        <Face
          expression={EXPRESSIONS[actor.expression]}
          browColor={colors.brows}
          loudness={actor.loudness}
          isBlinking={actor.isBlinking}
        />
        {faceDetails}
      </Group>
    </Group>
  );
}

export function Character({ actor }: ActorProps): ReactElement {
  const { bodyScale, headScale, colors, torso } = CHARACTER_DESIGNS[actor.name];
  const { frontArm, backArm, carriedItem, prop, strideDegrees } = actor;
  return (
    <Group x={actor.x} y={GROUND_Y} scale={bodyScale} isMirrored={actor.facing === 'left'}>
      <ellipse cx={3} rx={42} ry={6} fill={INK} fillOpacity={0.15} />
      <Group x={-13} y={-62} degrees={strideDegrees}>
        <Leg colors={colors} />
      </Group>
      <Group x={13} y={-62} degrees={-strideDegrees}>
        <Leg colors={colors} />
      </Group>
      <Group y={actor.bodyOffsetY}>
        {carriedItem && (
          <Group x={-backArm.handX} y={backArm.handY}>
            {CARRIED_ITEMS[carriedItem]}
          </Group>
        )}
        {torso}
        <Group y={NECK_Y} scale={headScale / bodyScale} degrees={actor.headTiltDegrees}>
          <Head actor={actor} />
        </Group>
        <Group isMirrored>
          <Arm arm={backArm} colors={colors} />
        </Group>
        <Arm arm={frontArm} colors={colors} />
        {prop && (
          <Group x={frontArm.handX} y={frontArm.handY} scale={1 / bodyScale}>
            <Prop name={prop} x={7} y={-18} size={40} />
          </Group>
        )}
      </Group>
    </Group>
  );
}
