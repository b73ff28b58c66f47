import type { ActorName } from '@/scripts/film/filmLines';

import type { ExpressionName } from './expressions';
import type { CarriedItemName, PoseName } from './poses';

/** A key of CUSTOM_PROPS or the name of a Fluent Emoji icon. */
export type PropName = string;
export type Facing = 'left' | 'right';

export interface ActorState {
  readonly x: number;
  readonly facing: Facing;
  readonly pose: PoseName;
  readonly expression: ExpressionName;
  /** Held in the front hand. */
  readonly prop: PropName | null;
  /** Held in the back hand. */
  readonly carriedItem: CarriedItemName | null;
}

export interface SeagullState {
  readonly x: number;
  readonly y: number;
  readonly facing: Facing;
  readonly prop: PropName | null;
  readonly isFlapping: boolean;
  readonly isDisgusted: boolean;
}

/** The centre of the view in set coordinates, and its magnification. */
export interface Camera {
  readonly x: number;
  readonly y: number;
  readonly zoom: number;
}

export interface StageState extends Readonly<Record<ActorName, ActorState>> {
  readonly seagull: SeagullState;
  /** An actor's name selects a close-up of that actor. */
  readonly camera: 'wide' | ActorName | Camera;
  /** The props shown in the speaker's thought bubble. */
  readonly bubble: readonly PropName[];
  /** Progress, from 0 to 1, of the set's own animation, such as the departing train. */
  readonly setProgress: number;
}

export type StageChange = Partial<
  Record<ActorName, Partial<ActorState>> & { seagull: Partial<SeagullState> } & Pick<
      StageState,
      'camera' | 'bubble' | 'setProgress'
    >
>;

const OFFSTAGE_X = -150;
const OFFSTAGE_ACTOR: ActorState = {
  x: OFFSTAGE_X,
  facing: 'right',
  pose: 'rest',
  expression: 'friendly',
  prop: null,
  carriedItem: null,
};

export const EMPTY_STAGE: StageState = {
  Angus: OFFSTAGE_ACTOR,
  Ben: OFFSTAGE_ACTOR,
  Maya: OFFSTAGE_ACTOR,
  Rosie: OFFSTAGE_ACTOR,
  seagull: { x: OFFSTAGE_X, y: 60, facing: 'left', prop: null, isFlapping: false, isDisgusted: false },
  camera: 'wide',
  bubble: [],
  setProgress: 0,
};

export function applyStageChange(stage: StageState, change: StageChange): StageState {
  return {
    Angus: { ...stage.Angus, ...change.Angus },
    Ben: { ...stage.Ben, ...change.Ben },
    Maya: { ...stage.Maya, ...change.Maya },
    Rosie: { ...stage.Rosie, ...change.Rosie },
    seagull: { ...stage.seagull, ...change.seagull },
    camera: change.camera ?? stage.camera,
    bubble: change.bubble ?? stage.bubble,
    setProgress: change.setProgress ?? stage.setProgress,
  };
}

export function getFacingSign(facing: Facing): number {
  return facing === 'right' ? 1 : -1;
}
