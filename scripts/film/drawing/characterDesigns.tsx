import type { ReactElement } from 'react';

import type { ActorName } from '@/scripts/film/filmLines';

import { CORAL, CREAM, DARK_WOOD, INK, NAVY, PINK, TEAL, WHITE, YELLOW } from './palette';
import { Repeat, Stroke, Symmetric } from './primitives';

export interface CharacterDesign {
  readonly bodyScale: number;
  readonly headScale: number;
  readonly colors: Readonly<Record<'skin' | 'brows' | 'sleeves' | 'legs' | 'shoes', string>>;
  /** Relative to the feet. The head's layers are relative to the centre of the head. */
  readonly torso: ReactElement;
  readonly behindHead: ReactElement;
  readonly hair: ReactElement;
  /** Drawn over the eyes and mouth: nose, freckles, glasses, moustache. */
  readonly faceDetails: ReactElement;
}

const MAYA_HAIR = '#33202a';
const MAYA: CharacterDesign = {
  bodyScale: 0.98,
  headScale: 1,
  colors: { skin: '#c08457', brows: MAYA_HAIR, sleeves: '#f2ac1d', legs: NAVY, shoes: CORAL },
  torso: (
    <>
      <path d="M-25-116q2-12 25-12t25 12l8 62q-33 9-66 0z" fill={YELLOW} />
      <path d="M-14-128l17 20l13-20z" fill={TEAL} />
      <Stroke d="M3-108v56M-22-74h12M15-74h10" color="#dd9612" />
      <Repeat count={3}>{(index) => <circle cx={9} cy={-102 + index * 11} r={2} fill={NAVY} />}</Repeat>
    </>
  ),
  behindHead: (
    <>
      <Repeat count={9}>
        {(index) => (
          <circle
            cx={37 * Math.cos(index * 0.49 - 0.39)}
            cy={-6 - 33 * Math.sin(index * 0.49 - 0.39)}
            r={16}
            fill={MAYA_HAIR}
          />
        )}
      </Repeat>
      <Symmetric>
        <circle cx={36} cy={15} r={5} fill="none" stroke={YELLOW} strokeWidth={2} />
      </Symmetric>
    </>
  ),
  hair: (
    <>
      <path d="M-37-3q-4-36 37-36t37 36q-9-7-9-18q-12 1-19-6q-12 8-33 4q-3 14-13 20" fill={MAYA_HAIR} />
      <Stroke d="M-35-21q12-19 35-19t35 19" color={CORAL} width={6} />
    </>
  ),
  faceDetails: <Stroke d="M-1 9q4 2 6-2" color="#96603a" />,
};

const BEN_HAIR = '#d9662b';
const BEN: CharacterDesign = {
  bodyScale: 1.04,
  headScale: 0.97,
  colors: { skin: '#fbd2b0', brows: '#b04d1c', sleeves: '#d9503f', legs: '#35805e', shoes: DARK_WOOD },
  torso: (
    <>
      <path d="M-26-116q2-12 26-12t26 12v50h-52z" fill={CORAL} />
      <path d="M-15-108h34v22l8 6v26h-54v-26l12-6z" fill="#3f9670" />
      <Stroke d="M-12-106l-4-19M16-106l2-19" color="#3f9670" width={6} />
      <path d="M-6-97h16v8q-8 8-16 0z" fill="#2c6e50" />
      <Stroke d="M-11-104h.1M15-104h.1" color={YELLOW} width={5} />
    </>
  ),
  behindHead: <ellipse cy={-12} rx={39} ry={30} fill={BEN_HAIR} />,
  hair: (
    <path
      d="M-37 0q-8-30 12-39l-3-8l14 4q14-14 32-10l-4 6q16-3 28-1q-1 10-7 15q6 14 2 30l-7-20q-30 3-52-3q-2 16-15 26"
      fill={BEN_HAIR}
    />
  ),
  faceDetails: (
    <>
      <Stroke d="M2 3q7 6-1 8" color="#dfa07a" />
      <Symmetric>
        <Stroke d="M16 10h.1M21 9h.1M20 14h.1" color="#cf8153" width={1.8} />
      </Symmetric>
    </>
  ),
};

const ANGUS_HAIR = '#e6e8ef';
const ANGUS: CharacterDesign = {
  bodyScale: 1,
  headScale: 1.04,
  colors: { skin: '#f0b793', brows: WHITE, sleeves: '#36568c', legs: '#6b5347', shoes: INK },
  torso: (
    <>
      <path d="M-28-118q6-11 28-11t28 11q18 34 6 62q-34 10-68 0q-12-28 6-62" fill={CREAM} />
      <Stroke
        d="M-29-109q29 6 58 0M-34-95q34 7 68 0M-36-81q36 8 72 0M-35-67q35 8 70 0"
        color="#36568c"
        width={5.5}
      />
    </>
  ),
  behindHead: (
    <Symmetric>
      <circle cx={33} cy={-11} r={11} fill={ANGUS_HAIR} />
    </Symmetric>
  ),
  hair: (
    <>
      <path
        d="M-36 0q10 14 26 13h28q13-1 18-13q6 20-5 30q-1 13-14 14q-11 10-23 1q-15 1-19-12q-15-10-11-33"
        fill={ANGUS_HAIR}
      />
      <path d="M-34-27q-14-20 10-25q30-7 56 0q16 6 2 25z" fill={NAVY} />
      <path d="M-35-31h69q14 3 15 9q-40-5-84-1z" fill={INK} />
      <circle cx={8} cy={-41} r={5} fill={YELLOW} />
    </>
  ),
  faceDetails: (
    <>
      <Symmetric>
        <path d="M0 9q14-3 22 9q-13 2-22-4" fill={WHITE} />
      </Symmetric>
      <ellipse cx={1} cy={7} rx={7} ry={5.5} fill="#e58a76" />
    </>
  ),
};

const ROSIE_HAIR = '#7d4a2d';
const ROSIE: CharacterDesign = {
  bodyScale: 0.72,
  headScale: 0.88,
  colors: { skin: '#fbcfb0', brows: ROSIE_HAIR, sleeves: '#f08ca3', legs: TEAL, shoes: YELLOW },
  torso: (
    <>
      <path d="M-25-116q2-12 25-12t25 12v30h-50z" fill={PINK} />
      <path d="M-19-126h8v14h24v-14h8l2 26l17 52q-40 12-80 0l19-52z" fill="#8459c4" />
      <path d="M2-72q-20-13-10-21q6-3 10 3q4-6 10-3q10 8-10 21" fill={YELLOW} />
    </>
  ),
  behindHead: (
    <Symmetric>
      <path d="M32-24q22-16 28 8q3 16-6 28q-1-10-9-14q-8-6-13-22" fill={ROSIE_HAIR} />
      <circle cx={36} cy={-23} r={7} fill={CORAL} />
    </Symmetric>
  ),
  hair: <path d="M-37 0q-5-41 37-41t37 41q-6-9-7-21q-14 1-24-8q-12 9-32 8q-2 13-11 21" fill={ROSIE_HAIR} />,
  faceDetails: (
    <>
      <Symmetric>
        <circle cx={13} cy={-1} r={11} fill="none" stroke="#d63f4f" strokeWidth={2.2} />
      </Symmetric>
      <Stroke d="M-2-2h4" color="#d63f4f" />
      <Stroke d="M-1 10q3 2 5-1" color="#dfa07a" />
    </>
  ),
};

export const CHARACTER_DESIGNS: Record<ActorName, CharacterDesign> = {
  Maya: MAYA,
  Ben: BEN,
  Angus: ANGUS,
  Rosie: ROSIE,
};
