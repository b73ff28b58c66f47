import type { ReactElement } from 'react';

import { CREAM, DARK_WOOD, WHITE } from '@/scripts/film/drawing/palette';
import { Group, Repeat, Stroke, Symmetric } from '@/scripts/film/drawing/primitives';
import { Prop } from '@/scripts/film/drawing/Prop';
import { FRAME_HEIGHT, FRAME_WIDTH } from '@/scripts/film/format';

import { Lighthouse } from './buildings';
import { Cloud } from './landscape';
import type { Placement } from './types';

interface SurfaceProps {
  readonly color: string;
  readonly patternColor: string;
}

export function Wall({ color, patternColor }: SurfaceProps): ReactElement {
  return (
    <>
      <rect width={FRAME_WIDTH} height={FRAME_HEIGHT} fill={color} />
      <Repeat count={16}>
        {(index) => <rect x={index * 40} width={18} height={FRAME_HEIGHT} fill={patternColor} />}
      </Repeat>
    </>
  );
}

/** Boards or paving from `y` to the bottom of the frame, with joints drawn in perspective. */
export function Floor({ y, color, patternColor }: SurfaceProps & { readonly y: number }): ReactElement {
  const joints = Array.from(
    { length: 15 },
    (_, index) => `M${index * 46} ${y}L${index * 60 - 100} ${FRAME_HEIGHT}`,
  );
  return (
    <>
      <rect y={y} width={FRAME_WIDTH} height={FRAME_HEIGHT - y} fill={color} />
      <Stroke d={joints.join('')} color={patternColor} width={1.5} />
      <Stroke d={`M0 ${y}H${FRAME_WIDTH}`} color={patternColor} width={5} />
    </>
  );
}

/** A window of 130 by 110 with its top left corner at the origin. */
export function SeaViewWindow({
  curtainColor,
  ...placement
}: Placement & { readonly curtainColor: string }): ReactElement {
  return (
    <Group {...placement}>
      <path d="M0 0h130v110h-130z" fill="#aee1f7" />
      <Cloud x={42} y={34} scale={0.45} />
      <path d="M0 76h130v34h-130z" fill="#3fa9d4" />
      <path d="M62 82q30-22 68-12v14z" fill="#7dbf7a" />
      <Lighthouse x={96} y={72} scale={0.45} />
      <Stroke d="M0 0h130v110h-130zM65 0v110M-8 112h146" color={WHITE} width={5} />
      <Group x={65}>
        <Symmetric>
          <path d="M40-6h36v96h-12q2-30-4-42q-18-18-20-54" fill={curtainColor} />
        </Symmetric>
      </Group>
      <Stroke d="M-16-6h162" color={DARK_WOOD} width={4} />
    </Group>
  );
}

export function Shelf({
  propNames,
  ...placement
}: Placement & { readonly propNames: readonly string[] }): ReactElement {
  return (
    <Group {...placement}>
      {propNames.map((name, index) => (
        <Prop key={index} name={name} x={20 + index * 36} y={-16} size={30} />
      ))}
      <Stroke d={`M0 0h${propNames.length * 36 + 4}`} color={DARK_WOOD} width={5} />
    </Group>
  );
}

interface TableProps extends Placement {
  readonly stripeCount: number;
  readonly clothColor: string;
}

/** A table with a striped cloth and the left end of its top at the origin. */
export function Table({ stripeCount, clothColor, ...placement }: TableProps): ReactElement {
  const width = stripeCount * 24 + 12;
  return (
    <Group {...placement}>
      <Stroke d={`M16 20l-4 48M${width - 16} 20l4 48`} color={DARK_WOOD} width={8} />
      <rect width={width} height={28} rx={5} fill={CREAM} />
      <Repeat count={stripeCount}>
        {(index) => <rect x={12 + index * 24} width={12} height={28} fill={clothColor} />}
      </Repeat>
      <rect y={10} width={width} height={9} fill={clothColor} fillOpacity={0.45} />
    </Group>
  );
}
