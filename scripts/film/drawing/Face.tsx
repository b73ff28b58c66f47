import type { ReactElement } from 'react';

import type { Expression } from '@/scripts/film/animation/expressions';

import { INK, WHITE } from './palette';
import { Group, Stroke, Symmetric } from './primitives';

const EYE_OFFSET_X = 13;
const MOUTH_COLOR = '#6b2233';
const DROPLET_POSITIONS = { sweat: { x: -31, y: -14 }, tear: { x: -17, y: 9, scale: 0.75 } };

function Eye({ shape }: { readonly shape: Expression['eyes'] | 'closed' }): ReactElement {
  if (shape === 'closed') return <Stroke d="M-6 0q6 4 12 0" color={INK} width={2.2} />;
  if (shape === 'smiling') return <Stroke d="M-6 2q6-9 12 0" color={INK} width={2.6} />;
  if (shape === 'narrow') {
    return (
      <>
        <path d="M-7-1a7 7 0 0 0 14 0z" fill={WHITE} />
        <path d="M-2-1a4.2 5 0 0 0 8.4 0z" fill={INK} />
        <Stroke d="M-7-1h14" color={INK} />
      </>
    );
  }
  const isWide = shape === 'wide';
  return (
    <>
      <ellipse rx={isWide ? 8 : 6.8} ry={isWide ? 9 : 7.6} fill={WHITE} />
      <circle cx={1.6} r={isWide ? 3.2 : 4.7} fill={INK} />
      <circle cx={3} cy={-1.8} r={isWide ? 1 : 1.5} fill={WHITE} />
    </>
  );
}

function Mouth({ curve, opening }: { readonly curve: number; readonly opening: number }): ReactElement {
  const halfWidth = 7.5 + 3 * Math.abs(curve) - 2 * opening;
  const cornerY = -2.5 * curve;
  if (opening < 0.15) {
    return (
      <Stroke
        d={`M${-halfWidth} ${cornerY}Q0 ${7 * curve} ${halfWidth} ${cornerY}`}
        color={MOUTH_COLOR}
        width={2.4}
      />
    );
  }
  const upperY = 2 * curve - 3 * opening;
  const lowerY = 4 + 13 * opening;
  const outline = `M${-halfWidth} ${cornerY}Q0 ${upperY} ${halfWidth} ${cornerY}C${halfWidth} ${lowerY} ${-halfWidth} ${lowerY} ${-halfWidth} ${cornerY}z`;
  const teethY = (cornerY + upperY) / 2 + 1.1;
  const tongueY = 0.25 * cornerY + 0.75 * lowerY - 2.6 * opening;
  return (
    <>
      <path d={outline} fill={MOUTH_COLOR} stroke={MOUTH_COLOR} strokeWidth={1.6} strokeLinejoin="round" />
      <ellipse cy={tongueY} rx={4.4} ry={2.6 * opening} fill="#f0808a" />
      <Stroke d={`M-3.5 ${teethY}h7`} color={WHITE} width={2} />
    </>
  );
}

interface FaceProps {
  readonly expression: Expression;
  readonly browColor: string;
  readonly loudness: number;
  readonly isBlinking: boolean;
}

/** Draws the eyes, eyebrows and mouth around the centre of the face. */
export function Face({ expression, browColor, loudness, isBlinking }: FaceProps): ReactElement {
  const { eyes, browTilt, browLift, mouthCurve, mouthOpening = 0, droplet } = expression;
  const browY = -13 - browLift;
  return (
    <>
      {[-EYE_OFFSET_X, EYE_OFFSET_X].map((x) => (
        <Group key={x} x={x} y={-1}>
          <Eye shape={isBlinking && eyes !== 'smiling' ? 'closed' : eyes} />
        </Group>
      ))}
      <Symmetric>
        <Stroke
          d={`M7 ${browY - browTilt / 2}Q13 ${browY - 2} 19 ${browY + browTilt / 2}`}
          color={browColor}
          width={2.8}
        />
      </Symmetric>
      <Group y={19}>
        <Mouth curve={mouthCurve} opening={Math.max(mouthOpening, loudness)} />
      </Group>
      {droplet && (
        <Group {...DROPLET_POSITIONS[droplet]}>
          <path d="M0-6q9 12 0 13q-9-1 0-13" fill="#8fdcff" />
        </Group>
      )}
    </>
  );
}
