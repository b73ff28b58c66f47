import type { ReactElement } from 'react';

import type { SeagullState } from '@/scripts/film/animation/stage';

import { CORAL, INK, WHITE, YELLOW } from './palette';
import { Group, Stroke } from './primitives';
import { Prop } from './Prop';

const WING_COLOR = '#9aa9bd';
const LEG_COLOR = '#f28c38';

interface SeagullProps {
  readonly seagull: SeagullState;
  readonly seconds: number;
}

export function Seagull({ seagull, seconds }: SeagullProps): ReactElement {
  const { x, y, facing, prop, isFlapping, isDisgusted } = seagull;
  const wingPhase = Math.sin(seconds * 17);
  const headDegrees = isDisgusted ? -24 + 7 * Math.sin(seconds * 9) : 6 * Math.sin(seconds * 3);
  return (
    <Group x={x} y={isFlapping ? y + 2 * wingPhase : y} isMirrored={facing === 'left'}>
      <Stroke
        d={isFlapping ? 'M-5-12l-10 6M3-11l-10 7' : 'M-5-12v11h6M5-12v11h6'}
        color={LEG_COLOR}
        width={2.6}
      />
      <path
        d="M-34-31l36-6l4-8h16q8 34-20 35q-22 0-36-21"
        fill={WHITE}
        stroke={WING_COLOR}
        strokeWidth={0.8}
      />
      <Group x={13} y={-44} degrees={headDegrees}>
        <circle cy={-2} r={12} fill={isDisgusted ? '#cdeab0' : WHITE} stroke={WING_COLOR} strokeWidth={0.8} />
        {prop && <Prop name={prop} x={32} y={7} size={32} />}
        <path d="M9-5q18-1 19 8l-19 1z" fill={YELLOW} />
        <circle cx={21} cy={2} r={1.6} fill={CORAL} />
        {isDisgusted ? (
          <Stroke d="M0-8l6 3l-6 3" color={INK} width={1.6} />
        ) : (
          <circle cx={4} cy={-4} r={2.3} fill={INK} />
        )}
        {!isDisgusted && <Stroke d="M-1-10l9 3" color={INK} width={1.8} />}
      </Group>
      <path d="M3-38q10 5 21 1l-4 13z" fill={CORAL} />
      {isFlapping ? (
        <g transform={`translate(-4 -28) scale(1 ${0.25 + 0.85 * wingPhase})`}>
          <path d="M12 0q2-28-30-44q-2 26 6 44z" fill={WING_COLOR} />
          <path d="M-18-44q9 4 15 10l-15 5z" fill={INK} />
        </g>
      ) : (
        <>
          <path d="M-40-32l18-1l3 12z" fill={INK} />
          <path d="M-27-33q34-9 34 5q-10 20-34-5" fill={WING_COLOR} />
        </>
      )}
    </Group>
  );
}
