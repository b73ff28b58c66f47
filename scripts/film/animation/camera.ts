import { FRAME_HEIGHT, FRAME_WIDTH } from '@/scripts/film/format';

import { clampValue } from './interpolation';
import { type Camera, getFacingSign, type StageState } from './stage';

export type ViewBox = readonly [x: number, y: number, width: number, height: number];

/** A close-up is shifted to the side that the actor faces, to include gestures and the bubble. */
const CLOSE_UP_OFFSET_X = 62;
const CLOSE_UP = { y: 168, zoom: 1.7 };
const WIDE_SHOT: Camera = { x: FRAME_WIDTH / 2, y: FRAME_HEIGHT / 2, zoom: 1 };

function resolveCamera(stage: StageState): Camera {
  if (stage.camera === 'wide') return WIDE_SHOT;
  if (typeof stage.camera === 'object') return stage.camera;
  const actor = stage[stage.camera];
  return { ...CLOSE_UP, x: actor.x + getFacingSign(actor.facing) * CLOSE_UP_OFFSET_X };
}

/** Returns the visible rectangle, clamped to the bounds of the set. */
export function getViewBox(stage: StageState): ViewBox {
  const { x, y, zoom } = resolveCamera(stage);
  const width = FRAME_WIDTH / zoom;
  const height = FRAME_HEIGHT / zoom;
  return [
    clampValue(x - width / 2, 0, FRAME_WIDTH - width),
    clampValue(y - height / 2, 0, FRAME_HEIGHT - height),
    width,
    height,
  ];
}
