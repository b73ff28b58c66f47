import type { CardText } from './card';
import { hasGap } from './catalog/media';
import type { CourseMetadata } from './course';

/** In a course without a native language the back can repeat the front. In any other, it is a translation. */
export function isBackRedundant(
  { front, back }: Pick<CardText, 'front' | 'back'>,
  { langFrom, langTo }: Pick<CourseMetadata, 'langFrom' | 'langTo'>,
): boolean {
  return back === front && langFrom === langTo;
}

/** An exam task starts with a one-line instruction, which a blank line separates from the text with the gap. */
export function splitInstruction(front: string): { instruction?: string; text: string } {
  const [, instruction, text] = /^(.+)\n\n([\s\S]+)$/.exec(front) ?? [];
  return instruction && text && hasGap(text) && !hasGap(instruction)
    ? { instruction, text }
    : { text: front };
}
