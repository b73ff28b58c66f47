import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';

import { DURATION_MS, ENTRANCE_STAGGER_MS } from '@/constants/motion';

import { AnimatedView } from './AnimatedView';

const MAX_STAGGERED_INDEX = 6;

/** Reveals a section of a screen after the sections with a lower `index`. */
export function Entrance({ index = 0, ...viewProps }: ViewProps & { index?: number }): ReactElement {
  const delayMs = Math.min(index, MAX_STAGGERED_INDEX) * ENTRANCE_STAGGER_MS;
  return <AnimatedView {...viewProps} animation="riseIn" durationMs={DURATION_MS.slow} delayMs={delayMs} />;
}
