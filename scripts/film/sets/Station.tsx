import type { ReactElement } from 'react';

import { Emoji } from '@/scripts/film/drawing/Emoji';
import { CREAM, GLASS, INK, NAVY, WHITE, WOOD, YELLOW } from '@/scripts/film/drawing/palette';
import { Group, Repeat, Stroke } from '@/scripts/film/drawing/primitives';

import { Lighthouse } from './buildings';
import { Floor } from './furniture';
import { Cloud, Headland, Sky, Waves } from './landscape';
import type { SetProps } from './types';

const GULL_BAY_LETTERING = [
  'M10 2q-10-6-10 6t10 6v-5h-4M16 0v10q0 6 5 6t5-6v-10M32 0v16h8M45 0v16h8',
  'M64 0v16q10 0 10-4t-8-5q7 0 7-4q0-3-9-3M78 16l6-16l6 16M80 11h8M92 0l5 9l5-9M97 9v7',
].join('');

function Train({ x }: { readonly x: number }): ReactElement {
  return (
    <Group x={x} y={272}>
      <rect x={-40} y={-134} width={370} height={128} rx={24} fill="#2f8a86" />
      <path d="M-40-116q2-24 26-24h318q24 0 26 24z" fill={NAVY} />
      <path d="M-40-44h370v9h-370z" fill={CREAM} />
      <Repeat count={5}>
        {(index) => (
          <>
            <rect x={index * 68 - 16} y={-102} width={50} height={44} rx={8} fill={GLASS} />
            <circle cx={index * 68 + 8} cy={-4} r={15} fill={INK} />
          </>
        )}
      </Repeat>
    </Group>
  );
}

/** `progress` moves the train out of the frame. */
export function Station({ seconds, progress, children }: SetProps): ReactElement {
  return (
    <>
      <Sky kind="day" />
      <Cloud x={110 + seconds * 2} y={60} />
      <Cloud x={400 + seconds} y={44} scale={0.7} />
      <Waves y={198} color="#58b8dc" phase={seconds} />
      <Headland x={70} y={180} color="#7dbf7a" />
      <Lighthouse x={76} y={182} scale={0.8} />
      <path d="M0 250q160-28 330-8t310-22v70H0z" fill="#94cf86" />
      <Repeat count={32}>
        {(index) => <path d={`M${index * 20 + 4} 280v-38l5-6l5 6v38z`} fill={CREAM} />}
      </Repeat>
      <Stroke d="M0 254h640" color={CREAM} width={4} />
      <Train x={-350 * progress} />
      <Floor y={278} color="#dccbb4" patternColor="#c7b399" />
      <Stroke d="M0 288h640" color={YELLOW} width={4} />
      <Stroke d="M506 160v140M598 160v140" color={NAVY} width={6} />
      <rect x={486} y={128} width={132} height={40} rx={10} fill={NAVY} stroke={CREAM} strokeWidth={3} />
      <Group x={501} y={140}>
        <Stroke d={GULL_BAY_LETTERING} color={WHITE} width={2.8} />
      </Group>
      <Repeat count={4}>{(index) => <Emoji name="tulip" x={525 + index * 18} y={267} size={28} />}</Repeat>
      <path d="M513 280h78l-6 24h-66z" fill={WOOD} />
      {children}
    </>
  );
}
