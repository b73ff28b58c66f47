import type { ReactElement } from 'react';

import { LAMPLIGHT } from '@/scripts/film/drawing/palette';
import { Group, Repeat, Stroke } from '@/scripts/film/drawing/primitives';
import { FRAME_HEIGHT } from '@/scripts/film/format';

import { Boat } from './Boat';
import { Lighthouse } from './buildings';
import { Cloud, Sky, Waves } from './landscape';
import type { SetProps } from './types';

const RAINDROP_COUNT = 46;

function Rain({ seconds }: { readonly seconds: number }): ReactElement {
  const raindrops = Array.from({ length: RAINDROP_COUNT }, (_, index) => {
    const y = (index * index * 37 + seconds * 330) % FRAME_HEIGHT;
    return `M${index * 15.5 - y / 5} ${y}l-2.4 12`;
  });
  return <Stroke d={raindrops.join('')} color="#dcecf799" width={1.2} />;
}

/** The camera is fixed to the boat, so the horizon tilts. `progress` reveals the lighthouse. */
export function OpenSea({ seconds, progress, children }: SetProps): ReactElement {
  return (
    <>
      <Sky kind="storm" />
      <g transform={`rotate(${2 * Math.sin(seconds * 1.6)} 320 300)`}>
        <Repeat count={5}>
          {(index) => (
            <Cloud
              x={index * 150 + 20}
              y={34 + (index % 2) * 18}
              scale={1.8}
              color={index % 2 === 0 ? '#3c4762' : '#66728f'}
            />
          )}
        </Repeat>
        <Group x={598} y={310 - 105 * progress}>
          <circle cy={-55} r={24} fill={LAMPLIGHT} fillOpacity={0.5} />
          <Lighthouse x={0} y={0} scale={0.7} />
        </Group>
        <Waves y={204} color="#4a7c9b" phase={seconds * 1.4} amplitude={9} />
        <Waves y={246} color="#3b6a8a" phase={seconds * 1.7 + 2} amplitude={13} />
      </g>
      {children}
      <Boat x={320} y={276} />
      <Waves y={334} color="#2c5677" phase={seconds * 2} amplitude={16} />
      <Rain seconds={seconds} />
    </>
  );
}
