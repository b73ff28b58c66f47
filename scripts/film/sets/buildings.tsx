import type { ReactElement } from 'react';

import { CORAL, CREAM, GLASS, LAMPLIGHT, NAVY, TEAL, YELLOW } from '@/scripts/film/drawing/palette';
import { Group, Repeat, Stroke } from '@/scripts/film/drawing/primitives';
import { FRAME_WIDTH } from '@/scripts/film/format';

import type { Placement } from './types';

export function Lighthouse(placement: Placement): ReactElement {
  return (
    <Group {...placement}>
      <path d="M-15 0l6-72h18l6 72z" fill={CREAM} />
      <path d="M-14-12l1.3-15h25.4l1.3 15zM-11.5-42l1.3-15h20.4l1.3 15zM-11-86l11-11l11 11z" fill={CORAL} />
      <path d="M-7-86h14v14h-14z" fill={YELLOW} />
      <Stroke d="M-12-72h24" color={NAVY} width={3} />
    </Group>
  );
}

interface HouseProps extends Placement {
  readonly color: string;
  readonly windowColor?: string;
}

/** The origin is the middle of the house's base. */
export function House({ color, windowColor = GLASS, ...placement }: HouseProps): ReactElement {
  return (
    <Group {...placement}>
      <path d="M20-172h13v34h-13z" fill="#a9604f" />
      <path d="M-48 0v-130h96v130z" fill={color} />
      <path d="M-54-128l54-44l54 44z" fill="#66739a" />
      <path
        d="M-34-112h24v30h-24zM10-112h24v30h-24zM10-56h24v30h-24z"
        fill={windowColor}
        stroke={CREAM}
        strokeWidth={3}
      />
      <Stroke d="M-22-112v30M22-112v30M22-56v30" color={CREAM} />
      <path d="M-35 0v-44a13 13 0 0 1 26 0v44z" fill="#66739a" />
    </Group>
  );
}

interface AwningProps extends Placement {
  readonly stripeCount: number;
  readonly color: string;
}

export function Awning({ stripeCount, color, ...placement }: AwningProps): ReactElement {
  return (
    <Group {...placement}>
      <Repeat count={stripeCount}>
        {(index) => (
          <path d={`M${index * 28} 0h28v28a14 12 0 0 1-28 0z`} fill={index % 2 === 0 ? color : CREAM} />
        )}
      </Repeat>
    </Group>
  );
}

const FLAG_COLORS = [CORAL, YELLOW, TEAL, CREAM];
const FLAG_COUNT = 20;

export function Bunting({ y, seconds }: { readonly y: number; readonly seconds: number }): ReactElement {
  return (
    <Group y={y}>
      <Stroke d="M0 0q320 60 640 0" color={CREAM} width={1.4} />
      <Repeat count={FLAG_COUNT}>
        {(index) => {
          const fraction = (index + 0.5) / FLAG_COUNT;
          return (
            <Group x={fraction * FRAME_WIDTH} y={120 * fraction * (1 - fraction)}>
              <path
                d={`M-10 0h20L${2 * Math.sin(seconds * 3 + index)} 20z`}
                fill={FLAG_COLORS[index % FLAG_COLORS.length]}
              />
            </Group>
          );
        }}
      </Repeat>
    </Group>
  );
}

export function StreetLamp(placement: Placement): ReactElement {
  return (
    <Group {...placement}>
      <circle cy={-178} r={30} fill={LAMPLIGHT} fillOpacity={0.3} />
      <Stroke d="M0 0v-164M-8 0h16" color={NAVY} width={6} />
      <path
        d="M-8-164l-5-28h26l-5 28z"
        fill={LAMPLIGHT}
        stroke={NAVY}
        strokeWidth={3}
        strokeLinejoin="round"
      />
    </Group>
  );
}
