import type { SpeechInterval } from '@/scripts/film/audio/loudness';
import type { FilmLine } from '@/scripts/film/filmLines';
import type { SetComponent } from '@/scripts/film/sets/types';
import type { Cue, Storyboard } from '@/scripts/film/storyboard/types';

import { applyStageChange, EMPTY_STAGE, type StageState } from './stage';

export interface Segment {
  readonly line: FilmLine;
  readonly set: SetComponent;
  readonly initialStage: StageState;
  readonly cues: readonly Cue[];
}

export interface StageKeyframe {
  readonly startSeconds: number;
  readonly stage: StageState;
}

export type Timeline = readonly StageKeyframe[];

/** Pairs each line with its cues and with the stage that the previous line of its scene ended on. */
export function buildSegments(lines: readonly FilmLine[], storyboard: Storyboard): Segment[] {
  const stagesByScene = new Map<string, StageState>();
  return lines.map((line) => {
    const scene = storyboard[line.scene];
    const cues = scene?.cuesByLineId[line.id];
    if (!scene || !cues) {
      throw new Error(`The storyboard has no cues for line ${line.id} in scene "${line.scene}".`);
    }
    const initialStage = stagesByScene.get(line.scene) ?? applyStageChange(EMPTY_STAGE, scene.opening);
    stagesByScene.set(line.scene, { ...cues.reduce(applyStageChange, initialStage), bubble: [] });
    return { line, set: scene.set, initialStage, cues };
  });
}

/** Estimates when `words` are spoken from their character offset in the line. */
function getCueSeconds(words: string, line: FilmLine, speech: SpeechInterval): number {
  const characterIndex = line.text.indexOf(words);
  if (characterIndex === -1) {
    throw new Error(`Cue "${words}" does not occur in the text of line ${line.id}.`);
  }
  return (
    speech.startSeconds + (characterIndex / line.text.length) * (speech.endSeconds - speech.startSeconds)
  );
}

export function buildTimeline({ line, initialStage, cues }: Segment, speech: SpeechInterval): Timeline {
  const timeline = [{ startSeconds: 0, stage: initialStage }];
  for (const cue of cues) {
    const previous = timeline[timeline.length - 1];
    const startSeconds = cue.at === undefined ? 0 : getCueSeconds(cue.at, line, speech);
    if (startSeconds < previous.startSeconds) {
      throw new Error(`Cue "${cue.at}" of line ${line.id} starts before the previous cue.`);
    }
    timeline.push({ startSeconds, stage: applyStageChange(previous.stage, cue) });
  }
  return timeline;
}
