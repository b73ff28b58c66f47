import type { ComponentType, ReactNode } from 'react';

export interface SetProps {
  readonly seconds: number;
  /** The storyboard's `setProgress`, from 0 to 1. */
  readonly progress: number;
  /** The actors, which a set draws between its background and its foreground. */
  readonly children: ReactNode;
}

export type SetComponent = ComponentType<SetProps>;

export interface Placement {
  readonly x: number;
  readonly y: number;
  readonly scale?: number;
}
