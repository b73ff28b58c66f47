import type { ReactElement } from 'react';

import type { CarriedItemName } from '@/scripts/film/animation/poses';

import { Emoji } from './Emoji';
import { CORAL, CREAM, DARK_WOOD, GLASS, INK, NAVY, TEAL, WHITE, WOOD, YELLOW } from './palette';
import { Group, Repeat, Stroke } from './primitives';

/** Props that Fluent Emoji lacks. Each is centred on the origin, at the scale of an icon. */
export const CUSTOM_PROPS: Partial<Record<string, ReactElement>> = {
  'straight-on-sign': (
    <>
      <circle r={15} fill="#2f74d0" />
      <Stroke d="M0 9v-18M-6-3l6-6l6 6" color={WHITE} width={3.2} />
    </>
  ),
  'left-turn-sign': (
    <>
      <circle r={15} fill="#2f74d0" />
      <Stroke d="M6 9v-7q0-5-5-5h-9M-3-8l-5 5l5 5" color={WHITE} width={3.2} />
    </>
  ),
  'cup-of-tea': (
    <>
      <Stroke d="M10-1q9 0 5 6q-2 3-7 3M-13 14h24" color={TEAL} width={2.4} />
      <path d="M-13-4h24q0 17-12 17t-12-17" fill={TEAL} />
      <ellipse cx={-1} cy={-4} rx={11.5} ry={2.6} fill="#c9772e" stroke={TEAL} />
      <Stroke d="M-5-9q-3-3 0-6M3-9q-3-3 0-6" color="#b8c2cf" width={1.4} />
      <Stroke d="M-4-3v6" color={WHITE} width={0.7} />
      <path d="M-7 3h6v6h-6z" fill={YELLOW} />
    </>
  ),
  'burnt-toast': (
    <>
      <path d="M-10 14v-14q-6-8 10-8t10 8v14z" fill="#3a2a26" stroke={DARK_WOOD} strokeWidth={2.4} />
      <Stroke d="M-7-11q-3-3 0-6M0-11q-3-3 0-6" color="#8b93a1" width={1.5} />
      <Emoji name="fire" x={9} y={-8} size={16} />
    </>
  ),
  'burning-soup': (
    <>
      <Emoji name="fire" y={-7} size={23} />
      <Emoji name="pot-of-food" y={6} size={27} />
    </>
  ),
  'broken-cup': (
    <>
      <path d="M-16-5l12-4l-2 7l5 3l-3 5l3 6q-12 1-15-17" fill={TEAL} />
      <path d="M1-9l12 4q-1 18-10 17l-2-6l3-5l-5-3z" fill={TEAL} />
      <Stroke d="M12-2q7 3 2 7l-4 1" color={TEAL} />
      <Stroke d="M-6-12l-2-3M-1-12v-4M4-12l2-3" color={CORAL} width={1.4} />
    </>
  ),
  'six-eggs': (
    <Repeat count={6}>
      {(index) => (
        <ellipse
          cx={(index % 3) * 10.5 - 10.5}
          cy={index < 3 ? -7 : 7}
          rx={4.6}
          ry={6}
          fill="#f3cfa2"
          stroke={WOOD}
          strokeWidth={0.7}
        />
      )}
    </Repeat>
  ),
  'five-pounds': (
    <>
      <rect x={-19} y={-11} width={38} height={22} rx={2} fill="#bfe8df" stroke={TEAL} strokeWidth={1.5} />
      <Stroke d="M-2-5q-6-4-6 3q1 6-2 8h9M-11 0h6M10-6h-6l-1 5q8-1 7 4q-1 5-7 2" color={NAVY} width={1.8} />
    </>
  ),
  'glass-of-water': (
    <>
      <path d="M-10-14h20l-3 28h-14z" fill={GLASS} stroke="#7db6d1" strokeLinejoin="round" />
      <path d="M-8-6q4-2 8 0t8 0l-2 18h-12z" fill="#4db5f0" />
      <Stroke d="M-4-2l1 10" color={WHITE} width={1.4} />
    </>
  ),
  'no-sugar': (
    <>
      <path
        d="M-10 0h9v9h-9zM1 0h9v9h-9zM-4.5-10h9v9h-9z"
        fill={WHITE}
        stroke={NAVY}
        strokeLinejoin="round"
      />
      <circle r={15} fill="none" stroke={CORAL} strokeWidth={2} />
      <Stroke d="M-10-11l20 22" color={CORAL} />
    </>
  ),
  'ice-cream-cone': (
    <>
      <path d="M-7 0h14l-7 19z" fill={WOOD} />
      <circle cy={-3} r={7.5} fill="#7a4632" />
      <circle cy={-12} r={6.5} fill="#f2648f" />
    </>
  ),
  'discharged-phone': (
    <>
      <rect x={-8} y={-14} width={16} height={28} rx={3} fill={INK} stroke={GLASS} />
      <Stroke d="M-3-4h6v10h-6zM-1-5h2M-3 5h6" color={CORAL} width={1} />
    </>
  ),
  'fishing-rod': (
    <>
      <Stroke d="M-8 22l34-84" color={DARK_WOOD} width={2.6} />
      <Stroke d="M26-62v40q0 7-5 4" color={INK} width={0.7} />
      <circle cx={26} cy={-32} r={3} fill={CORAL} />
    </>
  ),
  'rod-with-boot': (
    <>
      <Stroke d="M-9 22q18-76 54-66" color={DARK_WOOD} width={2.6} />
      <Stroke d="M45-44v26" color={WHITE} width={0.8} />
      <Group x={42} y={-6} degrees={-20}>
        <Emoji name="hiking-boot" size={34} />
      </Group>
    </>
  ),
  london: (
    <>
      <path d="M-15 16v-24l5-10l5 10v24z" fill="#d6ac62" />
      <path d="M-16-8l6-11l6 11z" fill={NAVY} />
      <circle cx={-10} cy={-3} r={3.6} fill={WHITE} />
      <Stroke d="M-10-5v2h2M-12 3v11M-8 3v11" color={DARK_WOOD} width={0.7} />
      <rect x={-4} y={-1} width={22} height={15} rx={2.5} fill="#dc2f36" />
      <Repeat count={4}>
        {(index) => <path d={`M${index * 5 - 2.4} 1h3.8v3h-3.8zm0 6h3.8v3h-3.8z`} fill={GLASS} />}
      </Repeat>
      <Stroke d="M1 14h.1M13 14h.1" color={INK} width={4.4} />
    </>
  ),
  'family-drawing': (
    <Group x={6} y={-2} degrees={6}>
      <rect x={-21} y={-16} width={42} height={31} fill={WHITE} stroke={WOOD} strokeWidth={0.6} />
      {[NAVY, '#8459c4', '#f2ac1d', '#3f9670'].map((color, index) => (
        <Group key={color} x={index * 9.5 - 14} y={-1}>
          <circle r={2.6} fill={color} />
          <Stroke d="M0 2v6l-3 4M0 8l3 4M-4.5 5h9" color={color} width={1.2} />
        </Group>
      ))}
      <Emoji name="red-heart" y={-10} size={9} />
      <Emoji name="sun" x={15} y={-10} size={9} />
    </Group>
  ),
  'train-ticket': (
    <Group degrees={-12}>
      <rect x={-16} y={-8} width={32} height={21} rx={2.5} fill="#f5822e" />
      <path d="M-16-4h32v13h-32z" fill={CREAM} />
      <Emoji name="locomotive" x={-8} y={2} size={12} />
      <Stroke d="M1 0h11M1 5h7" color={INK} width={1.2} />
    </Group>
  ),
};

/** Each item has its grip at the origin and is drawn at the actor's scale. */
export const CARRIED_ITEMS: Record<CarriedItemName, ReactElement> = {
  suitcase: (
    <>
      <Stroke d="M-11 16v-11h20v11" color={INK} width={4} />
      <rect x={-38} y={14} width={70} height={49} rx={7} fill="#b5523b" />
      <Stroke d="M-24 16v45M18 16v45" color="#7d3526" width={4} />
      <circle cx={-8} cy={32} r={7} fill={CREAM} />
      <path d="M-2 44l13-3l2 10l-13 3z" fill={YELLOW} />
    </>
  ),
  umbrella: (
    <Group degrees={13}>
      <Stroke d="M0-142v154q-5 9-10 0" color={INK} width={3} />
      <path d="M-72-94q10-44 72-44t72 44q-18-12-36 0q-18-12-36 0q-18-12-36 0q-18-12-36 0" fill={CORAL} />
      <path d="M0-138q-30 10-36 44q18-12 36 0zq62 0 72 44q-18-12-36 0q-6-34-36-44" fill={CREAM} />
    </Group>
  ),
};
