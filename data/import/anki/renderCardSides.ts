import { type ConvertedText, convertHtmlToText } from '../convertHtmlToText';
import { joinLines } from '../fitCardText';
import type { CardTemplate } from './noteTypes';
import { renderTemplate, type TemplateContext } from './renderTemplate';

const TYPED_ANSWER_TAG_PATTERN = /\{\{type:[^{}]*\}\}/;

/** Returns the text of both sides of a card. The back does not repeat the front. */
export function renderCardSides(
  { questionFormat, answerFormat }: CardTemplate,
  fields: ReadonlyMap<string, string>,
  ordinal: number,
): { front: ConvertedText; back: ConvertedText } {
  function renderSide(format: string, side: TemplateContext['side']): ConvertedText {
    return convertHtmlToText(renderTemplate(format, { side, fields, clozeNumber: ordinal + 1 }));
  }
  const front = renderSide(questionFormat, 'question');
  const answer = renderSide(answerFormat, 'answer');

  // Many templates repeat the question's fields above the answer instead of using {{FrontSide}}.
  const repeatedFront = `${front.text}\n`;
  let backText = answer.text.startsWith(repeatedFront)
    ? answer.text.slice(repeatedFront.length)
    : answer.text;

  // Anki reveals the question's typed answer inside {{FrontSide}}, which is not rendered here.
  const typedAnswerTag = TYPED_ANSWER_TAG_PATTERN.exec(questionFormat)?.[0];
  const typedAnswer = typedAnswerTag ? renderSide(typedAnswerTag, 'answer').text : '';
  if (!backText.includes(typedAnswer)) backText = joinLines([typedAnswer, backText]);

  return { front, back: { text: backText, hasMedia: answer.hasMedia } };
}
