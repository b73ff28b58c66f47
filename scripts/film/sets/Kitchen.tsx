import type { ReactElement } from 'react';

import { Emoji } from '@/scripts/film/drawing/Emoji';
import { CREAM, PINK, WOOD, YELLOW } from '@/scripts/film/drawing/palette';
import { Repeat, Stroke } from '@/scripts/film/drawing/primitives';

import { Bunting } from './buildings';
import { Floor, SeaViewWindow, Shelf, Table, Wall } from './furniture';
import type { SetProps } from './types';

export function Kitchen({ seconds, children }: SetProps): ReactElement {
  return (
    <>
      <Wall color="#d3ecdf" patternColor="#cbe7d9" />
      <path d="M0 176h640v64H0z" fill="#f4fbf7" />
      <Repeat count={32}>
        {(index) => <Stroke d={`M${index * 20} 176v60m0-20h20m-20-20h20`} color="#cfe3dc" width={1} />}
      </Repeat>
      <SeaViewWindow x={326} y={66} scale={0.9} curtainColor={YELLOW} />
      <Shelf x={14} y={96} propNames={['jar', 'salt', 'cooking']} />
      <path d="M0 236h540v66H0z" fill="#8bb4d9" />
      <Repeat count={7}>
        {(index) => <Stroke d={`M${index * 76 + 10} 250h62v42h-62zm24 9h14`} color="#6d98c2" />}
      </Repeat>
      <Stroke d="M0 236h540" color={WOOD} width={8} />
      <Emoji name="bowl-with-spoon" x={26} y={219} />
      <Floor y={302} color="#ecd3b0" patternColor="#d9b98f" />
      <rect x={552} y={122} width={84} height={184} rx={14} fill="#f8b9ab" />
      <Stroke d="M554 186h80M564 154v18M564 200v28" color={CREAM} width={4} />
      <Emoji name="wrapped-gift" x={596} y={105} size={38} />
      <Bunting y={2} seconds={seconds} />
      <Emoji name="balloon" x={584} y={64 + 2 * Math.sin(seconds * 2)} size={56} />
      {children}
      <Table x={318} y={272} stripeCount={5} clothColor={PINK} />
      <Emoji name="birthday-cake" x={356} y={245} size={60} />
    </>
  );
}
