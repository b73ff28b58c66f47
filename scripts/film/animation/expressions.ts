export interface Expression {
  readonly eyes: 'open' | 'wide' | 'narrow' | 'smiling';
  /** Positive values raise the inner ends of the eyebrows. */
  readonly browTilt: number;
  readonly browLift: number;
  /** From -1 (frown) to 1 (smile). */
  readonly mouthCurve: number;
  /** Mouth opening during silence, from 0 to 1. */
  readonly mouthOpening?: number;
  readonly headTiltDegrees: number;
  readonly droplet?: 'sweat' | 'tear';
}

export type ExpressionName =
  | 'friendly'
  | 'joyful'
  | 'curious'
  | 'surprised'
  | 'worried'
  | 'sad'
  | 'embarrassed'
  | 'disgusted'
  | 'annoyed'
  | 'angry'
  | 'sly';

export const EXPRESSIONS: Record<ExpressionName, Expression> = {
  friendly: { eyes: 'open', browTilt: 0, browLift: 1, mouthCurve: 0.8, headTiltDegrees: 0 },
  joyful: {
    eyes: 'smiling',
    browTilt: 1,
    browLift: 2,
    mouthCurve: 1,
    mouthOpening: 0.2,
    headTiltDegrees: -4,
  },
  curious: { eyes: 'open', browTilt: 1, browLift: 3, mouthCurve: 0.1, headTiltDegrees: 5 },
  surprised: {
    eyes: 'wide',
    browTilt: 2,
    browLift: 4,
    mouthCurve: -0.2,
    mouthOpening: 0.3,
    headTiltDegrees: -3,
  },
  worried: { eyes: 'open', browTilt: 4, browLift: 1, mouthCurve: -0.5, headTiltDegrees: 2 },
  sad: { eyes: 'open', browTilt: 5, browLift: 0, mouthCurve: -0.8, headTiltDegrees: 7, droplet: 'tear' },
  embarrassed: {
    eyes: 'open',
    browTilt: 4,
    browLift: 2,
    mouthCurve: 0.5,
    headTiltDegrees: 5,
    droplet: 'sweat',
  },
  disgusted: {
    eyes: 'wide',
    browTilt: 5,
    browLift: 3,
    mouthCurve: -0.7,
    headTiltDegrees: -6,
    droplet: 'sweat',
  },
  annoyed: { eyes: 'narrow', browTilt: -1, browLift: -1, mouthCurve: -0.3, headTiltDegrees: 0 },
  angry: { eyes: 'wide', browTilt: -5, browLift: 2, mouthCurve: -0.7, headTiltDegrees: -3 },
  sly: { eyes: 'narrow', browTilt: -2, browLift: 1, mouthCurve: 1, headTiltDegrees: -5 },
};
