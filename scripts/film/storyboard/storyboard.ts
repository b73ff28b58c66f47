import { EPISODE_1 } from './episode1';
import { EPISODE_2 } from './episode2';
import { EPISODE_3 } from './episode3';
import { EPISODE_4 } from './episode4';
import type { Storyboard } from './types';

export const STORYBOARD: Storyboard = { ...EPISODE_1, ...EPISODE_2, ...EPISODE_3, ...EPISODE_4 };
