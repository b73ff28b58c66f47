import type { StageChange } from '@/scripts/film/animation/stage';
import type { SetComponent } from '@/scripts/film/sets/types';

export interface Cue extends StageChange {
  /** The words of the line at which the change starts. Without them it starts with the segment. */
  readonly at?: string;
}

export interface Scene {
  readonly set: SetComponent;
  readonly opening: StageChange;
  /** A change lasts for the rest of the scene, except that each line starts without a bubble. */
  readonly cuesByLineId: Readonly<Partial<Record<string, readonly Cue[]>>>;
}

/** Keyed by the `scene` column of lines.tsv. */
export type Storyboard = Readonly<Partial<Record<string, Scene>>>;
