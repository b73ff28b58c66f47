import { type ConvertedText, convertHtmlToText } from '../convertHtmlToText';
import type { CardTemplate } from './noteTypes';
import { renderTemplate } from './renderTemplate';

/** Returns the text of both sides of a card. The back does not repeat the front. */
export function renderCardSides(
  template: CardTemplate,
  fields: ReadonlyMap<string, string>,
  ordinal: number,
): { front: ConvertedText; back: ConvertedText } {
  const clozeNumber = ordinal + 1;
  const front = convertHtmlToText(
    renderTemplate(template.questionFormat, { side: 'question', fields, clozeNumber }),
  );
  const answer = convertHtmlToText(
    renderTemplate(template.answerFormat, { side: 'answer', fields, clozeNumber }),
  );

  // Many templates repeat the question's fields above the answer instead of using {{FrontSide}}.
  const repeatedFront = `${front.text}\n`;
  const backText = answer.text.startsWith(repeatedFront)
    ? answer.text.slice(repeatedFront.length)
    : answer.text;
  return { front, back: { text: backText, hasMedia: answer.hasMedia } };
}
