import type { ReactElement } from 'react';

import { CORAL, CREAM, LAMPLIGHT, NAVY } from '@/scripts/film/drawing/palette';
import { Group, Stroke } from '@/scripts/film/drawing/primitives';

import { Awning, House, StreetLamp } from './buildings';
import { Floor, Shelf } from './furniture';
import { Cloud, Sky, Waves } from './landscape';
import type { SetProps } from './types';

const CAFE_LETTERING =
  'M11 2q-11-6-11 6t11 6M16 16l6-16l6 16M18 11h8M34 16v-16h9M34 8h7M58 0h-9v16h9M49 8h7M53-4l3-2';

export function Street({ seconds, children }: SetProps): ReactElement {
  return (
    <>
      <Sky kind="sunset" />
      <circle cx={430} cy={204} r={34} fill={LAMPLIGHT} />
      <Cloud x={420 + seconds * 2} y={44} color="#ffdcd0" />
      <Waves y={208} color="#7d93c9" phase={seconds} />
      <House x={622} y={286} scale={0.9} color="#d9a3b8" windowColor={LAMPLIGHT} />
      <path d="M290 252h290v40H290z" fill="#a698ad" />
      <Stroke d="M290 252h288" color="#c5b8c6" width={7} />
      <path d="M0 24h296v266H0z" fill="#79bdb5" />
      <path d="M0 0h286l22 28H0z" fill="#66739a" />
      <rect x={88} y={36} width={120} height={42} rx={10} fill={NAVY} />
      <Group x={110} y={49} scale={1.3}>
        <Stroke d={CAFE_LETTERING} color={CREAM} width={2.6} />
      </Group>
      <path d="M20 116h164v120H20zM208 116h66v172h-66z" fill={LAMPLIGHT} stroke={CREAM} strokeWidth={5} />
      <path d="M210 214h62v74h-62z" fill={CORAL} />
      <Shelf x={24} y={234} propNames={['cupcake', 'teapot', 'pie', 'croissant']} />
      <Awning x={-6} y={84} stripeCount={11} color={CORAL} />
      <Floor y={290} color="#cdbab8" patternColor="#b4a0a3" />
      <StreetLamp x={584} y={304} />
      {children}
    </>
  );
}
