import type { ReactElement } from 'react';

import { Emoji } from '@/scripts/film/drawing/Emoji';
import { CREAM, DARK_WOOD, TEAL, WHITE, WOOD } from '@/scripts/film/drawing/palette';
import { Stroke } from '@/scripts/film/drawing/primitives';

import { Floor, SeaViewWindow, Wall } from './furniture';
import type { SetProps } from './types';

export function Bedroom({ children }: SetProps): ReactElement {
  return (
    <>
      <Wall color="#cfc4ea" patternColor="#c7bae6" />
      <path d="M0 0h150L0 120zM640 0H490l150 120z" fill="#a999d0" />
      <Stroke d="M150-4L-4 120M490-4l154 124M110 26h420" color={DARK_WOOD} width={11} />
      <Floor y={294} color="#d7a876" patternColor="#bd8c5a" />
      <SeaViewWindow x={462} y={112} scale={0.9} curtainColor={TEAL} />
      <Emoji name="framed-picture" x={120} y={150} size={52} />
      <ellipse cx={320} cy={334} rx={160} ry={20} fill="#ea8f84" />
      <ellipse cx={320} cy={334} rx={136} ry={14} fill="none" stroke={CREAM} strokeWidth={2} />
      <Stroke d="M14 206v104M184 246v64M14 288h170" color={DARK_WOOD} width={10} />
      <rect x={20} y={232} width={52} height={26} rx={12} fill={WHITE} />
      <rect x={19} y={250} width={160} height={38} rx={9} fill={TEAL} />
      <Stroke d="M52 252v34M84 252v34M116 252v34M148 252v34M22 269h154" color="#7fcfc8" />
      <rect x={492} y={250} width={112} height={58} rx={4} fill={WOOD} />
      <Stroke d="M498 279h100M540 265h16M540 293h16" color={DARK_WOOD} width={3} />
      <Emoji name="books" x={518} y={235} />
      <Emoji name="alarm-clock" x={556} y={238} size={26} />
      <Emoji name="potted-plant" x={588} y={233} size={36} />
      {children}
    </>
  );
}
