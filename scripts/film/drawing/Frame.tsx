import type { ReactElement } from 'react';

import type { FrameState } from '@/scripts/film/animation/sampleFrame';
import { FRAME_HEIGHT, FRAME_WIDTH } from '@/scripts/film/format';

import { Character } from './Character';
import { Seagull } from './Seagull';
import { ThoughtBubble } from './ThoughtBubble';

export function Frame({ frame }: { readonly frame: FrameState }): ReactElement {
  const { set: FilmSet, seconds, speaker, bubble } = frame;
  return (
    <svg
      xmlns="http://www.w3.org/2000/svg"
      width={FRAME_WIDTH}
      height={FRAME_HEIGHT}
      viewBox={frame.viewBox.join(' ')}
    >
      <FilmSet seconds={seconds} progress={frame.setProgress}>
        {[...frame.listeners, speaker].map((actor) => (
          <Character key={actor.name} actor={actor} />
        ))}
      </FilmSet>
      <Seagull seagull={frame.seagull} seconds={seconds} />
      {bubble.length > 0 && <ThoughtBubble speaker={speaker} propNames={bubble} scale={frame.bubbleScale} />}
    </svg>
  );
}
