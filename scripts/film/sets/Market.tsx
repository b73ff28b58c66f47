import type { ReactElement } from 'react';

import { Emoji } from '@/scripts/film/drawing/Emoji';
import { DARK_WOOD, TEAL, WOOD } from '@/scripts/film/drawing/palette';
import { Group, Repeat, Stroke } from '@/scripts/film/drawing/primitives';

import { Awning, Bunting, House } from './buildings';
import { Floor, Shelf } from './furniture';
import { Cloud, Sky } from './landscape';
import type { SetProps } from './types';

const HOUSE_COLORS = ['#f7b9b0', '#b5dccd', '#c6c0ea', '#fbe0a6', '#a9d3ec', '#f7c9dc'];
const PRODUCE_NAMES = ['strawberry', 'egg', 'lemon', 'broccoli'];

export function Market({ seconds, children }: SetProps): ReactElement {
  return (
    <>
      <Sky kind="day" />
      <Cloud x={170 + seconds * 2} y={62} scale={0.8} />
      {HOUSE_COLORS.map((color, index) => (
        <House key={color} x={50 + index * 108} y={284} scale={index % 2 === 0 ? 1.2 : 1.08} color={color} />
      ))}
      <Floor y={284} color="#d8cfc6" patternColor="#bfb4aa" />
      <Bunting y={8} seconds={seconds} />
      <Emoji name="bicycle" x={70} y={264} size={92} />
      <path d="M344 70h260v210H344z" fill="#c4e4dc" />
      <Stroke d="M344 70v270M604 70v270" color={DARK_WOOD} width={7} />
      <Shelf x={506} y={150} propNames={['honey-pot', 'cheese-wedge']} />
      <Shelf x={506} y={206} propNames={['bread', 'grapes']} />
      <Awning x={320} y={44} stripeCount={11} color={TEAL} />
      {children}
      <path d="M336 296h276v52H336z" fill={DARK_WOOD} />
      {PRODUCE_NAMES.map((name, crateIndex) => (
        <Group key={name} x={340 + crateIndex * 68} y={276}>
          <Repeat count={3}>
            {(index) => <Emoji name={name} x={13 + index * 19} y={index === 1 ? -7 : -4} size={26} />}
          </Repeat>
          <rect width={64} height={30} rx={3} fill="#e3b27d" />
          <Stroke d="M3 10h58M3 20h58" color={WOOD} />
        </Group>
      ))}
    </>
  );
}
