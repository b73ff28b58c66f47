import type { ReactElement } from 'react';

import { Emoji } from '@/scripts/film/drawing/Emoji';
import { CORAL, CREAM, YELLOW } from '@/scripts/film/drawing/palette';

import { Boat } from './Boat';
import { Lighthouse } from './buildings';
import { Cloud, Headland, Sky, Waves } from './landscape';
import type { SetProps } from './types';

const RAINBOW_COLORS = [CORAL, YELLOW, '#7dd08a', '#6bb7f0'];

export function Beach({ seconds, children }: SetProps): ReactElement {
  return (
    <>
      <Sky kind="sunset" />
      {RAINBOW_COLORS.map((color, index) => (
        <circle
          key={color}
          cx={270}
          cy={250}
          r={210 - index * 9}
          fill="none"
          stroke={color}
          strokeWidth={9}
          strokeOpacity={0.5}
        />
      ))}
      <Cloud x={60 - seconds * 3} y={58} scale={1.4} color="#7a77a8" />
      <Cloud x={480 - seconds} y={56} scale={0.8} color="#ffdcd0" />
      <Waves y={204} color="#6c9fcb" phase={seconds} />
      <Headland x={584} y={182} color="#5f9a78" />
      <Lighthouse x={590} y={184} />
      <Waves y={262 + 3 * Math.sin(seconds * 1.5)} color={CREAM} phase={seconds} amplitude={7} />
      <Waves y={274} color="#f3d39b" phase={0} amplitude={4} />
      <Boat x={20} y={262} scale={0.42} />
      <Emoji name="spiral-shell" x={540} y={338} size={22} />
      <Emoji name="crab" x={596 + 8 * Math.sin(seconds * 2)} y={308} size={28} />
      {children}
    </>
  );
}
