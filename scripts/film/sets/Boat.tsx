import type { ReactElement } from 'react';

import { Emoji } from '@/scripts/film/drawing/Emoji';
import { CREAM } from '@/scripts/film/drawing/palette';
import { Group, Stroke } from '@/scripts/film/drawing/primitives';

import type { Placement } from './types';

/** A hull 500 wide, with the middle of its gunwale at the origin. */
export function Boat(placement: Placement): ReactElement {
  return (
    <Group {...placement}>
      <path d="M-236-8q240 26 500-14q-18 76-84 96h-380q-30-24-36-82" fill="#d9503f" />
      <Stroke d="M-226 26q230 26 470-8" color="#b53e31" />
      <Stroke d="M-236-8q240 26 500-14" color={CREAM} width={10} />
      <Emoji name="ring-buoy" x={186} y={22} size={46} />
    </Group>
  );
}
