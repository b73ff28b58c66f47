import type { ReactElement } from 'react';

import { Emoji } from '@/scripts/film/drawing/Emoji';
import { DARK_WOOD, NAVY, PINK, WOOD } from '@/scripts/film/drawing/palette';
import { Group, Repeat, Stroke } from '@/scripts/film/drawing/primitives';
import { FRAME_HEIGHT, FRAME_WIDTH } from '@/scripts/film/format';

import { Boat } from './Boat';
import { House, Lighthouse } from './buildings';
import { Floor } from './furniture';
import { Cloud, Headland, Sky, Waves } from './landscape';
import type { SetProps } from './types';

/** `progress` moves storm clouds in from the right. */
export function Harbour({ seconds, progress, children }: SetProps): ReactElement {
  return (
    <>
      <Sky kind="day" />
      <Group x={330} y={52} degrees={seconds * 8}>
        <Emoji name="sun" size={68} />
      </Group>
      <Cloud x={170 + seconds * 2} y={56} scale={0.7} />
      <Waves y={196} color="#58b8dc" phase={seconds} />
      <Headland x={50} y={174} color="#7dbf7a" />
      <House x={18} y={182} scale={0.24} color={PINK} />
      <Lighthouse x={58} y={178} scale={0.8} />
      <rect width={FRAME_WIDTH} height={FRAME_HEIGHT} fill={NAVY} fillOpacity={0.3 * progress} />
      <Group x={720 - 380 * progress} y={58}>
        <Cloud x={110} y={-14} scale={1.9} color="#66728f" />
        <Cloud x={0} y={4} scale={1.6} color="#515c78" />
        <Cloud x={230} y={14} scale={2} color="#465069" />
      </Group>
      <Boat x={548} y={238 + 2 * Math.sin(seconds * 2)} scale={0.32} />
      <Waves y={256} color="#3a9cc7" phase={seconds + 2} amplitude={6} />
      <Repeat count={4}>
        {(index) => <rect x={20 + index * 190} y={252} width={22} height={44} rx={5} fill={DARK_WOOD} />}
      </Repeat>
      <Stroke d="M31 262q95 34 190 0q95 34 190 0q95 34 190 0" color="#ecd3a0" width={3} />
      <Floor y={292} color={WOOD} patternColor="#a87043" />
      <Emoji name="crab" x={580 + 10 * Math.sin(seconds * 1.5)} y={326} />
      {children}
    </>
  );
}
