import { splitInstruction } from '@/domain/cardDisplay';
import { hasGap } from '@/domain/catalog/media';
import { getSpokenFront } from '@/domain/catalog/spokenText';
import type { Sound } from '@/stores/playbackStore';
import type { StudyCard } from '@/stores/study/studyState';

export type CardSide = { text: string; lang: string; instruction?: string; phoneticReading?: string };

export function getFrontSide({ card, course }: StudyCard): CardSide {
  return { ...splitInstruction(card.front), lang: course.langTo, phoneticReading: card.phoneticReading };
}

export function getBackSide({ card, course }: StudyCard): CardSide {
  return { text: card.back, lang: course.langFrom };
}

/** An image card asks for its word, which is the front. */
export function isFrontThePrompt({ course }: StudyCard): boolean {
  return course.cardKind !== 'image' && !course.isReversed;
}

/** Returns null while the sound would reveal the answer. The recording of a front with a gap fills the gap. */
export function getCardSound(
  studyCard: StudyCard,
  audioUri: string | null,
  isAnswerShown: boolean,
): Sound | null {
  const { card, course } = studyCard;
  if (!isAnswerShown && (!isFrontThePrompt(studyCard) || hasGap(card.front))) return null;
  return { text: getSpokenFront(card, course), lang: course.langTo, uri: audioUri };
}
