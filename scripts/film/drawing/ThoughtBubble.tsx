import type { ReactElement } from 'react';

import type { ActorFrame } from '@/scripts/film/animation/sampleActor';
import { getFacingSign, type PropName } from '@/scripts/film/animation/stage';

import { CHARACTER_DESIGNS } from './characterDesigns';
import { NAVY, WHITE } from './palette';
import { Group } from './primitives';
import { Prop } from './Prop';

/** The bubble stays above the tallest actor's face. */
const CENTER_Y = 98;
const HEIGHT = 56;
const PROP_SIZE = 42;
const PROP_SPACING = 47;

interface ThoughtBubbleProps {
  readonly speaker: ActorFrame;
  readonly propNames: readonly PropName[];
  readonly scale: number;
}

export function ThoughtBubble({ speaker, propNames, scale }: ThoughtBubbleProps): ReactElement {
  const width = propNames.length * PROP_SPACING + 26;
  const facingSign = getFacingSign(speaker.facing);
  // A child's bubble fits directly overhead; an adult's is placed on the facing side.
  const isOverhead = CHARACTER_DESIGNS[speaker.name].bodyScale < 0.9;
  const offsetX = isOverhead ? 0 : facingSign * (34 + width / 2);
  const tailX = isOverhead ? facingSign * 14 : facingSign * (26 - width / 2);
  return (
    <Group x={speaker.x + offsetX} y={CENTER_Y + (isOverhead ? 18 : 0)} scale={scale}>
      <g fill={WHITE} stroke={NAVY} strokeOpacity={0.35} strokeWidth={1.2}>
        <rect x={-width / 2} y={-HEIGHT / 2} width={width} height={HEIGHT} rx={24} />
        <circle cx={tailX} cy={36} r={5.5} />
        <circle cx={tailX - facingSign * 8} cy={47} r={3.2} />
      </g>
      {propNames.map((name, index) => (
        <Prop
          key={index}
          name={name}
          x={(index - (propNames.length - 1) / 2) * PROP_SPACING}
          size={PROP_SIZE}
        />
      ))}
    </Group>
  );
}
