import type { CardText } from '@/domain/card';
import type { CourseMetadata } from '@/domain/course';

/** Marks where other words attach: "〜から", "在……里", "um … zu", "-까지", "Lieblings-", the Arabic tatweel. */
const ATTACHMENT_MARK_PATTERN = /[〜\u0640]|…-?|(?<!\S)-|-$/g;

/** Removes parenthesized hints, genders, cues and alternative endings: "dom (m)", "Chciał(a)bym". */
export function removeHints(text: string): string {
  return text.replace(/\s*[(（][^)）]*[)）]/g, '').trim();
}

/** Removes the notation of a publisher course that a voice would read aloud. */
export function removeNotation(text: string): string {
  return removeHints(text)
    .replace(ATTACHMENT_MARK_PATTERN, '')
    .replace(/[\s→]+/g, ' ')
    .trim();
}

/** The text for the device's voice. Parentheses in users' cards follow no convention, so they stay. */
export function getSpokenFront(
  { front }: Pick<CardText, 'front'>,
  { ownerId }: Pick<CourseMetadata, 'ownerId'>,
): string {
  // A device's voice would read out each underscore of a gap.
  return (ownerId === null ? removeNotation(front) : front).replace(/_{2,}/g, '…');
}
