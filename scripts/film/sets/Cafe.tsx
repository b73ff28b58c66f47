import type { ReactElement } from 'react';

import { Emoji } from '@/scripts/film/drawing/Emoji';
import { CORAL, CREAM, DARK_WOOD, NAVY, WOOD, YELLOW } from '@/scripts/film/drawing/palette';
import { Group, Repeat, Stroke } from '@/scripts/film/drawing/primitives';

import { Floor, SeaViewWindow, Shelf, Table, Wall } from './furniture';
import type { SetProps } from './types';

export function Cafe({ children }: SetProps): ReactElement {
  return (
    <>
      <Wall color="#fde6c4" patternColor="#fbdfb6" />
      <path d="M0 222h640v80H0z" fill="#79bdb5" />
      <Repeat count={22}>{(index) => <Stroke d={`M${index * 30} 224v74`} color="#68aca5" />}</Repeat>
      <Stroke d="M0 222h640" color={CREAM} width={6} />
      <Floor y={298} color={WOOD} patternColor="#ad7446" />
      <SeaViewWindow x={26} y={82} curtainColor={CORAL} />
      <Emoji name="ring-buoy" x={280} y={36} size={44} />
      <Emoji name="anchor" x={410} y={36} size={36} />
      <Shelf x={516} y={112} propNames={['teapot', 'honey-pot', 'potted-plant']} />
      <Shelf x={552} y={170} propNames={['cup-of-tea', 'cup-of-tea']} />
      <Repeat count={3}>
        {(index) => (
          <Group x={215 + index * 130} y={48}>
            <circle r={8} fill={YELLOW} />
            <Stroke d="M0-48v30" color={NAVY} />
            <path d="M-22 0a22 22 0 0 1 44 0z" fill={NAVY} />
          </Group>
        )}
      </Repeat>
      <Table x={14} y={258} stripeCount={4} clothColor={CORAL} scale={0.9} />
      <Emoji name="teapot" x={62} y={245} />
      {children}
      <path d="M412 276h228v74H412z" fill={NAVY} />
      <Stroke d="M428 294h56v40h-56zM500 294h56v40h-56zM572 294h56v40h-56z" color="#456299" />
      <Stroke d="M408 274h240" color={DARK_WOOD} width={11} />
      <Emoji name="croissant" x={545} y={256} />
      <Emoji name="cupcake" x={580} y={254} />
      <Emoji name="pie" x={617} y={256} size={36} />
    </>
  );
}
