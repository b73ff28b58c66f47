import type { ReactElement } from 'react';

import { Emoji } from '@/scripts/film/drawing/Emoji';
import { CORAL, CREAM, LAMPLIGHT } from '@/scripts/film/drawing/palette';
import { Group, Repeat, Stroke } from '@/scripts/film/drawing/primitives';
import { FRAME_WIDTH } from '@/scripts/film/format';

import { Bunting, Lighthouse } from './buildings';
import { Floor, Table } from './furniture';
import { Headland, Sky, Waves } from './landscape';
import type { SetProps } from './types';

const DISH_NAMES = ['green-salad', 'spaghetti', 'shortcake'];
const SMOKE_PARTICLE_COUNT = 7;

function Smoke({ seconds, density }: { readonly seconds: number; readonly density: number }): ReactElement {
  return (
    <Repeat count={SMOKE_PARTICLE_COUNT}>
      {(index) => {
        const age = (seconds * 0.4 + index / SMOKE_PARTICLE_COUNT) % 1;
        return (
          <circle
            cx={age * 44 + 9 * Math.sin(index * 2)}
            cy={-age * 150}
            r={10 + age * 26}
            fill="#8d8a9c"
            fillOpacity={density * (1 - age)}
          />
        );
      }}
    </Repeat>
  );
}

/** `progress` sets fire to the soup in the kitchen window. */
export function Terrace({ seconds, progress, children }: SetProps): ReactElement {
  const fireScale = Math.min(1, progress * 3);
  return (
    <>
      <Sky kind="night" />
      <Repeat count={36}>
        {(index) => (
          <circle
            cx={(index * 97) % FRAME_WIDTH}
            cy={(index * index * 13) % 180}
            r={1.1 + 0.5 * Math.sin(seconds * 3 + index)}
            fill={CREAM}
          />
        )}
      </Repeat>
      <Emoji name="crescent-moon" x={530} y={72} size={42} />
      <Waves y={208} color="#4a5aa5" phase={seconds} />
      <Headland x={600} y={184} color="#25405a" />
      <Group x={604} y={123} degrees={7 * Math.sin(seconds)}>
        <linearGradient id="beam">
          <stop stopColor={LAMPLIGHT} stopOpacity={0} />
          <stop offset={1} stopColor={LAMPLIGHT} stopOpacity={0.6} />
        </linearGradient>
        <path d="M0 0l-300-34v56z" fill="url(#beam)" />
      </Group>
      <Lighthouse x={604} y={186} scale={0.8} />
      <Repeat count={22}>
        {(index) => <Stroke d={`M${index * 26 + 104} 250v44`} color="#a9a6cf" width={5} />}
      </Repeat>
      <Stroke d="M90 248h550" color="#c6c3e3" width={7} />
      <path d="M0 50h100v250H0z" fill="#44868c" />
      <path d="M0 14h80l34 42H0z" fill="#414b75" />
      <path d="M14 130h72v84H14z" fill={LAMPLIGHT} stroke={CREAM} strokeWidth={5} />
      <Group x={50} y={170}>
        <Smoke seconds={seconds} density={fireScale} />
      </Group>
      <Emoji name="fire" x={50} y={172} size={fireScale * (44 + 3 * Math.sin(seconds * 14))} />
      <Emoji name="pot-of-food" x={50} y={195} size={44} />
      <Floor y={296} color="#8a6656" patternColor="#735245" />
      <Bunting y={6} seconds={seconds} />
      {children}
      <Table x={116} y={292} stripeCount={19} clothColor={CORAL} />
      {DISH_NAMES.map((name, index) => (
        <Emoji key={name} name={name} x={228 + index * 116} y={278} size={40} />
      ))}
    </>
  );
}
