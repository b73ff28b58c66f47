import type { ReactElement } from 'react';

import { WHITE } from '@/scripts/film/drawing/palette';
import { Group } from '@/scripts/film/drawing/primitives';
import { FRAME_HEIGHT, FRAME_WIDTH } from '@/scripts/film/format';

import type { Placement } from './types';

const SKY_GRADIENTS = {
  day: ['#74c7f0', '#e2f6fb'],
  storm: ['#465370', '#9aabbd'],
  sunset: ['#8d7cc9', '#ffcb94'],
  night: ['#262e6e', '#9282c9'],
};

export function Sky({ kind }: { readonly kind: keyof typeof SKY_GRADIENTS }): ReactElement {
  const [zenithColor, horizonColor] = SKY_GRADIENTS[kind];
  return (
    <>
      <linearGradient id="sky" x2={0} y2={0.6}>
        <stop stopColor={zenithColor} />
        <stop offset={1} stopColor={horizonColor} />
      </linearGradient>
      <rect width={FRAME_WIDTH} height={FRAME_HEIGHT} fill="url(#sky)" />
    </>
  );
}

export function Cloud({
  color = WHITE,
  ...placement
}: Placement & { readonly color?: string }): ReactElement {
  return (
    <Group {...placement}>
      <path d="M-38 12a13 13 0 0 1 2-26a22 22 0 0 1 41-8a17 17 0 0 1 27 10a12 12 0 0 1 3 24z" fill={color} />
    </Group>
  );
}

interface WavesProps {
  readonly y: number;
  readonly color: string;
  /** In radians; it moves the waves from side to side. */
  readonly phase: number;
  readonly amplitude?: number;
}

/** Fills the frame below `y`, with a margin for tilting. */
export function Waves({ y, color, phase, amplitude = 3 }: WavesProps): ReactElement {
  const startX = -80 + 14 * Math.sin(phase);
  return (
    <path d={`M${startX} ${y}q20 ${-amplitude} 40 0${'t40 0'.repeat(19)}V420H${startX}z`} fill={color} />
  );
}

export function Headland({ color, ...placement }: Placement & { readonly color: string }): ReactElement {
  return (
    <Group {...placement}>
      <path d="M-110 34q40-12 62-27q48-18 100 0q30 14 70 27z" fill={color} />
    </Group>
  );
}
