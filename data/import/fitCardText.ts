import {
  type CardText,
  MAX_CARD_EXAMPLE_LENGTH,
  MAX_CARD_NOTE_LENGTH,
  MAX_CARD_SIDE_LENGTH,
} from '@/domain/card';

interface FittedCardText {
  readonly text: CardText;
  readonly hasOverflow: boolean;
  readonly isTruncated: boolean;
}

const ELLIPSIS = '…';
const TRAILING_HIGH_SURROGATE_PATTERN = /[\ud800-\udbff]$/;

export function joinLines(lines: readonly string[]): string {
  return lines.filter((line) => line !== '').join('\n');
}

/** Splits at the last line break or space that keeps the head within `maxLength`, never inside a code point. */
export function splitAtLength(text: string, maxLength: number): [head: string, tail: string] {
  if (text.length <= maxLength) return [text, ''];
  const prefix = text.slice(0, maxLength - ELLIPSIS.length).replace(TRAILING_HIGH_SURROGATE_PATTERN, '');
  const splitIndex =
    [prefix.lastIndexOf('\n'), prefix.lastIndexOf(' ')].find((index) => index >= maxLength / 2) ??
    prefix.length;
  return [text.slice(0, splitIndex).trimEnd() + ELLIPSIS, text.slice(splitIndex).trimStart()];
}

/** Moves the end of a long back or example to the note, and truncates the note at its own limit. */
export function fitCardText(text: CardText): FittedCardText {
  const [back, backOverflow] = splitAtLength(text.back, MAX_CARD_SIDE_LENGTH);
  const [example, exampleOverflow] = splitAtLength(text.example, MAX_CARD_EXAMPLE_LENGTH);
  const [note, noteOverflow] = splitAtLength(
    joinLines([backOverflow, exampleOverflow, text.note]),
    MAX_CARD_NOTE_LENGTH,
  );
  return {
    text: { front: text.front, back, example, note },
    hasOverflow: backOverflow !== '' || exampleOverflow !== '',
    isTruncated: noteOverflow !== '',
  };
}
